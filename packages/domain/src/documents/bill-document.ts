import { billNumber, type Bill } from '../bills/bill';
import type { Line } from '../bills/bill-line';
import { taxName } from '../bills/tax';
import { formatDate } from '../dates/date-words';
import { rupeesInWords } from '../numbers/rupee-words';
import { BROKERAGE_COLUMN, DEAL_COLUMNS, tradedWith } from './deal-columns';
import { html, type Html } from './html';
import {
  addressee,
  amount,
  facts,
  periodText,
  printable,
  stateText,
  table,
  type Fact,
  type Printable,
} from './parts';
import { qrCode, upiLink } from './upi-code';

/** GST's heading for services in wholesale trade, which takes in commodity brokers. */
const SERVICE_CODE = '9961';

function about(bill: Bill): Fact[] {
  const { billDate, periodFrom: from, periodTo: to, placeOfSupply } = bill;
  return [
    ['Bill no.', billNumber(bill)],
    ['Date', formatDate(billDate, 'en')],
    ['Period', periodText({ from, to })],
    ['Service', placeOfSupply && `Brokerage, SAC ${SERVICE_CODE}`],
    ['Place of supply', placeOfSupply && stateText(placeOfSupply)],
    ['Reverse charge', placeOfSupply && 'No'],
  ];
}

function totals({ lineCount, brokeragePaise, taxes, totalPaise }: Bill): Html {
  const sums = facts([
    [`Brokerage on ${lineCount} ${lineCount === 1 ? 'deal' : 'deals'}`, amount(brokeragePaise)],
    ...taxes.map((tax): Fact => [taxName(tax), amount(tax.paise)]),
    ['Total', `₹${amount(totalPaise)}`],
  ]);
  return html`<section>
    <div>
      <h3>Amount in words</h3>
      <strong>${rupeesInWords(totalPaise)}</strong>
    </div>
    ${sums}
  </section>`;
}

function payment(bill: Bill): Html {
  const { bankDetails, upiId } = bill.issuer;
  const way = (title: string, text: string | null): Html | null =>
    text === null
      ? null
      : html`<h3>${title}</h3>
          <p>${text}</p>`;
  return html`${upiId && qrCode(upiLink(upiId, bill))}
    <div>${way('Bank details', bankDetails)}${way('Scan to pay by UPI', upiId)}</div>`;
}

export function billDocument(bill: Bill, lines: readonly Line[]): Printable {
  const stands = bill.cancelledAt === null;
  const kind = bill.taxes.length > 0 ? 'Tax Invoice' : 'Brokerage Bill';
  const name = `Bill ${billNumber(bill)} - ${bill.party.name}`;
  const rows = lines.map((line) => ({ ...line, particulars: tradedWith(line) }));
  const body = html`${addressee('Billed to', bill.party, about(bill))}
    ${table(name, [...DEAL_COLUMNS, BROKERAGE_COLUMN], rows)}
    <footer>
      ${totals(bill)}
      <section>
        ${stands && payment(bill)}
        <div class="signature">For ${bill.issuer.name}<small>Authorised signatory</small></div>
      </section>
    </footer>`;
  return printable(name, stands ? kind : `CANCELLED ${kind}`, bill.issuer, body);
}
