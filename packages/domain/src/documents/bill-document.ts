import { billNumber, type Bill } from '../bills/bill';
import type { Line } from '../bills/bill-line';
import { taxName } from '../bills/tax';
import { formatRupeesInWords } from '../numbers/rupee-words';
import type { Language } from '../text/language';
import { BROKERAGE_COLUMN, DEAL_COLUMNS, describeTrade } from './deal-columns';
import { html, type Html } from './html';
import { LABELS, PHRASES, type LabelKey } from './labels';
import {
  formatDocumentDate,
  formatPeriod,
  renderLabel,
  renderTerm,
  type DocumentLocale,
} from './locale';
import {
  buildPrintable,
  formatAmount,
  renderAddressee,
  renderFacts,
  renderState,
  type Fact,
  type Printable,
} from './parts';
import { renderTable } from './table';
import { buildUpiLink, qrCode } from './upi-code';

/** The GST service accounting code for wholesale trade on commission, such as commodity broking. */
const SERVICE_CODE = '996111';

function formatHeading({ taxes, cancelledAt }: Bill, language: Language): string {
  const heading = LABELS[taxes.length > 0 ? 'taxInvoice' : 'brokerageBill'][language];
  return cancelledAt === null ? heading : `${LABELS.cancelled[language]} ${heading}`;
}

function getBillFacts(bill: Bill, locale: DocumentLocale): Fact[] {
  const { billDate, periodFrom: from, periodTo: to, placeOfSupply } = bill;
  const facts: Fact[] = [
    [renderLabel('billNumber', locale), billNumber(bill)],
    [renderLabel('date', locale), formatDocumentDate(billDate, locale.language)],
    [renderLabel('period', locale), formatPeriod({ from, to }, locale.language)],
  ];
  if (placeOfSupply === null) return facts;
  const service = html`${renderLabel('brokerage', locale)}, SAC ${SERVICE_CODE}`;
  return [
    ...facts,
    [renderLabel('service', locale), service],
    [renderLabel('placeOfSupply', locale), renderState(placeOfSupply, locale)],
    [renderLabel('reverseCharge', locale), renderLabel('no', locale)],
  ];
}

function renderTotals(bill: Bill, locale: DocumentLocale): Html {
  const { lineCount, brokeragePaise, taxes, totalPaise } = bill;
  const subtotalLabel = renderTerm(
    (language) => PHRASES[language].brokerageOnDeals(lineCount),
    locale,
  );
  const totalInWords = renderTerm((language) => formatRupeesInWords(totalPaise, language), locale);
  const totals = renderFacts([
    [subtotalLabel, formatAmount(brokeragePaise)],
    ...taxes.map((tax): Fact => [taxName(tax), formatAmount(tax.paise)]),
    [renderLabel('total', locale), `₹${formatAmount(totalPaise)}`],
  ]);
  return html`<section>
    <div>
      <h3>${renderLabel('amountInWords', locale)}</h3>
      <strong>${totalInWords}</strong>
    </div>
    ${totals}
  </section>`;
}

function renderPaymentMethods(bill: Bill, locale: DocumentLocale): Html {
  const { bankDetails, upiId } = bill.issuer;
  const renderMethod = (label: LabelKey, details: string | null): Html | null =>
    details === null
      ? null
      : html`<h3>${renderLabel(label, locale)}</h3>
          <p>${details}</p>`;
  return html`${upiId && qrCode(buildUpiLink(upiId, bill))}
    <div>${renderMethod('bankDetails', bankDetails)}${renderMethod('payByUpi', upiId)}</div>`;
}

/** Builds the bill in `language`. A translated bill also carries the statutory English terms. */
export function buildBillDocument(
  bill: Bill,
  lines: readonly Line[],
  language: Language,
): Printable {
  const locale = { language, isBilingual: true };
  const { issuer, party } = bill;
  const title = `${LABELS.bill[language]} ${billNumber(bill)} - ${party.name}`;
  const heading = renderTerm((termLanguage) => formatHeading(bill, termLanguage), locale);
  const facts = getBillFacts(bill, locale);
  const rows = lines.map((line) => ({ ...line, particulars: describeTrade(line, language) }));
  const body = html`${renderAddressee({ label: 'billedTo', party, facts }, locale)}
    ${renderTable(title, { columns: [...DEAL_COLUMNS, BROKERAGE_COLUMN], rows }, locale)}
    <footer>
      ${renderTotals(bill, locale)}
      <section>
        ${bill.cancelledAt === null && renderPaymentMethods(bill, locale)}
        <div class="signature">
          ${PHRASES[language].signedFor(issuer.name)}
          <small>${renderLabel('signatory', locale)}</small>
        </div>
      </section>
    </footer>`;
  return buildPrintable({ title, heading, issuer, body }, locale);
}
