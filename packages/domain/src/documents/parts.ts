import type { Firm } from '../bills/bill';
import { getGstStateName } from '../bills/gst-states';
import { gstinState, parseGstin } from '../bills/gstin';
import { formatPhone } from '../contacts/phone';
import { groupDigits } from '../numbers/decimal';
import { plainRupees } from '../numbers/money';
import { html, type Html, type HtmlValue } from './html';
import type { LabelKey } from './labels';
import { renderLabel, renderTerm, type DocumentLocale } from './locale';
import { PRINT_STYLE } from './print-style';

/** A complete HTML document, and the name of the PDF file that it is printed to. */
export interface Printable {
  name: string;
  html: string;
}

interface PageContent {
  title: string;
  heading: Html;
  issuer: Firm;
  body: Html;
}

/** In code points. A file name is limited to 255 bytes, and an Indic letter takes three. */
const MAX_FILE_NAME_LENGTH = 80;

export function buildPrintable(
  { title, heading, issuer, body }: PageContent,
  locale: DocumentLocale,
): Printable {
  const page = html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${PRINT_STYLE}
      </head>
      <body>
        <header>
          <div>
            <h1>${issuer.name}</h1>
            ${renderFirmDetails(issuer, locale)}
          </div>
          <h2>${heading}</h2>
        </header>
        ${body}
      </body>
    </html>`;
  const fileName = Array.from(title.replaceAll('/', '-')).slice(0, MAX_FILE_NAME_LENGTH).join('');
  return { name: `${fileName}.pdf`, html: page.markup };
}

/** `28,320.00`. Always has two decimals, so that a column aligns. */
export function formatAmount(paise: number | bigint | null): string {
  return paise === null ? '—' : groupDigits(plainRupees(paise));
}

export function renderState(code: string, locale: DocumentLocale): Html {
  return html`${renderTerm((language) => getGstStateName(code, language), locale)} (${code})`;
}

function renderTaxId(taxId: string, locale: DocumentLocale): Html {
  const gstin = parseGstin(taxId);
  const stateCode = gstinState(taxId);
  if (gstin && stateCode) return html`GSTIN ${gstin} · ${renderState(stateCode, locale)}`;
  return html`${renderLabel('taxId', locale)} ${taxId}`;
}

function renderFirmDetails({ address, phone, taxId }: Firm, locale: DocumentLocale): Html[] {
  const lines = [address, phone && formatPhone(phone), taxId && renderTaxId(taxId, locale)];
  return lines.filter(Boolean).map((line) => html`<p>${line}</p>`);
}

export type Fact = [label: Html | string, value: Html | string | null];

/** Omits a row whose value is null. In a footer, the last row is styled as the total. */
export function renderFacts(facts: readonly Fact[]): Html {
  const renderRow = ([label, value]: Fact): HtmlValue =>
    value !== null &&
    html`<tr>
      <th>${label}</th>
      <td class="figure">${value}</td>
    </tr>`;
  return html`<table class="facts">
    ${facts.map(renderRow)}
  </table>`;
}

interface Addressee {
  label: LabelKey;
  party: Firm;
  facts: readonly Fact[];
}

export function renderAddressee({ label, party, facts }: Addressee, locale: DocumentLocale): Html {
  return html`<section>
    <div>
      <h3>${renderLabel(label, locale)}</h3>
      <strong>${party.name}</strong>${renderFirmDetails(party, locale)}
    </div>
    ${renderFacts(facts)}
  </section>`;
}
