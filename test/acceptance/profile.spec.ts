import { shownText } from './support/deal-list';
import { button, field, GANESH, recordDeal } from './support/entry';
import { expect, test } from './support/fixtures';
import { ownersBook } from './support/listed-book';
import { openSetting } from './support/settings';
import { sendTo } from './support/sharing';
import { signIn, tab } from './support/sign-in';

test('the profile signs a message, in the language chosen for messages', async ({
  backend,
  device,
  page,
}) => {
  await signIn(page, backend, (await ownersBook(backend)).email);
  await openSetting(page, 'Business Profile');
  await field(page, 'Firm name').fill('Sharma & Sons');
  await field(page, 'Address line').fill('12 Sanyogitaganj, Indore');
  await field(page, 'Phone').fill('098930 11111');
  await field(page, 'Tax ID').fill('27aapfu0939f1zv');
  await field(page, 'Signature line').fill('धन्यवाद');
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Business Profile/)).toContainText('Sharma & Sons');

  await tab(page, 'Deals').click();
  await recordDeal(page);
  const { text } = await sendTo(device, GANESH);
  expect(text).toContain(
    'Sharma & Sons\n12 Sanyogitaganj, Indore\n+91 98930 11111\n27AAPFU0939F1ZV\nधन्यवाद',
  );
  expect(text).toContain('क्विंटल');
});

test('being registered for GST takes a sound GSTIN', async ({ backend, page }) => {
  await signIn(page, backend, (await ownersBook(backend)).email);
  await openSetting(page, 'Business Profile', 'Add GST and bank details');
  await page.getByRole('switch', { name: 'GST registered' }).click();
  await field(page, 'UPI ID').fill('sharma@okaxis');
  await button(page, 'Save').click();
  await expect(shownText(page, /^Enter your GSTIN/)).toBeVisible();
  await field(page, 'Tax ID').fill('27AAPFU0939F1ZO');
  await expect(shownText(page, /^This GSTIN is mistyped/)).toBeVisible();
  await field(page, 'Tax ID').fill('27AAPFU0939F1ZV');
  await button(page, 'Save').click();

  await openSetting(page, 'Business Profile');
  await expect(page.getByRole('switch', { name: 'GST registered' })).toBeChecked();
  await expect(field(page, 'UPI ID')).toHaveValue('sharma@okaxis');
});

test('a mill is not asked for the details of brokerage bills', async ({ backend, page }) => {
  await signIn(page, backend, (await ownersBook(backend, 'seller')).email);
  await openSetting(page, 'Business Profile');
  await expect(field(page, 'Firm name')).toHaveValue('Sharma and Sons');
  await expect(button(page, /^Add GST/)).toBeHidden();
});
