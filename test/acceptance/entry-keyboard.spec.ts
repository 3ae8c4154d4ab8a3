import {
  addContact,
  button,
  chooseParty,
  field,
  MALWA,
  newDeal,
  picker,
  recordDeal,
  shown,
} from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn, tab } from './support/sign-in';
import { blockStatements, failStatements } from './support/storage';

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, backend, newEmail());
  await onboard(page);
});

test('desk: a whole deal is entered and saved by keyboard alone', async ({ page }) => {
  await addContact(page, { name: 'Mahavir Traders' }, ['Seller']);
  await tab(page, 'Deals').click();
  await recordDeal(page, { delivery: 'Ex-godown' });
  await button(page, 'Back').click();
  await page.setViewportSize({ width: 1280, height: 800 });
  const { keyboard } = page;

  async function enter(label: string, text: string, ...keys: string[]) {
    await expect(field(page, label)).toBeFocused();
    await keyboard.type(text);
    for (const key of keys) await keyboard.press(key);
  }

  await button(page, 'New deal').press('Enter');
  await expect(picker(page, 'Seller')).toBeFocused();
  await keyboard.type('ma');
  await expect(page.getByRole('dialog').getByRole('searchbox')).toHaveValue('ma');
  await expect(button(page, /^Mahavir/)).toBeVisible();
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');

  await expect(picker(page, 'Buyer')).toBeFocused();
  await keyboard.type('Kaveri Mills');
  await keyboard.press('Enter');
  await enter('Name', '', 'Enter');
  await enter('Phone', '9443011212', 'Tab');
  await enter('Firm', '', 'Tab');
  await enter('City', 'Salem', 'Enter');

  await enter('Item', 'ch', 'ArrowDown', 'Tab');
  await enter('Quality', 'Desi', 'Tab');
  await enter('Quantity', '200\n\n5900', 'Enter');
  await enter('Delivery terms', '', 'ArrowDown', 'Enter');
  await enter('Payment terms', '7 days', 'Enter');

  await expect(page.getByRole('heading', { name: 'Deal #2' })).toBeVisible();
  for (const text of ['₹5,90,000', 'Mahavir Traders', 'Kaveri Mills', 'Ex-godown', '7 days']) {
    await expect(shown(page, text).first()).toBeVisible();
  }
});

test('desk: Escape returns to the picker, and Ctrl+Enter saves from any field', async ({
  page,
}) => {
  await recordDeal(page);
  await page.setViewportSize({ width: 1280, height: 800 });
  await button(page, 'Repeat').press('Enter');
  await expect(field(page, 'Rate')).toBeFocused();
  await picker(page, 'Buyer').press('Enter');
  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(picker(page, 'Buyer')).toBeFocused();

  await page.keyboard.press('Control+Shift+Enter');
  await expect(field(page, 'Item')).toBeFocused();
  await page.keyboard.type('Wheat\n\n600\n100\n2960');
  await page.keyboard.press('Control+Enter');
  await expect(page.getByRole('heading', { name: 'Deal #3' })).toBeVisible();
  await expect(shown(page, '₹17,76,000')).toBeVisible();
});

test.describe('a new party that is entered by keyboard', () => {
  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await newDeal(page).click();
    await chooseParty(page, 'Seller', MALWA);
    await expect(picker(page, 'Buyer')).toBeFocused();
    await page.keyboard.type('Kaveri Mills\n');
    await expect(field(page, 'Name')).toBeFocused();
  });

  test('desk: keys typed while the party is being saved reach the next fields', async ({
    page,
  }) => {
    const unblock = await blockStatements(page, /insert into \W*contacts\b/);
    await page.keyboard.type('\n9443011212\n\nSalem\nChana\nDesi');
    await unblock();

    await expect(button(page, 'Buyer: Kaveri Mills')).toBeVisible();
    await expect(field(page, 'Item')).toHaveValue('Chana');
    await expect(field(page, 'Quality')).toHaveValue('Desi');
    await expect(field(page, 'Quality')).toBeFocused();
  });

  test('desk: a party that fails to save is shown again with its values', async ({ page }) => {
    const restoreStorage = await failStatements(page, /insert into \W*contacts\b/);
    await page.keyboard.type('\n9443011212\n\nSalem\n');
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    await expect(field(page, 'City')).toHaveValue('Salem');

    await restoreStorage();
    await button(page, 'Save contact').click();
    await expect(button(page, 'Buyer: Kaveri Mills')).toBeVisible();
    await expect(field(page, 'Item')).toBeFocused();
  });
});
