import type { Page } from '@playwright/test';
import {
  addContact,
  button,
  field,
  fillContact,
  GANESH,
  MALWA,
  picker,
  recordDeal,
  newDeal,
} from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn, tab } from './support/sign-in';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function openParty(page: Page, name: RegExp) {
  await page.goto('/contacts');
  await button(page, name).first().click();
}

async function fromMenu(page: Page, action: RegExp) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, backend, newEmail());
  await onboard(page);
});

test('contacts: the list is grouped by category and can be searched', async ({ page }) => {
  await tab(page, 'Contacts').click();
  await expect(heading(page, 'No contacts yet')).toBeVisible();
  await addContact(page, MALWA, ['Buyer', 'Seller']);
  await addContact(page, { name: 'रमेश दलाल' }, ['Broker']);
  await expect(button(page, /^Malwa Agro/)).toHaveCount(2);
  for (const group of ['Buyers', 'Sellers', 'Brokers'])
    await expect(heading(page, group)).toBeVisible();

  await page.getByRole('searchbox').fill('ramesh');
  await expect(button(page, /^Malwa Agro/)).toHaveCount(0);
  await expect(button(page, 'रमेश दलाल')).toBeVisible();
  await page.getByRole('searchbox').fill('Kaveri');
  await expect(heading(page, 'Nothing matches')).toBeVisible();
  await button(page, 'New contact').click();
  await expect(field(page, 'Name')).toHaveValue('Kaveri');
});

test('contacts: the form checks the number and GSTIN, and points out a number in use', async ({
  page,
}) => {
  await addContact(page, GANESH);
  await button(page, 'New contact').click();
  await fillContact(page, { name: 'Ganesh Besan', phone: '98765' });
  await button(page, 'Add address and GSTIN').click();
  await field(page, 'GSTIN').fill('27AAPFU0939F1ZO');
  await button(page, 'Save contact').click();
  await expect(page.getByRole('alert')).toHaveText([/category/, /10-digit/, /GSTIN/]);

  await page.getByRole('checkbox', { name: 'Buyer' }).click();
  await field(page, 'Phone').fill('0091 98765-43210');
  await expect(page.getByText('Shree Ganesh Dal Mill already has this number.')).toBeVisible();
  await field(page, 'GSTIN').fill('27 aapfu 0939 f1zv');
  await button(page, 'Save contact').click();

  await button(page, /^Ganesh Besan/).click();
  await expect(page.getByText('27AAPFU0939F1ZV')).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Firm').fill('Ganesh Udyog');
  await button(page, 'Save contact').click();
  await expect(heading(page, 'Ganesh Udyog')).toBeVisible();
});

test('contacts: several come from the phonebook at once, and a known one is reused', async ({
  page,
}) => {
  await addContact(page, GANESH);
  await button(page, 'Import from phonebook').click();
  for (const [search, row] of [
    ['deepak', /No number/],
    ['mahesh', /70000 11210/],
    ['98765 43210', /Ramesh Gupta.*In contacts/],
  ] as const) {
    await page.getByRole('searchbox').fill(search);
    await page.getByRole('checkbox', { name: row }).click();
  }
  await page.getByRole('checkbox', { name: 'Buyer' }).click();
  await button(page, 'Add 3 contacts').click();

  await expect(heading(page, 'Buyers').locator('..')).toHaveText('Buyers3');
  await expect(button(page, /^Jain Brothers.*70000 11210/)).toBeVisible();
  await expect(button(page, /^Goyal Traders/)).toBeVisible();
  await expect(button(page, /^Shree Ganesh/)).toBeVisible();
});

test('contacts: limited access to the phonebook can be widened', async ({ page, device }) => {
  await device.devPanel.set('limitedAccess');
  await page.goto('/contacts/phonebook');
  await expect(page.getByRole('checkbox', { name: /Anil Rathi/ })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Farhan/ })).toBeHidden();
  await button(page, 'Choose more').click();
  await expect(page.getByRole('checkbox', { name: /Farhan.*\+971/ })).toBeVisible();
});

test('contacts: one on no deal is deleted, and one on a deal can only be archived', async ({
  page,
}) => {
  await addContact(page, { name: 'Passing Trader' });
  await button(page, 'Passing Trader').click();
  await fromMenu(page, /^Delete/);
  await expect(heading(page, 'Delete Passing Trader?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(heading(page, 'No contacts yet')).toBeVisible();

  await tab(page, 'Deals').click();
  await recordDeal(page);
  await openParty(page, /^Malwa Agro/);
  await fromMenu(page, /^Delete/);
  await expect(heading(page, "Malwa Agro can't be deleted")).toBeVisible();
  await button(page, 'Archive').click();
  await expect(button(page, 'Unarchive')).toBeVisible();

  await page.goto('/deals/new');
  await picker(page, 'Seller').click();
  await expect(button(page, /^Shree Ganesh/)).toBeVisible();
  await expect(button(page, /^Malwa Agro/)).toBeHidden();

  await openParty(page, /^Malwa Agro/);
  await button(page, 'Unarchive').click();
  await button(page, 'Back').click();
  await expect(heading(page, 'Sellers')).toBeVisible();
  await expect(heading(page, 'Archived')).toBeHidden();
});

test("contacts: a party's page has its deals and totals, opens WhatsApp and starts a deal", async ({
  page,
  device,
}) => {
  await recordDeal(page);
  await button(page, 'Back').click();
  await recordDeal(page, { item: 'Wheat', quantity: '2', unit: 'trucks', weight: '' });
  await openParty(page, /^Shree Ganesh/);

  await expect(page.getByText('Bought · 2 deals').locator('..')).toHaveText(
    /₹14,62,500.*500 bags · 2 trucks.*1 deal has no total/,
  );
  await expect(page.getByRole('button', { name: /Malwa Agro/ })).toHaveCount(2);
  await button(page, 'WhatsApp').click();
  await expect.poll(device.devPanel.lastMessage).toMatchObject({ phone: '+919876543210' });

  await newDeal(page).click();
  await expect(button(page, 'Buyer: Shree Ganesh Dal Mill')).toBeVisible();
});
