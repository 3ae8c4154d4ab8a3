import { expect, type Page } from '@playwright/test';
import { button } from './entry';
import { tab } from './sign-in';

/** From any tab, through the rows of Settings that begin with these words. */
export async function openSetting(page: Page, ...rows: string[]) {
  await tab(page, 'Settings').click();
  for (const row of rows) await button(page, new RegExp(`^${row}`)).click();
}

export const goBack = (page: Page) => button(page, 'Back').click();

/** From any tab. Ends on Staff Management, and returns the code. */
export async function generateInvite(page: Page) {
  await openSetting(page, 'Staff Management');
  await button(page, 'Generate invite code').click();
  const card = page.getByRole('group', { name: 'Invite code' });
  await expect(card).toContainText('Valid for 48 hours');
  return card.getByText(/^[A-Z0-9]{6}$/).innerText();
}

export const staffRow = (page: Page, name: string) => page.getByRole('group', { name });
