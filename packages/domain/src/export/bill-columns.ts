import { billNumber, type Bill } from '../bills/bill';
import type { BillLine } from '../bills/bill-line';
import { getGstStateName } from '../bills/gst-states';
import type { Tax } from '../bills/tax';
import { formatBrokerageRate } from '../brokerage/rate-words';
import { rateUnitName, unitPlural } from '../deals/unit-words';
import type { OpeningBalance } from '../receipts/opening-balance';
import { settledPaise, type Receipt } from '../receipts/receipt';
import type { Names } from './book-columns';
import { count, date, money, text, thousandths, word, type Column } from './columns';

/** A cancelled bill keeps its row, so that the numbers have no gap, and adds nothing to a sum. */
function charged(title: string, read: (bill: Bill) => number): Column<Bill> {
  return money(title, (bill) => (bill.cancelledAt === null ? read(bill) : 0));
}

function taxColumn(name: Tax['name']): Column<Bill> {
  return charged(name, ({ taxes }) => taxes.find((tax) => tax.name === name)?.paise ?? 0);
}

export const billColumns: Column<Bill>[] = [
  text('Bill No', billNumber),
  date('Date', (bill) => bill.billDate),
  text('Party', (bill) => bill.party.name),
  text('Party GSTIN or PAN', (bill) => bill.party.taxId),
  text(
    'Place of Supply',
    ({ placeOfSupply: code }) => code && [code, getGstStateName(code, 'en')].join('-'),
  ),
  charged('Brokerage', (bill) => bill.brokeragePaise),
  thousandths('GST %', ({ taxes }) => taxes.reduce((sum, tax) => sum + tax.rateMilli, 0)),
  taxColumn('CGST'),
  taxColumn('SGST'),
  taxColumn('IGST'),
  charged('Total', (bill) => bill.totalPaise),
  text('Status', (bill) => (bill.cancelledAt === null ? 'Issued' : 'Cancelled')),
  money('Cancelled Total', (bill) => (bill.cancelledAt === null ? null : bill.totalPaise)),
  date('Period From', (bill) => bill.periodFrom),
  date('Period To', (bill) => bill.periodTo),
  count('Deals', (bill) => bill.lineCount),
];

export function receiptColumns(party: Names['party']): Column<Receipt>[] {
  return [
    date('Date', (receipt) => receipt.receiptDate),
    text('Party', (receipt) => party(receipt.partyId)),
    money('Received', (receipt) => receipt.amountPaise),
    money('TDS', (receipt) => receipt.tdsPaise),
    money('Discount', (receipt) => receipt.discountPaise),
    money('Settled', settledPaise),
    text('Reference', (receipt) => receipt.reference),
  ];
}

export function billLineColumns(bills: readonly Bill[]): Column<BillLine>[] {
  const numbers = new Map(bills.map((bill) => [bill.id, billNumber(bill)]));
  return [
    text('Bill No', (line) => numbers.get(line.billId)),
    count('Deal No', (line) => line.dealNo),
    date('Date', (line) => line.dealDate),
    word('Side', (line) => line.side),
    text('Other Party', (line) => line.counterparty),
    text('Item', (line) => line.item),
    thousandths('Quantity', (line) => line.quantityMilli),
    text('Quantity Unit', (line) => unitPlural(line.quantityUnit, 'en')),
    thousandths('Total Kg', (line) => line.weightGrams),
    money('Rate', (line) => line.ratePaise),
    text('Unit', (line) => rateUnitName(line.rateUnit, 'en')),
    money('Value', (line) => line.valuePaise),
    text('Brokerage Rate', (line) =>
      formatBrokerageRate(line.brokerageRate, line.quantityUnit, 'en'),
    ),
    money('Brokerage', (line) => line.brokeragePaise),
  ];
}

export function openingBalanceColumns(party: Names['party']): Column<OpeningBalance>[] {
  return [
    text('Party', (balance) => party(balance.partyId)),
    date('Date', (balance) => balance.balanceDate),
    money('Owed', (balance) => balance.balancePaise),
  ];
}
