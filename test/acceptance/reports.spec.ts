import type { Page } from '@playwright/test';
import { addDeal } from '../support/entries';
import { USUAL_BROKERAGE } from '../support/trucks';
import {
  card,
  FIRST_TRUCK,
  markDelivered,
  recordDelivery,
  SECOND_TRUCK,
  signUpWithBrokerage,
} from './support/deliveries';
import { button, picker, recordDeal, type DealFields } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { listedBook } from './support/listed-book';
import { onboard, signIn, tab } from './support/sign-in';

async function recordDeals(page: Page, deals: DealFields[]) {
  for (const deal of deals) {
    await recordDeal(page, deal);
    await button(page, 'Back').click();
  }
}

async function chooseDates(page: Page, from: string, to: string) {
  await picker(page, 'Period').click();
  await page.getByLabel('From', { exact: true }).fill(from);
  await page.getByLabel('To', { exact: true }).fill(to);
  await button(page, 'Use these dates').click();
}

test("report: a broker's figures follow deliveries and open the deals behind them", async ({
  page,
  backend,
}) => {
  await signUpWithBrokerage(page, backend);
  await tab(page, 'Reports').click();
  await expect(page.getByText('No deals in this period')).toBeVisible();
  await tab(page, 'Deals').click();
  await recordDeals(page, [{ item: 'Wheat', quantity: '100', weight: null }]);
  await recordDeal(page);
  await recordDelivery(page, FIRST_TRUCK);
  await recordDelivery(page, SECOND_TRUCK);
  await markDelivered(page);
  await button(page, 'Back').click();

  await tab(page, 'Reports').click();
  await expect(button(page, /^Brokerage earned/)).toContainText('2 deals₹4,131.50');
  await expect(button(page, '1 deal lacks a brokerage amount')).toBeVisible();
  await page.getByRole('radio', { name: 'Buyers' }).click();
  await button(page, 'Shree Ganesh Dal Mill 2 deals ₹1,740').click();
  await expect(card(page, 'Totals')).toHaveText('2 dealsTurnover₹13,99,027.50Brokerage₹1,740');
  await expect(button(page, /Brokerage ₹/)).toHaveText([
    /for 480 bags.*₹1,440$/,
    /No value.*₹300$/,
  ]);
  await button(page, 'Back').click();

  await page.getByRole('radio', { name: 'Turnover' }).click();
  await expect(card(page, 'Top items')).toContainText('Chana1 deal · 480 bags₹13,99,027.50');
  await button(page, '1 deal has no value to add').click();
  await expect(button(page, /Malwa Agro/)).toHaveText([/^Wheat/]);
});

test("report: a buyer's purchases and rates, for any dates, a year or a month", async ({
  page,
  backend,
}) => {
  await signIn(page, backend, newEmail());
  await onboard(page, { role: 'buyer' });
  await recordDeals(page, [
    { buyer: null, date: '2025-03-31' },
    { buyer: null, date: '2025-04-01' },
    { buyer: null, date: '2025-04-01' },
    {
      buyer: null,
      date: '2025-05-10',
      quantity: '10',
      unit: 'tonnes',
      rate: '60000',
      rateUnit: 'per tonne',
    },
  ]);
  await tab(page, 'Reports').click();
  await chooseDates(page, '2025-04-01', '2025-12-31');
  await expect(button(page, /^Purchases/)).toContainText('3 deals₹35,25,000');
  await expect(card(page, 'Top items')).toContainText('1,000 bags · 10 tonnes');
  await expect(card(page, 'Rate of Chana by day')).toContainText('₹6,000 per quintal');
  await card(page, 'Rate of Chana by day').getByRole('button', { name: 'Earlier' }).press('Enter');
  await expect(button(page, '₹5,850 per quintal, 1 Apr 2025 · average of 2 deals')).toBeVisible();

  await picker(page, 'Period').click();
  await button(page, 'Year 2025–26').click();
  await page.getByRole('img', { name: 'Purchases by month' }).click({ position: { x: 10, y: 60 } });
  await button(page, '₹29,25,000, Apr 2025 · 2 deals').click();
  await expect(card(page, 'Totals')).toHaveText('2 dealsPurchases₹29,25,000');
  await button(page, 'Back').click();

  await picker(page, 'Period').click();
  await button(page, 'Earlier year').click();
  await button(page, 'Mar 2025').click();
  await expect(card(page, 'Purchases by day')).toContainText('₹14,62,50031 Mar 2025 · 1 deal');
});

test('report: staff see turnover and no brokerage total', async ({ page, backend }) => {
  const { staff, parties } = await listedBook(backend);
  await addDeal(staff, { ...parties, dealDate: '2025-04-03', brokerage: USUAL_BROKERAGE });
  await staff.sync();
  await signIn(page, backend, staff.email);
  await tab(page, 'Reports').click();
  await chooseDates(page, '2025-04-03', '2025-04-30');
  await expect(button(page, /^Turnover/)).toContainText('₹14,62,500');
  await expect(page.getByText(/brokerage/i)).toHaveCount(0);
  await button(page, /^Turnover/).click();
  await expect(card(page, 'Totals')).toHaveText('1 dealTurnover₹14,62,500');
});
