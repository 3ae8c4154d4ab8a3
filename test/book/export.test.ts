import { cancelIssued } from '@dealbook/book/bills/issue-bills';
import { createBookWorkbook } from '@dealbook/book/export/export-book';
import { isRegisterEmpty, registerWorkbook } from '@dealbook/book/export/export-bills';
import { dealsCsv, dealsWorkbook } from '@dealbook/book/export/export-deals';
import {
  deleteReceipt,
  saveOpeningBalance,
  saveReceipt,
} from '@dealbook/book/receipts/change-account';
import { findRow } from '@dealbook/book/store/read-rows';
import { standingRows } from '@dealbook/book/store/standing-rows';
import { readProfile } from '@dealbook/book/workspace/profile';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import { receiptsTable } from '@dealbook/domain/receipts/receipt';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import { expect, it } from 'vitest';
import { billingOf, issueTo, receiptOf, TERMS } from '../support/billing';
import { addContact, addDeal, addParties } from '../support/entries';
import { unwatched } from '../support/imports';
import { amend, send } from '../support/sending';
import { testBook } from '../support/test-book';
import { TWO_TRUCKS, USUAL_BROKERAGE } from '../support/trucks';
import { readWorkbook } from '../support/workbook';

const csvLines = async (book, filter = {}) =>
  (await dealsCsv(book, filter, unwatched)).content.split('\r\n').slice(1, -1);

const downloadAllData = async (book, client = book.client) =>
  readWorkbook((await createBookWorkbook(book, client, unwatched)).content);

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

  const sheets = await downloadAllData(book);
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
    History: 3,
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
  await expect(downloadAllData(staff)).rejects.toMatchObject({ code: 'not_allowed' });
});

it('includes the exact text of each message sent', async () => {
  const book = await testBook();
  const parties = await addParties(book);
  const { text } = await send(book, parties.buyerId, await addDeal(book, parties));
  await book.sync();
  expect((await downloadAllData(book))['Messages Sent']).toMatchObject([
    { 'Deal No': 1, To: 'Shree Ganesh Dal Mill', Text: text },
  ]);
});

it('includes each edited field with its old and new value', async () => {
  const book = await testBook();
  const dealId = await addDeal(book, await addParties(book));
  await amend(book, dealId, { ratePaise: 590_000, buyerId: await addContact(book, 'Om Mill') });
  await book.sync();
  expect((await downloadAllData(book)).History).toMatchObject([
    { 'Deal No': 1, By: 'Owner', Record: 'Deal', Change: 'Added' },
    { Change: 'Edited', Field: 'Buyer', From: 'Shree Ganesh Dal Mill', To: 'Om Mill' },
    { Change: 'Edited', Field: 'Rate', From: '5850.00', To: '5900.00' },
  ]);
});

it('includes a value that lost a conflict', async () => {
  const book = await testBook();
  const dealId = await addDeal(book, await addParties(book));
  await book.sync();
  const staff = await book.staffBook();
  await amend(staff, dealId, { ratePaise: 580_000 });
  await book.clock.advance(1000);
  await amend(book, dealId, { ratePaise: 590_000 });
  await book.sync();
  await staff.sync();
  expect((await downloadAllData(book)).History.at(-1)).toMatchObject({
    Change: 'Lost conflict',
    Field: 'Rate',
    From: '5800.00',
    To: '5900.00',
  });
});

it('includes the history of more deals than one request asks for', async () => {
  const book = await testBook();
  const parties = await addParties(book);
  for (let index = 0; index < 60; index++) await addDeal(book, parties);
  await book.sync();
  const dealNumbers = (await downloadAllData(book)).History.map((row) => row['Deal No']);
  expect(dealNumbers).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
});

it('lists only the opening balance that counts when a party was given two', async () => {
  const { book, sellerId } = await billableBook();
  for (const balancePaise of [100_000, 250_000]) {
    await saveOpeningBalance(book, sellerId, null, { balanceDate: '2026-04-01', balancePaise });
  }
  expect((await downloadAllData(book))['Opening Balances']).toMatchObject([{ Owed: 2500 }]);
});

it('lists a deleted receipt on a separate sheet', async () => {
  const { book, sellerId } = await billableBook();
  await saveReceipt(book, sellerId, null, receiptOf(200_000));
  await deleteReceipt(book, (await standingRows(book.db, receiptsTable))[0]);
  const sheets = await downloadAllData(book);
  expect(sheets.Receipts).toBeUndefined();
  expect(sheets['Deleted Receipts']).toMatchObject([{ Received: 2000 }]);
});

it('says in the file name when the history is left out', async () => {
  const { name } = await createBookWorkbook(await testBook(), null, unwatched);
  expect(name).toBe('deal-book_2027-01-07_without-history.xlsx');
});
