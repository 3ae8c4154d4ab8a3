import {
  addContact,
  beginAnother,
  button,
  COTTON,
  field,
  fillDeal,
  GANESH,
  MALWA,
  newDeal,
  picker,
  recordDeal,
  saveDeal,
  shown,
} from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn, tab } from './support/sign-in';

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, backend, newEmail());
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
  await beginAnother(page);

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
  await beginAnother(page);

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
