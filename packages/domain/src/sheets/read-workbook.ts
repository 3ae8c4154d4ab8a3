import { excelText, plainNumber, serialDate } from './excel-values';
import type { Progress } from './progress';
import { keepRow, MAX_COLUMNS, type Sheet, type SheetRow } from './sheet';
import { readWorkbookParts, valueReader, type WorkbookParts } from './workbook-parts';
import { openZippedXml, type XmlReader } from './zipped-xml';

interface StoredCell {
  type: string;
  style: number;
  isFormula: boolean;
}

/** `C7` is in column 2. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) {
    column = column * 26 + address.charCodeAt(at) - 64;
  }
  return column - 1;
}

function cellText(stored: string, cell: StoredCell, parts: WorkbookParts): string {
  // A formula that was never calculated is not an empty cell.
  if (stored === '') return cell.isFormula && cell.type !== 'str' ? '#N/A' : '';
  if (cell.type === 's') return parts.strings[Number(stored)] ?? '#REF!';
  if (cell.type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
  if (cell.type !== 'n') return excelText(stored);
  const date = parts.isDateStyle[cell.style] ? serialDate(Number(stored), parts.from1904) : null;
  return date ?? plainNumber(stored);
}

function put(cells: string[], column: number, text: string | undefined): void {
  if (!text || column >= MAX_COLUMNS) return;
  while (cells.length < column) cells.push('');
  cells[column] = text;
}

/** A cell that is merged down, such as one date for a day's deals, holds for each of its rows. */
function fillMerged(rows: readonly SheetRow[], ranges: readonly string[]): void {
  const places = new Map(rows.map(({ line }, at) => [line, at]));
  for (const range of ranges) {
    const [top = 0, bottom = 0] = range.match(/\d+/g)?.map(Number) ?? [];
    const column = columnOf(range);
    const first = places.get(top) ?? rows.length;
    for (const { line, cells } of rows.slice(first + 1, first + 1 + bottom - top)) {
      if (line <= bottom) put(cells, column, rows[first]?.cells[column]);
    }
  }
}

function rowReader(rows: SheetRow[], parts: WorkbookParts): XmlReader {
  const value = valueReader();
  const merged: string[] = [];
  let line = 0;
  let cells: string[] = [];
  let column = -1;
  let cell: StoredCell = { type: 'n', style: 0, isFormula: false };
  return {
    text: value.text,
    open(tag, attribute) {
      value.open(tag, attribute);
      if (tag === 'row') {
        line = Number(attribute('r') ?? line + 1);
        cells = [];
        column = -1;
      } else if (tag === 'c') {
        const address = attribute('r');
        column = address ? columnOf(address) : column + 1;
        cell = {
          type: attribute('t') ?? 'n',
          style: Number(attribute('s') ?? 0),
          isFormula: false,
        };
      } else if (tag === 'f') {
        cell.isFormula = true;
      } else if (tag === 'mergeCell') {
        merged.push(attribute('ref') ?? '');
      }
    },
    close(tag) {
      value.close(tag);
      if (tag === 'row') keepRow(rows, line, cells);
      if (tag === 'c') put(cells, column, cellText(value.take(), cell, parts));
      if (tag === 'mergeCells') fillMerged(rows, merged);
    },
  };
}

// Readers of whole workbooks need a Worker, which Hermes lacks, or hold the thread for a whole sheet.
export async function workbookSheets(bytes: Uint8Array, progress: Progress): Promise<Sheet[]> {
  const zip = openZippedXml(bytes);
  const parts = await readWorkbookParts(zip, progress);
  return parts.sheets.map(({ name, path }) => ({
    name,
    async read(reading, limit = Infinity) {
      const rows: SheetRow[] = [];
      const hasEnough = (): boolean => rows.length >= limit;
      await zip.read(path, { ...rowReader(rows, parts), hasEnough }, reading);
      return rows;
    },
  }));
}
