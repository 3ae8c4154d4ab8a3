import { issuePreviewed } from '@dealbook/book/bills/issue-bills';
import { previewBill } from '@dealbook/book/bills/preview';
import { listBills, readBill } from '@dealbook/book/bills/read-bills';
import { readProfile } from '@dealbook/book/workspace/profile';
import { billNumber } from '@dealbook/domain/bills/bill';
import { profilesTable } from '@dealbook/domain/workspaces/profile';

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

export const REGISTERED = { gstRegistered: true, taxId: '27AAPFU0939F1ZV' };

/** 2,400 quintals, which at 10 a quintal is 24,000. */
export const LARGE_LOT = {
  quantityMilli: 2_400_000,
  quantityUnit: 'quintal',
  unitWeightGrams: null,
};

export async function editProfile(book, edits) {
  const shown = await readProfile(book);
  await book.write((writer) => writer.update(profilesTable, shown, edits));
}

/** A document's words, as one line. */
export const printedText = (html) =>
  html.replace(/<head>.*<\/head>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
