import type { Page } from '@playwright/test';
import {
  addContact,
  button,
  field,
  fillDeal,
  GANESH,
  MALWA,
  picker,
  recordDeal,
  saveDeal,
  newDeal,
} from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn, tab } from './support/sign-in';

const COTTON = {
  item: 'Cotton',
  quality: '29 mm',
  quantity: '100',
  unit: 'bales',
  weight: '170',
  rate: '54,500',
  rateUnit: 'per candy (355.62 kg)',
};

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const dealRows = (page: Page) => page.getByRole('button', { name: /Malwa Agro/ });

async function beginNextDeal(page: Page) {
  await button(page, 'Back').click();
  await newDeal(page).click();
}

let email: string;

test.beforeEach(async ({ page, backend }) => {
  email = newEmail();
  await signIn(page, backend, email);
  await onboard(page);
});

test('entry: a picker puts recent parties first, and finds by name, firm, city or number', async ({
  page,
}) => {
  await addContact(
    page,
    { name: 'Anil', firm: 'Agro Links', city: 'Ujjain', phone: '94250 77881' },
    ['Seller'],
  );
  await tab(page, 'Deals').click();
  await recordDeal(page);
  await beginNextDeal(page);

  await picker(page, 'Seller').click();
  const rows = page.getByRole('dialog').getByRole('button', { name: /\+91/ });
  await expect(rows).toHaveText([/^Malwa Agro/, /^Agro Links/, /^Shree Ganesh/]);
  for (const [search, found] of [
    ['anil', /^Agro Links/],
    ['dewas', /^Malwa/],
    ['links', /^Agro Links/],
    ['098765 43', /^Shree/],
  ] as const) {
    await page.getByRole('dialog').getByRole('searchbox').fill(search);
    await expect(rows).toHaveText([found]);
  }
  await rows.click();

  await picker(page, 'Buyer').click();
  await expect(button(page, /^Shree Ganesh.*Already on this deal/)).toBeDisabled();
});

test('entry: choosing an item fills its units and weight, and only shows its last rate', async ({
  page,
}) => {
  await recordDeal(page, { ...COTTON, delivery: 'Ex-gin', payment: '15 days' });
  await beginNextDeal(page);

  await button(page, 'Cotton').click();
  await expect(button(page, 'Quantity unit: bales')).toBeVisible();
  await expect(field(page, 'Weight per bale')).toHaveValue('170');
  await expect(button(page, 'Rate unit: per candy (355.62 kg)')).toBeVisible();
  await expect(shown(page, 'Last: ₹54,500 per candy (355.62 kg)')).toBeVisible();
  await expect(field(page, 'Rate')).toHaveValue('');

  for (const [label, text] of [
    ['Quality', '29 mm'],
    ['Delivery terms', 'Ex-gin'],
    ['Payment terms', '15 days'],
  ] as const) {
    await button(page, text).click();
    await expect(field(page, label)).toHaveValue(text);
  }
});

test("entry: an item typed in another case is saved in the book's spelling", async ({ page }) => {
  await recordDeal(page);
  await button(page, 'Back').click();
  await recordDeal(page, { item: 'CHANA ', quantity: '100', weight: null });
  await expect(shown(page, '₹2,92,500')).toBeVisible();
  await expect(shown(page, /^Chana$/)).toBeVisible();
});

test('entry: a rate with a missed zero asks before saving', async ({ page }) => {
  await recordDeal(page);
  await button(page, 'Repeat').click();
  await fillDeal(page, { rate: '585' });
  await button(page, 'Save').click();
  await expect(
    shown(page, 'You typed ₹585 per quintal. The last rate for Chana was ₹5,850 per quintal.'),
  ).toBeVisible();
  await button(page, 'Change rate').click();
  await expect(field(page, 'Rate')).toBeFocused();

  await fillDeal(page, { rate: '59', rateUnit: 'per kg' });
  await saveDeal(page);

  await button(page, 'Repeat').click();
  await fillDeal(page, { rate: '120' });
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(page.getByRole('heading', { name: 'Deal #3' })).toBeVisible();
});

test('entry: fields are checked when left, and the total follows the units', async ({ page }) => {
  await newDeal(page).click();
  await fillDeal(page, { seller: MALWA, buyer: GANESH, item: 'Chana', quantity: '2.5' });
  await expect(page.getByRole('alert')).toBeHidden();
  await fillDeal(page, { rate: 'Rs. 5,850/-' });
  await expect(page.getByRole('alert')).toHaveText(/whole number/);
  await expect(shown(page, /^Quantity: .*whole number/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await fillDeal(page, { quantity: '५००' });
  await expect(shown(page, 'Add the weight for a total')).toBeVisible();
  await fillDeal(page, { weight: '50' });
  await expect(shown(page, '₹14,62,500')).toBeVisible();
  await fillDeal(page, { rateUnit: 'per bale' });
  await expect(shown(page, /Estimated total|—/)).toBeHidden();
  await fillDeal(page, { quantity: '25.35', unit: 'tonnes', rate: '48000', rateUnit: 'per tonne' });
  await expect(shown(page, '₹12,16,800')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  await fillDeal(page, { date: '2099-01-01' });
  await expect(shown(page, 'Date: The date can be at most 30 days ahead')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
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
  await expect(dealRows(page)).toHaveCount(2);
});

test('entry: a double tap saves once', async ({ page }) => {
  await newDeal(page).click();
  await fillDeal(page, { seller: MALWA, buyer: GANESH, ...COTTON });
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('heading', { name: 'Deal #1' })).toBeVisible();
  await page.goto('/');
  await expect(dealRows(page)).toHaveCount(1);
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

  await beginNextDeal(page);
  await expect(field(page, 'Item')).toHaveValue('');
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
  const freeSpace = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      if (/insert into \W*deals\b/.test(JSON.stringify(request)))
        throw new Error('database or disk is full');
      postMessage.call(this, request);
    };
    return () => void (Worker.prototype.postMessage = postMessage);
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("Couldn't save");
  await expect(field(page, 'Rate')).toHaveValue('54,500');

  await freeSpace.evaluate((free) => free());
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
  await dealRows(other).click();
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
