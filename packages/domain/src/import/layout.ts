import {
  MAX_COLUMNS,
  MAX_ROWS,
  OPENING_ROWS,
  UnreadableFile,
  type SheetRow,
  type Spreadsheet,
} from '../sheets/sheet';
import type { TradeRole } from '../workspaces/workspace';
import { getContactFields } from './contact-headings';
import { getDealFields } from './deal-headings';
import { fieldsOf, takesManyColumns, type Assignment, type ImportKind } from './fields';

/** A sheet, cut into its headings and the rows under them. */
export interface Layout {
  kind: ImportKind;
  /** One for each column, empty where it has none. */
  headings: string[];
  columns: Assignment;
  rows: SheetRow[];
}

function recognise(
  kind: ImportKind,
  headings: readonly string[],
  ownerRole: TradeRole,
): Assignment {
  const offered = fieldsOf(kind, ownerRole);
  const read = headings.slice(0, MAX_COLUMNS);
  const fields: Assignment =
    kind === 'deals' ? getDealFields(read, ownerRole) : getContactFields(read);
  return fields.map((field, column) => {
    if (field === null || !offered.includes(field)) return null;
    return takesManyColumns(field) || fields.indexOf(field) === column ? field : null;
  });
}

export function countHeadings(
  kind: ImportKind,
  cells: readonly string[],
  ownerRole: TradeRole,
): number {
  return new Set(recognise(kind, cells, ownerRole).filter(Boolean)).size;
}

/** No heading is a phone number or a date. */
function isData(cell: string): boolean {
  return /^[+\d][\d ./-]{7,}$/.test(cell);
}

/** The opening row that names the most fields, and how many it names. */
export function findHeadings(
  kind: ImportKind,
  rows: readonly SheetRow[],
  ownerRole: TradeRole,
): { index: number; count: number } {
  const counts = rows
    .slice(0, OPENING_ROWS)
    .map(({ cells }) => countHeadings(kind, cells, ownerRole));
  const count = Math.max(0, ...counts);
  const index = counts.indexOf(count);
  const filled = rows.slice(0, index + 1).map(({ cells }) => cells.filter(Boolean).length);
  // A word or two of a data row, such as "Customer", can read as headings. Above that are no mere titles.
  const isUnderTitles = filled
    .slice(0, -1)
    .every((cells) => cells < Math.max(2, filled.at(-1) ?? 0));
  const isEnough =
    count >= 3 ||
    (isUnderTitles && !rows[index]?.cells.some(isData) && count >= (kind === 'deals' ? 2 : 1));
  return isEnough ? { index, count } : { index: -1, count: 0 };
}

/** Without known headings every row is kept, and the user says what the columns hold. */
export function layOut(
  kind: ImportKind,
  sheet: readonly SheetRow[],
  format: Spreadsheet['format'],
  ownerRole: TradeRole,
): Layout {
  const { index } = findHeadings(kind, sheet, ownerRole);
  const rows = sheet.slice(index + 1);
  if (rows.length > MAX_ROWS) throw new UnreadableFile('tooManyRows');
  const written = sheet[index]?.cells ?? [];
  // In a CSV file, a cell beyond the headings is the sign of a comma that split another in two.
  const measured = format === 'csv' && index >= 0 ? [] : rows;
  const width = measured.reduce(
    (widest, { cells }) => Math.max(widest, cells.length),
    written.length,
  );
  const headings = Array.from(
    { length: Math.min(width, MAX_COLUMNS) },
    (_, column) => written[column] ?? '',
  );
  return { kind, headings, columns: recognise(kind, headings, ownerRole), rows };
}

/** The first thing written in each column, or nothing if it is empty throughout. */
export function examplesOf({
  headings,
  rows,
}: Pick<Layout, 'headings' | 'rows'>): (string | undefined)[] {
  return headings.map((_, column) => rows.find(({ cells }) => cells[column])?.cells[column]);
}
