/// <reference types="./papaparse.d.ts" />
import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import type { Progress } from './progress';
import { keepRow, OPENING_ROWS, UnreadableFile, type Sheet, type SheetRow } from './sheet';
import { FORMULA } from './write-csv';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK = 64 * 1024;

/** How many of a row's cells are known headings. */
export type HeadingCount = (cells: readonly string[]) => number;

/** A title and lakh commas mislead a count of separators, so the headings decide where they can. */
function delimiterOf(opening: string, countHeadings: HeadingCount): string {
  const counts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(opening, { delimiter, preview: OPENING_ROWS });
    return Math.max(0, ...data.map(countHeadings));
  });
  const most = Math.max(1, ...counts);
  return (
    DELIMITERS[counts.indexOf(most)] ?? Papa.parse(opening.trim(), { preview: 1 }).meta.delimiter
  );
}

function unguarded(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

function readRows(text: string, delimiter: string, progress: Progress): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let line = 0;

  async function take(data: string[][], misquoted: number, cursor: number): Promise<void> {
    // A stray quote swallows the rows after it. A row that the chunk cut short comes again.
    if (misquoted < data.length) throw new UnreadableFile('quotes', line + misquoted + 1);
    for (const cells of data) keepRow(rows, ++line, cells.map(unguarded));
    await progress(cursor / (text.length + 1));
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK,
      chunk({ data, errors, meta }, parser) {
        parser.pause();
        const misquoted = errors.find(({ type }) => type === 'Quotes')?.row ?? Infinity;
        take(data, misquoted, meta.cursor)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

export function csvSheet(bytes: Uint8Array, countHeadings: HeadingCount): Sheet {
  const text = strFromU8(bytes).replace(/\r\n?/g, '\n');
  if (/[\0\ufffd]/.test(text)) throw new UnreadableFile('notUtf8');
  const delimiter = delimiterOf(text.slice(0, CHUNK), countHeadings);
  return { name: '', read: (progress) => readRows(text, delimiter, progress) };
}
