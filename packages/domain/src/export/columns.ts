import type { CalendarDate } from '../dates/calendar-date';
import { plainDecimal } from '../numbers/decimal';
import { plainRupees } from '../numbers/money';
import type { Cell, Heading, Table } from '../sheets/table';

export interface Column<Row> extends Heading {
  cell: (row: Row) => Cell;
}

type ColumnOf<Value> = <Row>(
  title: string,
  read: (row: Row) => Value | null | undefined,
) => Column<Row>;

function columnOf<Value>(kind: Heading['kind'], write: (value: Value) => string): ColumnOf<Value> {
  return (title, read) => ({
    title,
    kind,
    cell(row) {
      const value = read(row);
      return value == null ? null : write(value);
    },
  });
}

export const text = columnOf<string>('text', String);
export const flag = columnOf<boolean>('text', (value) => (value ? 'Yes' : 'No'));
export const count = columnOf<number | string>('number', String);
export const thousandths = columnOf<number>('number', (milli) => plainDecimal(milli, 3));
export const money = columnOf<number | bigint>('money', plainRupees);
export const date = columnOf<CalendarDate>('date', String);

/** One of the book's own keys, as a word: `confirmed` is "Confirmed". */
export const word = columnOf<string>('text', (key) =>
  key.replaceAll('_', ' ').replace(/^./, (first) => first.toUpperCase()),
);

/** As this device's clock showed it, since a spreadsheet has no time zones. */
export const time = columnOf<number>('time', (instant) =>
  new Date(instant - new Date(instant).getTimezoneOffset() * 60_000).toISOString().slice(0, 19),
);

export function cellsOf<Row>(columns: readonly Column<Row>[], row: Row): Cell[] {
  return columns.map(({ cell }) => cell(row));
}

export function tableOf<Row>(
  name: string,
  columns: readonly Column<Row>[],
  rows: readonly Row[],
): Table {
  return { name, headings: columns, rows: rows.map((row) => cellsOf(columns, row)) };
}
