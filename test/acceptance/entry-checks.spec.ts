import {
  button,
  chooseParty,
  fillContact,
  fillDeal,
  GANESH,
  MALWA,
  picker,
  recordDeal,
  saveDeal,
} from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn, tab } from './support/sign-in';

test.beforeEach(({ page, backend }) => signIn(page, backend, newEmail()));

test('check 1: a broker picks a buyer and a seller, and Save waits for both', async ({ page }) => {
  await onboard(page);
  await page.goto('/deals/new');
  await expect(picker(page, 'Seller')).toBeVisible();
  await expect(picker(page, 'Buyer')).toBeVisible();
  await expect(picker(page, 'Broker')).toBeHidden();

  await fillDeal(page, { item: 'Chana', quantity: '500', weight: '50', rate: '5850' });
  await expect(page.getByText('₹14,62,500')).toBeVisible();
  await expect(page.getByText('Choose a seller to save')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await chooseParty(page, 'Seller', MALWA);
  await expect(page.getByText('Choose a buyer to save')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await chooseParty(page, 'Buyer', GANESH);
  await saveDeal(page);
});

test('check 3: a phonebook entry becomes a contact and fills the picker', async ({ page }) => {
  await onboard(page);
  await page.goto('/deals/new');
  await picker(page, 'Buyer').click();
  await button(page, 'From phonebook').click();
  await button(page, /^Ashok Transport/).click();
  await expect(button(page, 'Buyer: Ashok Transport')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await tab(page, 'Contacts').click();
  await expect(page.getByRole('heading', { name: 'Buyers' })).toBeVisible();
  await expect(button(page, /^Ashok Transport/)).toContainText('+91 98930 11202');
});

test('check 4: with the phonebook denied, the app explains and manual entry works', async ({
  page,
  device,
}) => {
  await onboard(page);
  await device.devPanel.set('permissionDenied');
  await page.goto('/deals/new');
  await picker(page, 'Seller').click();
  await button(page, 'From phonebook').click();
  await expect(page.getByText(/needs it to copy the name and number/)).toBeVisible();
  await button(page, 'Open settings').click();

  await button(page, 'New contact').click();
  await fillContact(page, MALWA);
  await button(page, 'Save contact').click();
  await expect(button(page, 'Seller: Malwa Agro')).toBeVisible();
  expect(await device.devPanel.settingsOpened()).toBe(true);
});

test('check 2: a seller saves a deal with no broker, and is its seller', async ({ page }) => {
  await onboard(page, { role: 'seller', business: 'Narmada Dal Mill' });
  await recordDeal(page, { seller: null });
  await expect(page.getByText('Seller', { exact: true }).locator('..')).toContainText(
    'Narmada Dal Mill',
  );
  await expect(page.getByRole('heading', { name: 'Deal #1' })).toBeVisible();
});
