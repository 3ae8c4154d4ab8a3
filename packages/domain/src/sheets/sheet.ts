import type { Progress } from './progress';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROWS = 50_000;

/** No register is wider, and a stray cell in Excel's last column must not fill the memory. */
export const MAX_COLUMNS = 256;

/** A title and the headings are looked for among this many rows. */
export const OPENING_ROWS = 30;

/** A row that is not blank. Cells are trimmed; Excel's dates are ISO and its numbers plain. */
export interface SheetRow {
  /** The number that a spreadsheet shows beside it. */
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** With `limit`, reading stops soon after that many rows. */
  read: (progress: Progress, limit?: number) => Promise<SheetRow[]>;
}

export interface Spreadsheet {
  format: 'csv' | 'xlsx';
  sheets: Sheet[];
}

type FileFault =
  | 'tooLarge'
  | 'tooManyRows'
  | 'unpacksLarge'
  | 'oldExcel'
  | 'notUtf8'
  | 'notASheet'
  | 'damaged'
  | 'quotes'
  | 'empty';

/** Nothing in the file can be imported. */
export class UnreadableFile extends Error {
  readonly fault: FileFault;
  readonly line: number | null;

  constructor(fault: FileFault, line: number | null = null) {
    super(`The file cannot be read: ${fault}`);
    this.fault = fault;
    this.line = line;
  }
}

/** Leaves room for a title and totals: the exact limit applies once the headings are known. */
export function keepRow(rows: SheetRow[], line: number, cells: readonly string[]): void {
  const trimmed = cells.map((cell) => cell.trim());
  if (trimmed.some(Boolean)) rows.push({ line, cells: trimmed });
  if (rows.length > MAX_ROWS + OPENING_ROWS) throw new UnreadableFile('tooManyRows');
}
