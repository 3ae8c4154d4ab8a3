/// <reference types="./papaparse.d.ts" />
import Papa from 'papaparse';
import type { Table } from './table';

/** What a spreadsheet would run. Apostrophes before it count, so that reading can undo the guard. */
export const FORMULA = /^'*[=+\-@\t\r\n]/;

/** The byte order mark is how Excel knows that the text is UTF-8. */
export function writeCsv({ headings, rows }: Table): string {
  const header = headings.map(({ title }) => title);
  return `\ufeff${Papa.unparse([header, ...rows], { escapeFormulae: FORMULA })}\r\n`;
}
