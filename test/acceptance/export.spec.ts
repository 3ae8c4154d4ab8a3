import { saveReceipt } from '@dealbook/book/receipts/change-account';
import { issueTo, receiptOf } from '../support/billing';
import { addDeal, addParties } from '../support/entries';
import { USUAL_BROKERAGE } from '../support/trucks';
import { readWorkbook } from '../support/workbook';
import { button, recordDeal } from './support/entry';
import { download } from './support/files';
import { expect, newEmail, test } from './support/fixtures';
import { listedBook, ownersBook } from './support/listed-book';
import { onboard, signIn, tab } from './support/sign-in';

test('check 11: the confirmed deals export as a header and 3 rows, a comma quoted', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, newEmail());
  await onboard(page, { business: 'Indore Pulses Brokers', name: 'Anil' });
  for (const item of ['Chana, bold', 'Wheat', 'Maize', 'Soybean']) {
    await recordDeal(page, { item });
    await expect(page.getByRole('heading', { name: /#\d/ })).toBeVisible();
    if (item !== 'Maize') {
      await button(page, 'Mark confirmed').click();
      await expect(button(page, 'Mark confirmed')).toBeHidden();
    }
    await button(page, 'Back').click();
  }
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Confirmed' }).click();
  await button(page, 'Show 3 deals').click();
  await button(page, 'Export').click();
  await expect(page.getByText('3 rows').locator('..')).toContainText('Confirmed');

  const { name, bytes } = await download(page, 'Export CSV');
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const rest =
    ',,500,50,5850.00,per quintal,1462500.00,Shree Ganesh Dal Mill,Malwa Agro,Indore Pulses Brokers,,,Confirmed,Anil';
  expect(name).toBe(`deals_${today}.csv`);
  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeffDeal No,Date,Item,Quality,Bags,Bag Kg,Rate,Unit,Total,Buyer,Seller,Broker,Delivery,Payment,Status,Created By',
    `1,${today},"Chana, bold"${rest}`,
    `2,${today},Wheat${rest}`,
    `4,${today},Soybean${rest}`,
    '',
  ]);
});

test('export: with no rows there is nothing to tap', async ({ page, backend }) => {
  await signIn(page, backend, newEmail());
  await onboard(page, { business: 'Indore Pulses Brokers', name: 'Anil' });
  await button(page, 'Export').click();
  await expect(page.getByText('0 rows')).toBeVisible();
  await expect(button(page, 'Export CSV')).toBeDisabled();
  await expect(button(page, 'Export Excel')).toBeDisabled();
});

test("export: the bill register holds this year's bills and receipts", async ({
  page,
  backend,
}) => {
  const book = await ownersBook(backend);
  const today = book.today();
  const parties = await addParties(book);
  await addDeal(book, { ...parties, dealDate: today, brokerage: USUAL_BROKERAGE });
  await book.sync();
  await issueTo(book, parties.sellerId, { billDate: today, period: { from: today, to: today } });
  await saveReceipt(
    book,
    parties.sellerId,
    null,
    receiptOf(245_000, { receiptDate: today, tdsPaise: 5000 }),
  );
  await book.sync();

  await signIn(page, backend, book.email);
  await button(page, 'Export').click();
  expect(await readWorkbook((await download(page, 'Export bill register')).bytes)).toMatchObject({
    Bills: [{ Party: 'Malwa Agro', Total: 2500 }],
    Receipts: [{ Party: 'Malwa Agro', Received: 2450, TDS: 50 }],
  });
});

test("export: all my data is the owner's, and is offered before deletion", async ({
  page,
  backend,
  openDevice,
}) => {
  const { owner, staff } = await listedBook(backend);
  const { page: staffPage } = await openDevice();
  for (const [device, { email }] of [
    [page, owner],
    [staffPage, staff],
  ] as const) {
    await signIn(device, backend, email);
    await tab(device, 'Settings').click();
    await button(device, /^Account/).click();
    await expect(button(device, /^Delete my data/)).toBeVisible();
  }
  await expect(button(staffPage, /^Download all my data/)).toBeHidden();
  await expect(button(page, /^Download all my data/)).toBeVisible();

  await button(page, /^Delete my data/).click();
  await expect(page).toHaveURL(/delete-data/);
  const { Deals, Members, History } = await readWorkbook(
    (await download(page, /^Download all my data/)).bytes,
  );
  expect(Deals.map((deal) => deal['Deal No'])).toEqual([1, 2, 3, 4]);
  expect(Members.map(({ Name }) => Name)).toEqual(['Ramesh Sharma', 'Sunil Verma']);
  expect(History[0]).toMatchObject({ 'Deal No': 1, Change: 'Added' });
});

test('export: all my data asks before leaving out the history when offline', async ({
  page,
  backend,
  device,
}) => {
  const { owner } = await listedBook(backend);
  await signIn(page, backend, owner.email);
  await tab(page, 'Settings').click();
  await button(page, /^Account/).click();
  await expect(button(page, /^Download all my data/)).toBeEnabled();
  await device.goOffline();
  await button(page, /^Download all my data/).click();

  const { name, bytes } = await download(page, 'Download the rest');
  expect(name).toMatch(/_without-history\.xlsx$/);
  expect((await readWorkbook(bytes)).Deals).toHaveLength(4);
});
