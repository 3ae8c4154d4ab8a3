import { financialYear } from '@dealbook/domain/dates/calendar-date';
import type { Page } from '@playwright/test';
import { editProfile, issueTo, LARGE_LOT, printedText, REGISTERED } from '../support/billing';
import { addDeal, addParties } from '../support/entries';
import { amend } from '../support/sending';
import { USUAL_BROKERAGE } from '../support/trucks';
import type { Backend } from './support/backend';
import { confirmWith, shownText } from './support/deal-list';
import {
  card,
  FIRST_TRUCK,
  markDelivered,
  recordDelivery,
  SECOND_TRUCK,
  signUpWithBrokerage,
} from './support/deliveries';
import { button, field, picker, recordDeal } from './support/entry';
import { expect, test } from './support/fixtures';
import { listedBook, ownersBook } from './support/listed-book';
import { signIn, tab } from './support/sign-in';

async function openBills(page: Page) {
  await tab(page, 'Reports').click();
  await button(page, /^To bill/).click();
}

/** A broker with one deal of today. Ends on To bill. */
async function brokerWith(page: Page, backend: Backend, profile: object, deal: object) {
  const book = await ownersBook(backend);
  await editProfile(book, { brokerage: USUAL_BROKERAGE, ...profile });
  const parties = await addParties(book);
  const dealId = await addDeal(book, { ...parties, dealDate: book.today(), ...deal });
  await book.sync();
  await signIn(page, backend, book.email);
  await openBills(page);
  return { book, dealId, parties };
}

async function sharedPdf(page: Page) {
  await button(page, /^Share PDF/).click();
  return printedText(await page.locator('#print-frame').getAttribute('srcdoc'));
}

/** Starts and ends on a bill. */
async function receive(page: Page, amount: string, tds = '') {
  await button(page, /^Account/).click();
  await button(page, 'Add receipt').click();
  await field(page, 'Amount received').fill(amount);
  await field(page, 'TDS').fill(tds);
  await button(page, 'Save receipt').click();
  await expect(card(page, 'Account')).toHaveText('Settled');
  await button(page, 'Back').click();
}

test('bill: 500 bags go from contract through two trucks to a bill and its receipt', async ({
  page,
  backend,
}) => {
  await signUpWithBrokerage(page, backend);
  await recordDeal(page);
  await recordDelivery(page, FIRST_TRUCK);
  await recordDelivery(page, SECOND_TRUCK);
  await markDelivered(page);
  await button(page, 'Back').click();

  await openBills(page);
  await expect(button(page, /^Shree Ganesh Dal Mill/)).toContainText('₹1,440');
  await button(page, /^Malwa Agro/).click();
  await expect(button(page, /Sold to/)).toContainText('480 bags · 239.15 quintals');
  await button(page, 'Issue bill for ₹2,391.50').click();
  await expect(shownText(page, /^Bill \d\d-\d\d\/0001$/)).toBeVisible();
  expect(await sharedPdf(page)).toMatch(/Brokerage Bill.*13,99,027.50 2,391.50.*Total ₹2,391.50/);
  await receive(page, '2,391.50');
  await expect(shownText(page, 'Paid')).toBeVisible();
});

test('bill: 24,000 with GST is 28,320, and 27,840 with 480 TDS settles it', async ({
  page,
  backend,
}) => {
  await brokerWith(page, backend, REGISTERED, LARGE_LOT);
  await button(page, /^Malwa Agro .*1 needs a rate/).click();
  await expect(shownText(page, 'No rate')).toBeVisible();
  await button(page, "Apply the party's present rate").click();
  await expect(picker(page, 'Place of supply')).toContainText('Maharashtra');
  await button(page, 'Issue bill for ₹28,320').click();
  expect(await sharedPdf(page)).toMatch(
    /GSTIN 27AAPFU0939F1ZV.*Tax Invoice.*Twenty-Eight Thousand.*CGST 9% 2,160.00 SGST 9% 2,160.00/,
  );
  await receive(page, '27840', '480');
  await expect(shownText(page, 'Paid')).toBeVisible();
});

test('bill: all parties are billed at once, and a changed one is cancelled and billed again', async ({
  page,
  backend,
  device,
}) => {
  const { book, dealId } = await brokerWith(page, backend, {}, { brokerage: USUAL_BROKERAGE });
  await button(page, 'Bill all 2 parties').click();
  await device.goOffline();
  await button(page, 'Issue bills').click();
  await expect(shownText(page, /^Can't reach the server/)).toBeVisible();
  await device.goOnline();
  await button(page, 'Issue bills').click();
  await expect(shownText(page, '2 bills issued')).toBeVisible();

  await amend(book, dealId, { quantityMilli: 400_000 });
  await book.sync();
  await button(page, /^Malwa Agro .*Deals changed/).click();
  await expect(shownText(page, 'Changed since: now ₹2,000')).toBeVisible();
  await button(page, 'Cancel bill').click();
  await confirmWith(page, 'Cancel bill');
  await expect(card(page, 'Total')).toContainText('Cancelled');
  await page.goto('/bills');
  await button(page, /^Malwa Agro/).click();
  await button(page, 'Issue bill for ₹2,000').click();
  await expect(shownText(page, /^Bill \d\d-\d\d\/0003$/)).toBeVisible();
});

test('bill: rates that were set later are applied for all parties at once', async ({
  page,
  backend,
}) => {
  await brokerWith(page, backend, {}, {});
  await expect(shownText(page, '1 deal was saved without a brokerage rate')).toBeVisible();
  await button(page, 'Apply present rates').click();
  await confirmWith(page, 'Apply present rates');
  await expect(button(page, 'Bill all 2 parties')).toBeVisible();
  await expect(shownText(page, '₹4,000')).toBeVisible();
});

test("bill: a date before the year's last bill cannot be chosen", async ({ page, backend }) => {
  const { book, parties } = await brokerWith(page, backend, {}, { brokerage: USUAL_BROKERAGE });
  const year = financialYear(book.today()).from.slice(0, 4);
  const period = financialYear(book.today());
  await issueTo(book, parties.buyerId, { period, billDate: `${year}-03-31` });
  await button(page, /^Malwa Agro/).click();
  await field(page, 'Bill date').fill(`30/3/${year}`);
  await expect(shownText(page, /^That year's last bill is dated 31 Mar/)).toBeVisible();
  await expect(button(page, /^Issue bill for/)).toBeDisabled();
});

test("bill: staff share a party's statement of deals, but see no bills", async ({
  page,
  backend,
}) => {
  const { staff, parties } = await listedBook(backend);
  await addDeal(staff, { ...parties, dealDate: staff.today(), brokerage: USUAL_BROKERAGE });
  await staff.sync();
  await signIn(page, backend, staff.email);
  await tab(page, 'Reports').click();
  await expect(button(page, /^To deliver/)).toBeVisible();
  await expect(button(page, /^To bill/)).toBeHidden();
  await page.goto('/bills');
  await expect(shownText(page, 'Not allowed')).toBeVisible();

  await page.goto(`/contacts/${parties.buyerId}`);
  const statement = await sharedPdf(page);
  expect(statement).toMatch(/Statement of Deals.*Bought from Malwa Agro.*₹14,62,500.00/);
  expect(statement).not.toContain('Brokerage');
});
