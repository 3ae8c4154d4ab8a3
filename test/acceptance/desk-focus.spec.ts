import type { Locator, Page } from '@playwright/test';
import { dealRow } from './support/deal-list';
import { button, field, picker } from './support/entry';
import { expect, test } from './support/fixtures';
import { listedBook } from './support/listed-book';
import { signIn, tab } from './support/sign-in';

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await expect(button(page, /^To deliver/)).toBeVisible();
});

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function expectNextTabStop(page: Page, control: Locator) {
  await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
}

test('desk: an opened screen takes the focus', async ({ page }) => {
  await dealRow(page, 4).press('Enter');
  await expect(getHeading(page, 'Deal #4')).toBeFocused();
  await expectNextTabStop(page, button(page, 'Repeat'));

  await tab(page, 'Settings').press('Enter');
  await expect(getHeading(page, 'Settings')).toBeFocused();
});

test('desk: going back returns the focus to the control that opened the screen', async ({
  page,
}) => {
  await dealRow(page, 2).press('Enter');
  await button(page, 'Add delivery').press('Enter');
  await expect(field(page, 'Quantity')).toBeFocused();

  await button(page, 'Back').press('Enter');
  await expect(button(page, 'Add delivery')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(dealRow(page, 2)).toBeFocused();
});

test("desk: Tab reaches a list's floating button before its rows", async ({ page }) => {
  await button(page, /^To deliver/).focus();
  await expectNextTabStop(page, button(page, 'New deal'));
  await expectNextTabStop(page, dealRow(page, 4));
});

test("desk: a row's focus ring is drawn inside it, where the list cannot clip it", async ({
  page,
}) => {
  await dealRow(page, 4).focus();
  await expectNextTabStop(page, dealRow(page, 3));
  await expect(dealRow(page, 3)).toHaveCSS('outline-width', '2px');
  await expect(dealRow(page, 3)).toHaveCSS('outline-offset', '-2px');
});

test('desk: Alt+N starts a new deal from an open deal', async ({ page }) => {
  await dealRow(page, 4).press('Enter');
  await expect(getHeading(page, 'Deal #4')).toBeFocused();
  await page.keyboard.press('Alt+KeyN');
  await expect(picker(page, 'Seller')).toBeFocused();
});
