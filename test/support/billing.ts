import { issuePreviewed } from '@dealbook/book/bills/issue-bills';
import { previewBill } from '@dealbook/book/bills/preview';
import { listBills, readBill } from '@dealbook/book/bills/read-bills';
import { billNumber } from '@dealbook/domain/bills/bill';

export const TERMS = {
  period: { from: '2026-04-01', to: '2027-03-31' },
  withUndelivered: true,
  billDate: '2027-01-07',
  gstRate: 18,
  placeOfSupply: null,
};

export const billingOf = (book) => ({ book, client: book.client, syncNow: book.sync });

export const previewFor = (book, partyId, terms = {}) =>
  previewBill(book, partyId, { ...TERMS, ...terms });

export async function issueTo(book, partyId, terms = {}) {
  const preview = await previewFor(book, partyId, terms);
  return readBill(book, await issuePreviewed(billingOf(book), preview));
}

/** The lowest first. */
export async function billNumbers(book) {
  return (await listBills(book, null)).rows.map(({ bill }) => billNumber(bill)).reverse();
}

export const receiptOf = (amountPaise, fields = {}) => ({
  receiptDate: '2027-01-07',
  amountPaise,
  tdsPaise: 0,
  discountPaise: 0,
  reference: null,
  ...fields,
});
