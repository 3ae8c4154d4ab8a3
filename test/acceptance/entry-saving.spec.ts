import { dealRow, expectListed } from './support/deal-list';
import {
  beginAnother,
  button,
  COTTON,
  field,
  fillDeal,
  GANESH,
  MALWA,
  newDeal,
  recordDeal,
  saveDeal,
  shown,
} from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn } from './support/sign-in';
import { failStatements } from './support/storage';

let email: string;

test.beforeEach(async ({ page, backend }) => {
  email = newEmail();
  await signIn(page, backend, email);
  await onboard(page);
});

test('entry: Save and add another keeps the parties and terms', async ({ page }) => {
  await newDeal(page).click();
  await fillDeal(page, { seller: MALWA, buyer: GANESH, ...COTTON, payment: '7 days' });
  await button(page, 'Save and add another').click();

  await expect(shown(page, 'Cotton is saved')).toBeVisible();
  await expect(button(page, 'Seller: Malwa Agro')).toBeVisible();
  await expect(field(page, 'Payment terms')).toHaveValue('7 days');
  await expect(field(page, 'Item')).toHaveValue('');
  await expect(field(page, 'Rate')).toHaveValue('');
  await fillDeal(page, { item: 'Wheat', quantity: '600', rate: '2960' });
  await saveDeal(page);
  await button(page, 'Back').click();
  await expectListed(page, [2, 1]);
});

test('entry: a double tap saves once', async ({ page }) => {
  await newDeal(page).click();
  await fillDeal(page, { seller: MALWA, buyer: GANESH, ...COTTON });
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('heading', { name: 'Deal #1' })).toBeVisible();
  await page.goto('/');
  await expect(button(page, /Malwa Agro/)).toHaveCount(1);
});

test('entry: a half-typed deal survives the app being killed, and is gone once saved', async ({
  page,
}) => {
  await newDeal(page).click();
  await fillDeal(page, { ...COTTON, rate: '54,' });
  await fillDeal(page, { seller: MALWA });
  await page.goto('/');

  await button(page, 'Finish it').click();
  await expect(button(page, 'Seller: Malwa Agro')).toBeVisible();
  await expect(field(page, 'Weight per bale')).toHaveValue('170');
  await expect(field(page, 'Rate')).toHaveValue('54,');
  await fillDeal(page, { buyer: GANESH, rate: '54,500' });
  await saveDeal(page);
  await expect(shown(page, '₹26,05,309.04')).toBeVisible();

  await beginAnother(page);
  await expect(field(page, 'Item')).toHaveValue('');
});

test('entry: a half-typed edit survives the app being killed, and is gone once saved', async ({
  page,
}) => {
  await recordDeal(page);
  await button(page, 'Edit').click();
  await fillDeal(page, { rate: '59' });
  // Saving a contact commits after the draft, so the draft is on disk before the reload.
  await fillDeal(page, { buyer: { name: 'Kaveri Mills' } });
  await page.goto('/');

  await button(page, 'Finish it').click();
  await expect(page.getByRole('heading', { name: 'Edit deal' })).toBeVisible();
  await expect(field(page, 'Rate')).toHaveValue('59');
  await fillDeal(page, { rate: '5900' });
  await button(page, 'Save').click();
  await expect(dealRow(page, 1)).toContainText(/₹5,900.*Kaveri Mills/);
  await expect(button(page, 'Finish it')).toBeHidden();
});

test('entry: leaving a changed form asks, and a discarded deal does not come back', async ({
  page,
}) => {
  await newDeal(page).click();
  await fillDeal(page, { item: 'Moong' });
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Item')).toHaveValue('Moong');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await newDeal(page).click();
  await expect(field(page, 'Item')).toHaveValue('');
});

test('entry: a save that the storage refuses is told, and can be tried again', async ({ page }) => {
  await newDeal(page).click();
  await fillDeal(page, { seller: MALWA, buyer: GANESH, ...COTTON });
  const mend = await failStatements(page, /insert into \W*deals\b/);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("Couldn't save");
  await expect(field(page, 'Rate')).toHaveValue('54,500');

  await mend();
  await saveDeal(page);
  await expect(page.getByRole('heading', { name: 'Deal #1' })).toBeVisible();
});

test("entry: an open edit keeps its typing and another device's change to the same deal", async ({
  page,
  backend,
  openDevice,
}) => {
  const id = await recordDeal(page);
  await button(page, 'Edit').click();
  await fillDeal(page, { rate: '5900' });

  const { page: other } = await openDevice();
  await signIn(other, backend, email);
  await dealRow(other, 1).click();
  await button(other, 'Edit').click();
  await fillDeal(other, { payment: 'Against delivery' });
  expect(await saveDeal(other)).toBe(id);

  await expect(button(page, 'Against delivery')).toBeVisible();
  await expect(field(page, 'Rate')).toHaveValue('5900');
  await saveDeal(page);
  for (const device of [page, other]) {
    await expect(shown(device, '₹14,75,000')).toBeVisible();
    await expect(shown(device, 'Against delivery')).toBeVisible();
  }
});
