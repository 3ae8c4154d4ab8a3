import { readProfile } from '@dealbook/book/workspace/profile';
import { financialYear } from '@dealbook/domain/dates/calendar-date';
import { profilesTable } from '@dealbook/domain/workspaces/profile';
import type { Page } from '@playwright/test';
import { issueTo } from '../support/billing';
import { addContact, addDeal } from '../support/entries';
import { USUAL_BROKERAGE } from '../support/trucks';
import { card } from './support/deliveries';
import { button, field } from './support/entry';
import { expect, test } from './support/fixtures';
import { ownersBook } from './support/listed-book';
import { signIn, tab } from './support/sign-in';

/** Malwa Agro is billed 2,400 quintals at 10, with 18% GST. */
test.beforeEach(async ({ page, backend }) => {
  const book = await ownersBook(backend);
  const profile = await readProfile(book);
  await book.write((writer) =>
    writer.update(profilesTable, profile, { gstRegistered: true, taxId: '27AAPFU0939F1ZV' }),
  );
  const sellerId = await addContact(book, 'Malwa Agro', { phone: '+919826012345' });
  const buyerId = await addContact(book, 'Mehta Traders');
  await addDeal(book, {
    sellerId,
    buyerId,
    dealDate: '2025-04-01',
    quantityMilli: 4_800_000,
    brokerage: USUAL_BROKERAGE,
  });
  await book.sync();
  await issueTo(book, sellerId, { period: financialYear('2025-04-01'), billDate: book.today() });
  await signIn(page, backend, book.email);
  await tab(page, 'Reports').click();
  await button(page, 'To collect ₹28,320').click();
});

async function saveReceipt(page: Page, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
  await button(page, 'Save receipt').click();
}

test('bill: 28,320 is reminded of in one tap, and settled offline by 27,840 with 480 TDS', async ({
  page,
  device,
}) => {
  await expect(card(page, 'Total due')).toContainText('Up to 30 days₹28,320');
  await button(page, 'Send reminder to Malwa Agro').click();
  const { phone, text } = await device.devPanel.lastMessage();
  expect(phone).toContain('9826012345');
  expect(text).toContain('Brokerage of ₹28,320 is due');

  await device.goOffline();
  await button(page, /^Malwa Agro Since/).click();
  await button(page, 'Add receipt').click();
  await saveReceipt(page, { 'Amount received': 'Rs. 27,840/-', TDS: '480' });
  await expect(card(page, 'Account')).toHaveText('Settled');
  await expect(button(page, /^Receipt/)).toContainText('₹27,840 received · ₹480 TDS');
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing to collect')).toBeVisible();
});

test('bill: a receipt settles the opening balance first, and any excess is an advance', async ({
  page,
}) => {
  await button(page, /^Malwa Agro Since/).click();
  await button(page, 'Opening balance').click();
  await field(page, 'Amount').fill('5000');
  await page.getByLabel('As on').fill('2025-04-01');
  await button(page, 'Save').click();
  await button(page, 'Add receipt').click();
  await saveReceipt(page, {});
  await expect(page.getByText('Enter the amount')).toBeVisible();
  await saveReceipt(page, { 'Amount received': '13000', Discount: '320' });
  await expect(button(page, /^Opening balance/)).toContainText('Settled');
  await expect(button(page, /^Bill \d/)).toContainText('₹20,000 due');

  await button(page, /^Receipt/).click();
  await button(page, 'All ₹33,320 due').click();
  await saveReceipt(page, {});
  await expect(card(page, 'Account')).toHaveText('₹320 in advance');

  await button(page, /^Receipt/).click();
  await button(page, 'Delete receipt').click();
  await button(page, 'Delete').click();
  await expect(card(page, 'Account')).toContainText('₹33,320 due');
  await button(page, 'Back').click();
  await expect(card(page, 'Total due')).toContainText('Up to 30 days₹28,320Over 90 days₹5,000');
});
