import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { setUsualBrokerage } from './support/deliveries';
import { button, field, picker, shown } from './support/entry';
import { chooseFile, download } from './support/files';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn, tab } from './support/sign-in';

const REGISTER = readFileSync('test/fixtures/sauda-register.csv');
const PARTIES = readFileSync('test/fixtures/party-list.csv');

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function choose(page: Page, label: string, name: string) {
  await picker(page, label).click();
  await radio(page, name).click();
}

async function importRegister(page: Page) {
  await chooseFile(page, 'sauda.csv', REGISTER);
  await choose(page, 'Rates are', 'per quintal');
  await radio(page, 'Confirmed').click();
  await radio(page, 'Not billed yet').click();
  await button(page, 'Import 4 deals').click();
  await expect(shown(page, '4 deals imported')).toBeVisible();
}

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, backend, newEmail());
  await onboard(page);
});

test('import: the preview shows what will happen, and going back writes nothing', async ({
  page,
}) => {
  await button(page, 'Import from a file').click();
  await chooseFile(page, 'sauda.csv', REGISTER);
  await expect(shown(page, 'Not imported: Lorry No')).toBeVisible();
  await expect(button(page, 'Import 4 deals')).toBeDisabled();

  await choose(page, 'Rates are', 'per quintal');
  await radio(page, 'Delivered').click();
  await radio(page, 'Already billed').click();
  await expect(shown(page, '₹5,28,000')).toBeVisible();
  await button(page, "Can't read 1").click();
  await expect(shown(page, 'Line 7').locator('..')).toContainText(
    'Date “30/02/2025”: This is not a date',
  );
  await button(page, 'Total differs 1').click();
  await expect(shown(page, 'The file says ₹26,875')).toBeVisible();
  await button(page, 'New parties 4').click();
  await expect(shown(page, 'Bansal Dal Mill, Katni')).toBeVisible();
  await expect(button(page, 'Import 4 deals')).toBeEnabled();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'No deals yet')).toBeVisible();
});

test('import: a register comes in offline, once only, with its old numbers and nothing to send', async ({
  page,
  device,
}) => {
  await button(page, 'Import from a file').click();
  await device.goOffline();
  await importRegister(page);
  await button(page, 'Import another file').click();
  await chooseFile(page, 'sauda.csv', REGISTER);
  await expect(button(page, 'Already there 4')).toBeVisible();
  await expect(button(page, 'Import 0 deals')).toBeDisabled();

  await device.goOnline();
  await page.goto('/');
  await expect(shown(page, '#4 · 12.5 tonnes')).toBeVisible();
  await expect(button(page, /^To send/)).toBeHidden();
  await shown(page, '#1 · 400 bags').click();
  await expect(shown(page, 'A-101')).toBeVisible();
});

test('import: deals billed up to a date stay out of To bill until the owner says otherwise', async ({
  page,
}) => {
  await setUsualBrokerage(page);
  await page.goto('/import');
  await chooseFile(
    page,
    'sauda.csv',
    [
      'Date,Seller,Buyer,Item,Bags,Rate/Bag,Status',
      '3/5/25,Kisan Agro,Om Mill,Wheat,10,1300,Delivered',
      '4/5/25,Kisan Agro,Jai Mill,Wheat,20,1300,Delivered',
    ].join('\n'),
  );
  await radio(page, 'Billed up to a date').click();
  await expect(button(page, 'Import 2 deals')).toBeDisabled();
  await field(page, 'Billed for deals up to').fill('3/5/25');
  await button(page, 'Import 2 deals').click();
  await expect(shown(page, '2 deals imported')).toBeVisible();

  const toBillUrl = '/bills?from=2025-04-01&to=2026-03-31';
  await page.goto(toBillUrl);
  await expect(button(page, /^Jai Mill/)).toBeVisible();
  await expect(button(page, /^Om Mill/)).toBeHidden();

  await page.goto('/');
  await shown(page, '#1 · 10 bags').click();
  const billedSwitch = page.getByRole('switch', { name: 'Already billed before it was imported' });
  await billedSwitch.click();
  await expect(billedSwitch).not.toBeChecked();
  await page.goto(toBillUrl);
  await expect(button(page, /^Om Mill/)).toBeVisible();
});

test('import: a Hindi party list is asked for the category that it leaves out', async ({
  page,
}) => {
  await tab(page, 'Contacts').click();
  await button(page, 'Import from a file').click();
  await chooseFile(page, 'parties.csv', PARTIES);
  await expect(button(page, 'Import 2 contacts')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Buyer' }).click();
  await button(page, "Can't read 1").click();
  await expect(shown(page, 'Phone “9.19425E+11”: Excel has rounded this number')).toBeVisible();
  await button(page, 'Import 2 contacts').click();
  await button(page, 'See contacts').click();
  await expect(shown(page, 'Hari Patidar · Dhar · +91 98260 11223')).toBeVisible();
  await expect(shown(page, 'Bhopal · +91 94250 33445')).toBeVisible();
});

test('import: a refused file says why, and unknown columns are assigned by hand', async ({
  page,
}) => {
  await button(page, 'Import from a file').click();
  await chooseFile(page, 'old.xls', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1));
  await expect(shown(page, /old Excel file \(\.xls\).*Save As/)).toBeVisible();

  await chooseFile(
    page,
    'own.csv',
    'Date,Seller,Taker,Item,Bags,Rate/Bag,Status\n3/5/25,Kisan Agro,Om Mill,Wheat,10,1300,Open',
  );
  await expect(shown(page, 'Choose the column for: Buyer')).toBeVisible();
  await choose(page, 'Taker', 'Buyer');
  await button(page, 'Done').click();
  await expect(shown(page, 'Kisan Agro → Om Mill')).toBeVisible();
  await radio(page, 'Not billed yet').click();
  await expect(button(page, 'Import 1 deal')).toBeEnabled();
});

test('import: our own workbook fills another workspace and only billing is asked about', async ({
  page,
  backend,
  openDevice,
}) => {
  await button(page, 'Import from a file').click();
  await importRegister(page);
  await button(page, 'See deals').click();
  await button(page, 'Export').click();
  const { name, bytes } = await download(page, 'Export Excel');

  const { page: other } = await openDevice();
  await signIn(other, backend, newEmail());
  await onboard(other);
  await button(other, 'Import from a file').click();
  await chooseFile(other, name, bytes);
  await radio(other, 'Already billed').click();
  await button(other, 'Import 4 deals').click();
  await button(other, 'See deals').click();
  await expect(shown(other, '#4 · 12.5 tonnes')).toBeVisible();
});
