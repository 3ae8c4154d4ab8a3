import writeXlsxFile, { type Cell as ExcelCell } from 'write-excel-file/universal-single-thread';
import type { Cell, Heading, Table } from './table';

// Excel groups by thousands unless Windows is set to India, so lakhs and crores are spelt out.
const RUPEES = '[>=10000000]##\\,##\\,##\\,##0.00;[>=100000]##\\,##\\,##0.00;#,##0.00';

const ROWS_MEASURED = 200;
const WIDEST_COLUMN = 40;

function excelCell(cell: Cell, kind: Heading['kind']): ExcelCell {
  if (cell === null) return null;
  if (kind === 'date') return { value: new Date(cell), format: 'dd-mm-yyyy' };
  if (kind === 'time') return { value: new Date(`${cell}Z`), format: 'dd-mm-yyyy hh:mm' };
  const value = Number(cell);
  // The text format keeps "=1+1" and "007" as they are even when the cell is edited.
  if (kind === 'text' || Number.isNaN(value)) return { value: cell, type: String, format: '@' };
  return kind === 'money' ? { value, format: RUPEES } : value;
}

function columnWidths({ headings, rows }: Table): { width: number }[] {
  const measured = rows.slice(0, ROWS_MEASURED);
  return headings.map(({ title, kind }, column) => {
    const longest = Math.max(title.length, ...measured.map((row) => row[column]?.length ?? 0));
    // Excel shows a number that does not fit as ####, and an amount grows by its commas.
    return { width: Math.min(WIDEST_COLUMN, longest + (kind === 'money' ? 7 : 3)) };
  });
}

export async function writeWorkbook(tables: readonly Table[]): Promise<Uint8Array> {
  const sheets = tables.map((table) => ({
    sheet: table.name,
    stickyRowsCount: 1,
    columns: columnWidths(table),
    data: [
      table.headings.map(({ title, kind }): ExcelCell => ({
        value: title,
        fontWeight: 'bold',
        align: kind === 'text' ? 'left' : 'right',
      })),
      ...table.rows.map((row) =>
        table.headings.map(({ kind }, column) => excelCell(row[column] ?? null, kind)),
      ),
    ],
  }));
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}
