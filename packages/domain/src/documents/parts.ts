import type { Firm } from '../bills/bill';
import { gstStates } from '../bills/gst-states';
import { gstinState, parseGstin } from '../bills/gstin';
import { formatPhone } from '../contacts/phone';
import type { DateRange } from '../dates/calendar-date';
import { formatDate } from '../dates/date-words';
import { groupDigits } from '../numbers/decimal';
import { plainRupees } from '../numbers/money';
import { html, type Html, type HtmlValue } from './html';
import { PRINT_STYLE } from './print-style';

/** A whole page to be printed. Documents are in English, as accountants keep them. */
export interface Printable {
  name: string;
  html: string;
}

/** A file's name holds 255 bytes, and a Devanagari letter takes three. */
const LONGEST_NAME = 80;

export function printable(name: string, heading: string, issuer: Firm, body: Html): Printable {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        ${PRINT_STYLE}
      </head>
      <body>
        <header>
          <div>
            <h1>${issuer.name}</h1>
            ${firmDetails(issuer)}
          </div>
          <h2>${heading}</h2>
        </header>
        ${body}
      </body>
    </html>`;
  const fileName = Array.from(name.replaceAll('/', '-')).slice(0, LONGEST_NAME).join('');
  return { name: `${fileName}.pdf`, html: page.markup };
}

/** `28,320.00`: with its paise, so that a column lines up. */
export function amount(paise: number | bigint | null): string {
  return paise === null ? '—' : groupDigits(plainRupees(paise));
}

export function periodText({ from, to }: DateRange): string {
  return `${formatDate(from, 'en')} to ${formatDate(to, 'en')}`;
}

export function stateText(code: string): string {
  return `${gstStates.get(code) ?? ''} (${code})`;
}

function firmDetails({ address, phone, taxId }: Firm): Html {
  const [gstin, state] = [parseGstin(taxId), gstinState(taxId)];
  const lines = [
    address,
    phone && formatPhone(phone),
    gstin && state ? `GSTIN ${gstin} · ${stateText(state)}` : taxId && `Tax ID ${taxId}`,
  ];
  return html`<p>${lines.filter(Boolean).join('\n')}</p>`;
}

export type Fact = [label: string, value: string | null];

/** A fact with no value is left out. In a footer the last one is the total. */
export function facts(rows: readonly Fact[]): Html {
  const row = ([label, value]: Fact): HtmlValue =>
    value !== null &&
    html`<tr>
      <th>${label}</th>
      <td class="figure">${value}</td>
    </tr>`;
  return html`<table class="facts">
    ${rows.map(row)}
  </table>`;
}

export function addressee(label: string, party: Firm, about: readonly Fact[]): Html {
  return html`<section>
    <div>
      <h3>${label}</h3>
      <strong>${party.name}</strong>${firmDetails(party)}
    </div>
    ${facts(about)}
  </section>`;
}

export interface Column<Row> {
  title: string;
  kind: 'text' | 'short' | 'figure';
  cell: (row: Row) => string;
  /** In small print under the cell. */
  note?: (row: Row) => string | null;
}

/** Its head repeats on every page, where `caption` tells whose a loose sheet is. */
export function table<Row>(
  caption: string,
  columns: readonly Column<Row>[],
  rows: readonly Row[],
): Html {
  const heads = columns.map(({ title, kind }) => html`<th class="${kind}">${title}</th>`);
  const cells = (row: Row): Html[] =>
    columns.map(
      ({ kind, cell, note }) =>
        html`<td class="${kind}">${cell(row)}<small>${note?.(row) ?? null}</small></td>`,
    );
  return html`<table class="lines">
    <thead>
      <tr>
        <td colspan="${columns.length}"><small>${caption}</small></td>
      </tr>
      <tr>
        ${heads}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${cells(row)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}
