import {
  createAccountStatement,
  createBillDocument,
  createDealsStatement,
} from '@dealbook/book/documents/create-documents';
import { saveOpeningBalance, saveReceipt } from '@dealbook/book/receipts/change-account';
import { findContact } from '@dealbook/book/contacts/find-contacts';
import { buildBillDocument } from '@dealbook/domain/documents/bill-document';
import { buildUpiLink } from '@dealbook/domain/documents/upi-code';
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

async function readStatementText(createStatement, book, partyId) {
  return printedText(
    (await createStatement(book, await findContact(book, partyId), TERMS.period)).html,
  );
}

async function createBilledBook(profile = {}, deal = {}) {
  const book = await testBook();
  const parties = await addParties(book);
  await editProfile(book, { ...REGISTERED, ...profile });
  await addDeal(book, { ...parties, ...LARGE_LOT, brokerage: USUAL_BROKERAGE, ...deal });
  return { book, ...parties, ...(await issueTo(book, parties.sellerId)) };
}

test('a bill asks for its total by UPI, unless it is cancelled or there is no UPI id', async () => {
  const { bill, lines } = await createBilledBook({ firmName: 'Shah & Sons', upiId: 'shah@bank' });
  expect(buildUpiLink('shah@bank', bill)).toBe(
    'upi://pay?pa=shah@bank&pn=Shah%20%26%20Sons&am=28320.00&cu=INR&tn=Bill%2026-27%2F0001',
  );
  expect(buildBillDocument(bill, lines, 'en')).toEqual({
    name: 'Bill 26-27-0001 - Malwa Agro.pdf',
    html: expect.stringContaining('<svg'),
  });
  const cancelled = buildBillDocument({ ...bill, cancelledAt: 1 }, lines, 'en').html;
  expect(cancelled).toContain('CANCELLED');
  const withoutUpi = buildBillDocument(
    { ...bill, issuer: { ...bill.issuer, upiId: null } },
    lines,
    'en',
  ).html;
  expect(cancelled + withoutUpi).not.toContain('<svg');
});

test('a long Indic firm name does not inflate the UPI link', async () => {
  const { bill } = await createBilledBook({ firmName: 'પટેલ કોટન '.repeat(10).trim() });
  const link = buildUpiLink('shah@bank', bill);
  expect(new URL(link).searchParams.get('pn')).toMatch(/^પટેલ કોટન/);
  expect(link.length).toBeLessThan(210);
});

test("the user's text stays text on a bill", async () => {
  const text = '</title><i>';
  const { bill, lines } = await createBilledBook(
    { firmName: text, bankDetails: text },
    { item: text },
  );
  expect(buildBillDocument(bill, lines, 'en').html).not.toContain('<i>');
});

test('a statement of account brings the balance forward and shows TDS apart', async () => {
  const { book, sellerId } = await createBilledBook();
  await saveOpeningBalance(book, sellerId, null, {
    balanceDate: '2026-03-31',
    balancePaise: -5000,
  });
  await saveReceipt(book, sellerId, null, receiptOf(2_784_000, { tdsPaise: 48_000 }));
  expect(await readStatementText(createAccountStatement, book, sellerId)).toContain(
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
  const text = await readStatementText(createDealsStatement, book, parties.buyerId);
  expect(text).toMatch(/Bought from Malwa Agro.*Brokerage ₹1,500.00 Total value ₹14,62,500.00/);
  expect(text).not.toMatch(/ 2,500|₹10 per|Slow payer|Wheat/);
  expect(
    await readStatementText(createDealsStatement, await book.staffBook(), parties.buyerId),
  ).not.toContain('Brokerage');
});

test("in a seller's book, only the broker's statement shows brokerage", async () => {
  const book = await testBook({ ownerRole: 'seller' });
  const [buyerId, brokerId] = [await addContact(book, 'Gupta'), await addContact(book, 'Jain')];
  await addDeal(book, { buyerId, brokerId, brokerage: USUAL_BROKERAGE });
  expect(await readStatementText(createDealsStatement, book, brokerId)).toContain(
    'Brokerage ₹2,500.00',
  );
  expect(await readStatementText(createDealsStatement, book, buyerId)).not.toContain('Brokerage');
});

test.each([
  [
    'hi',
    'बिल 26-27-0001 - Malwa Agro.pdf',
    /को बेचा.*₹10 प्रति क्विंटल.*रुपये अट्ठाईस हज़ार तीन सौ बीस मात्र/,
  ],
  [
    'gu',
    'બિલ 26-27-0001 - Malwa Agro.pdf',
    /ને વેચાણ.*₹10 પ્રતિ ક્વિન્ટલ.*રૂપિયા અઠ્ઠાવીસ હજાર ત્રણસો વીસ પૂરા/,
  ],
])('a bill follows the message language %s', async (messageLanguage, fileName, expectedText) => {
  const { book, bill, lines } = await createBilledBook({ messageLanguage });
  const { name, html } = await createBillDocument(book, { bill, lines });
  expect(name).toBe(fileName);
  expect(printedText(html)).toMatch(expectedText);
});

test.each(['hi', 'gu'] as const)(
  'a tax invoice in %s keeps the statutory English terms',
  async (language) => {
    const { bill, lines } = await createBilledBook();
    const text = printedText(buildBillDocument(bill, lines, language).html);
    const statutoryTerms = [
      'Tax Invoice',
      'GSTIN 27AAPFU0939F1ZV',
      'Bill no. 26-27/0001',
      'Date 07/01/2027',
      'SAC 996111',
      'Place of supply',
      'Maharashtra (27)',
      'Reverse charge',
      'CGST 9% 2,160.00',
      'Total ₹28,320.00',
      'Rupees Twenty-Eight Thousand Three Hundred Twenty Only',
      'Authorised signatory',
    ];
    expect(statutoryTerms.filter((term) => !text.includes(term))).toEqual([]);
  },
);

test('a cancelled bill says so in both of its languages', async () => {
  const { bill, lines } = await createBilledBook();
  const { html } = buildBillDocument({ ...bill, cancelledAt: 1 }, lines, 'hi');
  expect(printedText(html)).toContain('रद्द टैक्स इनवॉइस CANCELLED Tax Invoice');
});

test.each([
  ['account', 'hi', createAccountStatement],
  ['account', 'gu', createAccountStatement],
  ['deals', 'hi', createDealsStatement],
  ['deals', 'gu', createDealsStatement],
])(
  'a statement of %s in %s has no English apart from the typed names',
  async (_, messageLanguage, createStatement) => {
    const { book, sellerId } = await createBilledBook(
      { messageLanguage, firmName: 'शर्मा ब्रोकर्स' },
      { item: 'चना', quality: null },
    );
    await saveReceipt(book, sellerId, null, receiptOf(100, { tdsPaise: 100, discountPaise: 100 }));
    const text = await readStatementText(createStatement, book, sellerId);
    expect(text).toContain('Malwa Agro');
    expect(text.replace(/Malwa Agro|Shree Ganesh Dal Mill|GSTIN \w+|TDS/g, '')).not.toMatch(
      /[a-z]/i,
    );
  },
);
