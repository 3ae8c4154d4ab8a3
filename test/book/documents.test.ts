import { statementOfAccount, statementOfDeals } from '@dealbook/book/documents/statements';
import { saveOpeningBalance, saveReceipt } from '@dealbook/book/receipts/change-account';
import { findContact } from '@dealbook/book/contacts/find-contacts';
import { billDocument } from '@dealbook/domain/documents/bill-document';
import { upiLink } from '@dealbook/domain/documents/upi-code';
import { expect, test } from 'vitest';
import {
  editProfile,
  issueTo,
  LARGE_LOT,
  printedText,
  receiptOf,
  REGISTERED,
  TERMS,
} from '../support/billing';
import { addContact, addDeal, addParties } from '../support/entries';
import { testBook } from '../support/test-book';
import { USUAL_BROKERAGE } from '../support/trucks';

async function textOf(statement, book, partyId) {
  return printedText((await statement(book, await findContact(book, partyId), TERMS.period)).html);
}

async function billedBook(profile = {}, deal = {}) {
  const book = await testBook();
  const parties = await addParties(book);
  await editProfile(book, { ...REGISTERED, ...profile });
  await addDeal(book, { ...parties, ...LARGE_LOT, brokerage: USUAL_BROKERAGE, ...deal });
  return { book, ...parties, ...(await issueTo(book, parties.sellerId)) };
}

test('a bill asks for its total by UPI, unless it is cancelled or there is no UPI id', async () => {
  const { bill, lines } = await billedBook({ firmName: 'Shah & Sons', upiId: 'shah@bank' });
  expect(upiLink('shah@bank', bill)).toBe(
    'upi://pay?pa=shah@bank&pn=Shah%20%26%20Sons&am=28320.00&cu=INR&tn=Bill%2026-27%2F0001',
  );
  expect(billDocument(bill, lines)).toEqual({
    name: 'Bill 26-27-0001 - Malwa Agro.pdf',
    html: expect.stringContaining('<svg'),
  });
  const cancelled = billDocument({ ...bill, cancelledAt: 1 }, lines).html;
  expect(cancelled).toContain('CANCELLED');
  const withoutUpi = billDocument({ ...bill, issuer: { ...bill.issuer, upiId: null } }, lines).html;
  expect(cancelled + withoutUpi).not.toContain('<svg');
});

test("the user's text stays text on a bill", async () => {
  const text = '</title><i>';
  const { bill, lines } = await billedBook({ firmName: text, bankDetails: text }, { item: text });
  expect(billDocument(bill, lines).html).not.toContain('<i>');
});

test('a statement of account brings the balance forward and shows TDS apart', async () => {
  const { book, sellerId } = await billedBook();
  await saveOpeningBalance(book, sellerId, null, {
    balanceDate: '2026-03-31',
    balancePaise: -5000,
  });
  await saveReceipt(book, sellerId, null, receiptOf(2_784_000, { tdsPaise: 48_000 }));
  expect(await textOf(statementOfAccount, book, sellerId)).toContain(
    [
      '1 Apr 2026 Brought forward 50.00 Cr',
      '7 Jan 2027 Bill 26-27/0001 28,320.00 28,270.00 Dr',
      '7 Jan 2027 Received 27,840.00 430.00 Dr',
      '7 Jan 2027 TDS deducted 480.00 50.00 Cr',
      'Paid in advance ₹50.00',
    ].join(' '),
  );
});

test("a statement of deals has the party's own brokerage only, and no notes", async () => {
  const book = await testBook();
  const parties = await addParties(book);
  await addDeal(book, { ...parties, brokerage: USUAL_BROKERAGE, notes: 'Slow payer' });
  await addDeal(book, { ...parties, item: 'Wheat', status: 'cancelled' });
  await book.sync();
  const text = await textOf(statementOfDeals, book, parties.buyerId);
  expect(text).toMatch(/Bought from Malwa Agro.*Brokerage ₹1,500.00 Total value ₹14,62,500.00/);
  expect(text).not.toMatch(/ 2,500|₹10 per|Slow payer|Wheat/);
  expect(await textOf(statementOfDeals, await book.staffBook(), parties.buyerId)).not.toContain(
    'Brokerage',
  );
});

test("in a seller's book, only the broker's statement shows brokerage", async () => {
  const book = await testBook({ ownerRole: 'seller' });
  const [buyerId, brokerId] = [await addContact(book, 'Gupta'), await addContact(book, 'Jain')];
  await addDeal(book, { buyerId, brokerId, brokerage: USUAL_BROKERAGE });
  expect(await textOf(statementOfDeals, book, brokerId)).toContain('Brokerage ₹2,500.00');
  expect(await textOf(statementOfDeals, book, buyerId)).not.toContain('Brokerage');
});
