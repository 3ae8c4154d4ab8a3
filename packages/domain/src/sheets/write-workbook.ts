import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { serialOf } from './excel-values';
import { inSlices, stage, type Progress } from './progress';
import type { Cell, Heading, Table } from './table';
import { NAMESPACE, styleOf, workbookFrame, xmlText } from './workbook-frame';

const ROWS_MEASURED = 200;
const WIDEST_COLUMN = 40;

/** Each different text is stored once, and cells refer to it by its place. */
type SharedStrings = Map<string, number>;

interface Part {
  write: (xml: string) => void;
  end: (xml: string) => void;
}

function beginPart(zip: Zip, path: string): Part {
  const part = new ZipDeflate(path, { level: 1 });
  zip.add(part);
  part.push(strToU8('<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'));
  return { write: (xml) => part.push(strToU8(xml)), end: (xml) => part.push(strToU8(xml), true) };
}

/** Column 0 is `A`, and 26 is `AA`. */
function columnName(column: number): string {
  return (
    (column < 26 ? '' : columnName(Math.floor(column / 26) - 1)) +
    String.fromCharCode(65 + (column % 26))
  );
}

/** NaN for text, also in a column of numbers: "100 bales" under Bags. */
function numberOf(cell: string, kind: Heading['kind']): number {
  if (kind === 'text') return NaN;
  return kind === 'date' || kind === 'time' ? serialOf(cell) : Number(cell);
}

function rowWriter(
  columns: readonly { kind: Heading['kind']; style: number }[],
  strings: SharedStrings,
): (cells: readonly Cell[], line: number) => string {
  return (cells, line) => {
    const written = columns.map(({ kind, style }, column) => {
      const cell = cells[column];
      if (!cell) return '';
      const opening = `<c r="${columnName(column)}${line}" s="${style}"`;
      const number = numberOf(cell, kind);
      if (!Number.isNaN(number)) return `${opening}><v>${number}</v></c>`;
      const place = strings.get(cell) ?? strings.size;
      strings.set(cell, place);
      return `${opening} t="s"><v>${place}</v></c>`;
    });
    return `<row r="${line}">${written.join('')}</row>`;
  };
}

function sheetOpening({ headings, rows }: Table): string {
  const measured = [...rows.slice(0, ROWS_MEASURED), ...rows.slice(-ROWS_MEASURED)];
  const columns = headings.map(({ title, kind }, at) => {
    const longest = Math.max(title.length, ...measured.map((row) => row[at]?.length ?? 0));
    // Excel shows a number that does not fit as ####, and an amount grows by its commas.
    const width = Math.min(WIDEST_COLUMN, longest + (kind === 'money' ? 7 : 3));
    return `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`;
  });
  const frozen = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
  return `<worksheet ${NAMESPACE}><sheetViews><sheetView workbookViewId="0">${frozen}</sheetView></sheetViews><cols>${columns.join('')}</cols><sheetData>`;
}

async function writeSheet(
  part: Part,
  table: Table,
  strings: SharedStrings,
  progress: Progress,
): Promise<void> {
  const { headings, rows } = table;
  const headingRow = rowWriter(
    headings.map(({ kind }) => ({
      kind: 'text',
      style: styleOf(kind === 'text' ? 'textHeading' : 'figureHeading'),
    })),
    strings,
  );
  const row = rowWriter(
    headings.map(({ kind }) => ({ kind, style: styleOf(kind) })),
    strings,
  );
  let line = 1;
  part.write(sheetOpening(table));
  part.write(
    headingRow(
      headings.map(({ title }) => title),
      line,
    ),
  );
  await inSlices(rows, progress, (slice) =>
    part.write(slice.map((cells) => row(cells, ++line)).join('')),
  );
  part.end('</sheetData></worksheet>');
}

/** Rows are packed as they are written: a large book's XML would not fit in a phone's memory. */
export async function writeWorkbook(
  tables: readonly Table[],
  progress: Progress,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const frame = workbookFrame(tables.map(({ name }) => name));
  for (const [path, xml] of Object.entries(frame)) beginPart(zip, path).end(xml);

  const strings: SharedStrings = new Map();
  const total = tables.reduce((sum, { rows }) => sum + rows.length, 1);
  let done = 0;
  for (const [at, table] of tables.entries()) {
    const writing = stage(progress, done / total, (done + table.rows.length) / total);
    await writeSheet(beginPart(zip, `xl/worksheets/sheet${at + 1}.xml`), table, strings, writing);
    done += table.rows.length;
  }

  const shared = beginPart(zip, 'xl/sharedStrings.xml');
  shared.write(`<sst ${NAMESPACE}>`);
  await inSlices(
    [...strings.keys()],
    () => progress(done / total),
    (texts) =>
      shared.write(
        texts.map((text) => `<si><t xml:space="preserve">${xmlText(text)}</t></si>`).join(''),
      ),
  );
  shared.end('</sst>');
  zip.end();
  return concatBytes(...chunks);
}
