import { card, fillRate, setUsualBrokerage } from './support/deliveries';
import { button, field, fillContact, fillDeal, recordDeal, saveDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn, tab } from './support/sign-in';

test.beforeEach(({ page, backend }) => signIn(page, backend, newEmail()));

test('brokerage: it is out of sight until set up, and an earlier deal takes a rate only when told', async ({
  page,
}) => {
  await onboard(page);
  const id = await recordDeal(page, { weight: null });
  await expect(card(page, 'Deliveries')).toBeVisible();
  await expect(card(page, 'Brokerage')).toBeHidden();

  await button(page, 'Back').click();
  await setUsualBrokerage(page);
  await page.goto(`/deals/${id}/edit`);
  await fillDeal(page, { quantity: '400' });
  await saveDeal(page);
  await button(page, 'Apply ₹3 per bag').click();
  await expect(card(page, 'Brokerage')).toContainText(/No rate.*₹1,200/);
  await button(page, 'Apply ₹10 per quintal').click();
  await expect(card(page, 'Brokerage')).toContainText('₹10 per quintal · needs a weight—');
});

test("brokerage: one deal's rate can be changed, and a new party brings its own", async ({
  page,
}) => {
  await onboard(page);
  await setUsualBrokerage(page);
  const narmada = { name: 'Narmada Grains' };
  await page.goto('/contacts/new?category=seller');
  await fillContact(page, narmada);
  await button(page, 'Add own brokerage rate').click();
  await fillRate(page, 'Brokerage when selling', '0.5', '% of value');
  await button(page, 'Save contact').click();
  await tab(page, 'Deals').click();

  await recordDeal(page);
  await button(page, 'Repeat').click();
  await button(page, 'Add notes or brokerage').click();
  await fillRate(page, "Buyer's brokerage", '4,5');
  await expect(button(page, 'Save')).toBeDisabled();
  await fillRate(page, "Buyer's brokerage", '4');
  await saveDeal(page);
  await expect(card(page, 'Brokerage')).toContainText(/₹2,500.*₹4 per bag₹2,000/);

  await button(page, 'Edit').click();
  await fillDeal(page, { seller: narmada });
  await expect(page.getByText('If empty, 0.5%')).toBeVisible();
  await saveDeal(page);
  await expect(card(page, 'Brokerage')).toContainText(/0\.5%₹7,312\.50.*₹2,000/);
});

test('brokerage: a seller sees what it owes each broker', async ({ page }) => {
  await onboard(page, { role: 'seller' });
  await page.goto('/settings/brokerage');
  await field(page, 'You pay the broker').fill('10');
  await button(page, 'Save').click();
  await expect(page.getByText('Brokerage rates saved')).toBeVisible();
  await page.goto('/');
  await recordDeal(page, { seller: null, broker: { name: 'Sharma Brokers' } });
  await expect(card(page, 'Brokerage')).toContainText('You pay the broker₹10 per quintal₹2,500');

  await page.goto('/reports');
  await expect(button(page, /^Sales/)).toContainText('₹14,62,500');
  await expect(card(page, 'Brokerage owed')).toContainText('Sharma Brokers1 deal₹2,500');
});

test('brokerage: Reports leads a broker with no rates to set them, and then to bills', async ({
  page,
}) => {
  await onboard(page);
  await tab(page, 'Reports').click();
  await button(page, /^Set your brokerage rates/).click();
  await fillRate(page, 'Seller pays', '10');
  await button(page, 'Save').click();
  await expect(button(page, /^To bill/)).toBeVisible();
  await expect(button(page, /^Set your brokerage rates/)).toBeHidden();
});
