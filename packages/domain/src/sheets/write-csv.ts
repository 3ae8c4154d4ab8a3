/// <reference types="./papaparse.d.ts" />
import Papa from 'papaparse';
import { inSlices, type Progress } from './progress';
import type { Table } from './table';

/** What a spreadsheet would run. Apostrophes before it count, so that reading can undo the guard. */
export const FORMULA = /^'*[=+\-@\t\r\n]/;

/** The byte order mark is how Excel knows that the text is UTF-8. */
export async function writeCsv({ headings, rows }: Table, progress: Progress): Promise<string> {
  const pieces = ['\ufeff'];
  await inSlices([headings.map(({ title }) => title), ...rows], progress, (slice) =>
    pieces.push(Papa.unparse(slice, { escapeFormulae: FORMULA }), '\r\n'),
  );
  return pieces.join('');
}
