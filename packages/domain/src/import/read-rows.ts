import type { z } from 'zod';
import { inSlices, type Progress } from '../sheets/progress';
import type { SheetRow } from '../sheets/sheet';
import type { Field } from './fields';
import type { Layout } from './layout';

/** Why a row cannot be read. `message` is a key that the app translates. */
export interface Problem {
  line: number;
  field: Field | null;
  value: string;
  message: string;
}

/** One row of the sheet, by field. */
export interface FieldRow {
  line: number;
  /** The field's cells that are not empty. */
  cells: (field: Field) => string[];
  text: (field: Field) => string;
  /** As `text`, but empty also where a dash or "N/A" stands for nothing. */
  value: (field: Field) => string;
}

class Refusal extends Error {
  readonly field: Field | null;
  readonly value: string;

  constructor(field: Field | null, value: string, message: string) {
    super(message);
    this.field = field;
    this.value = value;
  }
}

/** Gives up on the row, which becomes a problem. */
export function refuse(row: FieldRow, field: Field, message: string): never {
  throw new Refusal(field, row.text(field), row.value(field) === '' ? 'cell.empty' : message);
}

export function checked<Value>(
  row: FieldRow,
  field: Field,
  schema: z.ZodType<Value>,
  text = row.text(field),
): Value {
  const result = schema.safeParse(text);
  return result.success
    ? result.data
    : refuse(row, field, result.error.issues[0]?.message ?? 'invalid');
}

const NOTHING = /^(?:[-–—.]+|n\.?\/?a\.?|nil|null|none)$/i;
const DITTO = /^(?:["”〃]|''|,,|-+ ?do ?-+|ditto)$/i;
const EXCEL_ERROR = /^#(?:#+|N\/A|NAME\?|(?:REF|VALUE|NUM|NULL|SPILL|DIV\/0)!)$/;
/** What Excel's plain "CSV" leaves of Hindi. */
const LOST_LETTERS = /^\?\?[?\s]*$|\?\?\?\s\?\?/;
/** Direction marks come along when text is copied from a chat. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const TOTAL =
  /^(?:(?:grand|sub|g\.|page|month|monthly|net)[\s-]*)?totals?(?![\p{L}])|^(?:कुल|योग|महायोग|टोटल|કુલ)(?![\p{L}\p{M}])/iu;

const MANY_LINES: readonly Field[] = ['notes', 'phone', 'deliveryTerms', 'paymentTerms'];

/** A name that was wrapped to fit its cell is still one line. */
function unwrapped(gap: string): string {
  return /[^ ]/.test(gap) ? ' ' : gap;
}

function isRuledLine(cells: readonly string[]): boolean {
  return !cells.some((cell) => /[\p{L}\p{N}?]/u.test(cell) || DITTO.test(cell));
}

function cleaned(cell: string, field: Field): string {
  // A total is only compared with ours, so no fault in it is worth the row.
  if (field === 'total') return cell;
  if (EXCEL_ERROR.test(cell)) throw new Refusal(field, cell, 'cell.error');
  if (LOST_LETTERS.test(cell)) throw new Refusal(field, cell, 'cell.lostLetters');
  const visible = cell.replace(INVISIBLE, '').replaceAll('\u00a0', ' ').trim();
  return MANY_LINES.includes(field) ? visible : visible.replace(/\s+/g, unwrapped);
}

function fieldRow({ line, cells }: SheetRow, { columns }: Layout): FieldRow {
  const byField = new Map<Field, string[]>();
  columns.forEach((field, column) => {
    const cell = cells[column];
    if (field && cell) byField.set(field, [...(byField.get(field) ?? []), cleaned(cell, field)]);
  });
  const text = (field: Field): string =>
    byField.get(field)?.join(field === 'notes' ? '\n' : ' ') ?? '';
  return {
    line,
    text,
    cells: (field) => byField.get(field)?.filter((cell) => !NOTHING.test(cell)) ?? [],
    value: (field) => text(field).replace(NOTHING, ''),
  };
}

export interface RowReader<Entry> {
  /** Whether the row is a line of totals, or is only numbered. `label` is its cell that says "Total". */
  isFiller: (row: FieldRow, label: string | undefined) => boolean;
  read: (row: FieldRow) => Entry;
}

/** Each row is read or becomes a problem, but for fillers and the headings of a later page. */
export async function readRows<Entry>(
  layout: Layout,
  reader: RowReader<Entry>,
  progress: Progress,
): Promise<{ entries: Entry[]; problems: Problem[] }> {
  const { headings } = layout;
  const entries: Entry[] = [];
  const problems: Problem[] = [];
  let above: string[] = [];

  function take({ line, cells: written }: SheetRow): void {
    if (isRuledLine(written)) return;
    if (written.every((cell, column) => cell === (headings[column] ?? ''))) return;
    const cells = written.map((cell, column) => (DITTO.test(cell) ? (above[column] ?? '') : cell));
    above = cells;
    const row = fieldRow({ line, cells }, layout);
    if (
      reader.isFiller(
        row,
        cells.find((cell) => TOTAL.test(cell)),
      )
    )
      return;
    if (cells.slice(headings.length).some(Boolean)) throw new Refusal(null, '', 'cell.extra');
    entries.push(reader.read(row));
  }

  await inSlices(layout.rows, progress, (rows) => {
    for (const row of rows) {
      try {
        take(row);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { field, value, message } = error;
        problems.push({ line: row.line, field, value, message });
      }
    }
  });
  return { entries, problems };
}
