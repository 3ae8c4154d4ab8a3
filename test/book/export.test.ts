import { cancelIssued } from '@dealbook/book/bills/issue-bills';
import { bookWorkbook } from '@dealbook/book/export/export-book';
import { isRegisterEmpty, registerWorkbook } from '@dealbook/book/export/export-bills';
import { dealsCsv, dealsWorkbook } from '@dealbook/book/export/export-deals';
import { saveReceipt } from '@dealbook/book/receipts/change-account';
import { findRow } from '@dealbook/book/store/read-rows';
import { readProfile } from '@dealbook/book/workspace/profile';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import { expect, it } from 'vitest';
import { billingOf, issueTo, receiptOf, TERMS } from '../support/billing';
import { addContact, addDeal, addParties } from '../support/entries';
import { unwatched } from '../support/imports';
import { testBook } from '../support/test-book';
import { TWO_TRUCKS, USUAL_BROKERAGE } from '../support/trucks';
import { readWorkbook } from '../support/workbook';

const csvLines = async (book, filter = {}) =>
  (await dealsCsv(book, filter, unwatched)).content.split('\r\n').slice(1, -1);

/** The chana deal, closed at 480 bags, between a seller in the broker's state and a buyer outside it. */
async function billableBook() {
  const book = await testBook();
  const profile = await readProfile(book);
  await book.write((writer) =>
    writer.update(profilesTable, profile, { gstRegistered: true, taxId: '27AAPFU0939F1ZV' }),
  );
  const sellerId = await addContact(book, 'Hari', { firm: 'Kisan Agro', city: 'Akola' });
  const buyerId = await addContact(book, 'Om Mill', { phone: '+919826011223' });
  const dealId = await addDeal(book, {
    sellerId,
    buyerId,
    brokerage: USUAL_BROKERAGE,
    status: 'delivered',
    item: '=1+1',
    quality: '007',
  });
  await book.write((writer) =>
    writer.createAll(
      deliveriesTable,
      TWO_TRUCKS.map((truck) => ({ ...truck, dealId })),
    ),
  );
  await book.sync();
  return { book, sellerId, buyerId };
}

it('quotes, guards and spells out what a spreadsheet would otherwise get wrong', async () => {
  const book = await testBook({ ownerRole: 'seller' });
  const buyerId = await addContact(book, '@Om "Bhai"');
  const cotton = {
    quantityMilli: 1_200_000,
    quantityUnit: 'bale',
    unitWeightGrams: null,
    rateUnit: 'per_candy_356',
  };
  await addDeal(book, {
    buyerId,
    ...cotton,
    item: '=1+1',
    deliveryTerms: '-2\nlots',
    paymentTerms: '7 days',
  });
  expect(await csvLines(book)).toEqual([
    `Pending,2027-01-07,"'=1+1",,1200 bales,,5850.00,per candy (356 kg),,"'@Om ""Bhai""",Indore Pulses Brokers,,"'-2\nlots",7 days,Open,Owner`,
  ]);
});

it('writes real numbers and dates, and text as text, with deliveries and brokerage', async () => {
  const { book } = await billableBook();
  const { Deals } = await readWorkbook((await dealsWorkbook(book, {}, unwatched)).content);
  const { content } = await dealsCsv(book, {}, unwatched);
  expect(content).toContain(`\ufeff${Object.keys(Deals[0]).slice(0, 16).join()}\r\n`);
  expect(Deals).toMatchObject([
    {
      'Deal No': 1,
      Date: new Date('2027-01-07'),
      Item: '=1+1',
      Quality: '007',
      Bags: 500,
      Rate: 5850,
      Total: 1_462_500,
      'Quantity Unit': 'bags',
      'Seller Firm': 'Kisan Agro',
      'Seller City': 'Akola',
      'Delivered Quantity': 480,
      'Pending Quantity': 0,
      'Seller Brokerage': 2391.5,
      'Buyer Brokerage': 1440,
    },
  ]);
});

it('leaves brokerage out of a workbook that staff export', async () => {
  const staff = await (await billableBook()).book.staffBook();
  const { Deals } = await readWorkbook((await dealsWorkbook(staff, {}, unwatched)).content);
  expect(Deals).toMatchObject([{ 'Delivered Quantity': 480 }]);
  expect(Object.keys(Deals[0]).join()).not.toContain('Brokerage');
});

it("splits a period's GST, counts no cancelled bill, and lists its receipts", async () => {
  const { book, sellerId, buyerId } = await billableBook();
  const { bill } = await issueTo(book, sellerId, { placeOfSupply: '27' });
  await cancelIssued(billingOf(book), bill.id);
  await issueTo(book, sellerId, { placeOfSupply: '27' });
  await issueTo(book, buyerId, { placeOfSupply: '23' });
  await saveReceipt(book, sellerId, null, receiptOf(200_000, { tdsPaise: 4783 }));
  await saveReceipt(book, sellerId, null, receiptOf(100, { receiptDate: '2026-03-31' }));

  const { Bills, Receipts } = await readWorkbook(
    (await registerWorkbook(book, TERMS.period, unwatched)).content,
  );
  expect(Bills).toMatchObject([
    {
      'Bill No': '26-27/0001',
      Status: 'Cancelled',
      Brokerage: 0,
      CGST: 0,
      Total: 0,
      'Cancelled Total': 2821.98,
    },
    {
      Party: 'Kisan Agro',
      'Place of Supply': '27-Maharashtra',
      CGST: 215.24,
      SGST: 215.24,
      IGST: 0,
      Total: 2821.98,
    },
    { Party: 'Om Mill', Brokerage: 1440, 'GST %': 18, CGST: 0, IGST: 259.2, Total: 1699.2 },
  ]);
  expect(Receipts).toMatchObject([
    { Party: 'Kisan Agro', Received: 2000, TDS: 47.83, Settled: 2047.83 },
  ]);
  expect(await isRegisterEmpty(book, { from: '2026-04-01', to: '2027-01-06' })).toBe(true);
});

it('puts the whole workspace in one workbook, deleted deals apart', async () => {
  const { book, sellerId } = await billableBook();
  await issueTo(book, sellerId, { placeOfSupply: '27' });
  await saveReceipt(book, sellerId, null, receiptOf(200_000));
  const gone = await findRow(book.db, dealsTable, await addDeal(book, await addParties(book)));
  await book.write((writer) => writer.delete(dealsTable, gone));

  const sheets = await readWorkbook((await bookWorkbook(book, unwatched)).content);
  expect(
    Object.fromEntries(Object.entries(sheets).map(([name, rows]) => [name, rows.length])),
  ).toEqual({
    Deals: 1,
    Contacts: 4,
    Deliveries: 2,
    Bills: 1,
    'Bill Lines': 1,
    Receipts: 1,
    'Deleted Deals': 1,
    Business: 1,
    Members: 1,
    Templates: 4,
  });
  expect(sheets.Contacts[1].Phone).toBe('+919826011223');
  expect(sheets.Deliveries[0]).toMatchObject({ 'Deal No': 1, Quantity: 300, 'Net Kg': 14_940 });
});

it('gives staff their deals, but not the whole workspace', async () => {
  const staff = await (await billableBook()).book.staffBook();
  expect(await csvLines(staff)).toHaveLength(1);
  await expect(bookWorkbook(staff, unwatched)).rejects.toMatchObject({ code: 'not_allowed' });
});
