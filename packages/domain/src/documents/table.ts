import type { Language } from '../text/language';
import { html, type Html } from './html';
import type { LabelKey } from './labels';
import { renderLabel, type DocumentLocale } from './locale';

export interface Column<Row> {
  title: LabelKey;
  kind: 'text' | 'short' | 'figure';
  formatCell: (row: Row, language: Language) => string;
  /** Returns the small print under the cell. */
  formatNote?: (row: Row, language: Language) => string | null;
}

export interface Table<Row> {
  columns: readonly Column<Row>[];
  rows: readonly Row[];
}

/** The table head repeats on every page, so `caption` identifies each printed page. */
export function renderTable<Row>(
  caption: string,
  { columns, rows }: Table<Row>,
  locale: DocumentLocale,
): Html {
  const { language } = locale;
  const headerCells = columns.map(
    ({ title, kind }) => html`<th class="${kind}">${renderLabel(title, locale)}</th>`,
  );
  const renderCells = (row: Row): Html[] =>
    columns.map(({ kind, formatCell, formatNote }) => {
      const note = formatNote?.(row, language) ?? null;
      return html`<td class="${kind}">${formatCell(row, language)}<small>${note}</small></td>`;
    });
  return html`<table class="lines">
    <thead>
      <tr>
        <td colspan="${columns.length}"><small>${caption}</small></td>
      </tr>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(row)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}
