import { expect, type Page } from '@playwright/test';
import type { Backend } from './backend';

const ROLE_NAMES = { broker: /^Broker/, seller: /^Seller-Manufacturer/, buyer: /^Buyer/ };

export function tab(page: Page, name: 'Deals' | 'Contacts' | 'Reports' | 'Settings') {
  return page.getByRole('tab', { name, exact: true });
}

export async function askForCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** From Sign-in to Onboarding for a new account, or to Deals for one that has a workspace. */
export async function signIn(page: Page, backend: Backend, email: string) {
  await askForCode(page, email);
  await page.getByLabel('6-digit code').fill(await backend.emailedCode(email));
  await expect(tab(page, 'Deals').or(page.getByText('Set up your book'))).toBeVisible();
}

/** From Onboarding to Deals, as the owner of a new workspace. */
export async function onboard(
  page: Page,
  {
    role = 'broker' as keyof typeof ROLE_NAMES,
    business = 'Sharma Brokers',
    name = 'Ramesh Sharma',
    phone = '98260 12345',
  } = {},
) {
  await page.getByRole('radio', { name: ROLE_NAMES[role] }).click();
  await page.getByLabel('Business name').fill(business);
  await enterPerson(page, name, phone);
  await page.getByRole('button', { name: 'Create workspace' }).click();
  await expect(tab(page, 'Deals')).toBeVisible();
}

/** From Onboarding, whether or not the code is good. */
export async function tryInvite(
  page: Page,
  code: string,
  { name = 'Sunil Verma', phone = '98930 54321' } = {},
) {
  await page.getByRole('button', { name: 'Join a workspace' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await enterPerson(page, name, phone);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

/** From Onboarding to Deals, as staff. */
export async function join(page: Page, code: string, person?: { name?: string; phone?: string }) {
  await tryInvite(page, code, person);
  await expect(tab(page, 'Deals')).toBeVisible();
}

async function enterPerson(page: Page, name: string, phone: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
}

/** Makes the server refuse every token of the account. */
export async function revokeTokens({ server: { db } }: Backend, email: string) {
  const userIds = db.selectFrom('users').select('id').where('email', '=', email);
  await db.deleteFrom('signIns').where('userId', 'in', userIds).execute();
}
