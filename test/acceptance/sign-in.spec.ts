import type { Page } from '@playwright/test';
import { addContact, button, MALWA } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { askForCode, onboard, revokeTokens, signIn, tab, tryInvite } from './support/sign-in';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('a wrong code is refused, and the right one still works as pasted', async ({
  backend,
  device,
  page,
}) => {
  device.allowConsoleError(/400.*verify/);
  const email = newEmail();
  await askForCode(page, ` ${email.toUpperCase()} `);
  const code = await backend.emailedCode(email);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();

  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(heading(page, 'Set up your book')).toBeVisible();
});

test('a mistyped address can be changed, and a code sent again', async ({ backend, page }) => {
  // A running app could not clear its real timers with the fake clock.
  await page.clock.install();
  await page.reload();
  await askForCode(page, 'ramesh');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();

  const email = newEmail();
  await askForCode(page, newEmail('mistyped'));
  await button(page, 'Change e-mail').click();
  await askForCode(page, email);
  await backend.emailedCode(email);
  await expect(page.getByRole('button', { name: 'Send again in' })).toBeDisabled();

  await page.clock.fastForward(30_000);
  await button(page, 'Send again').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await backend.emailedCode(email));
  await expect(heading(page, 'Set up your book')).toBeVisible();
});

test('sign-in that is out of reach says so, and keeps the address', async ({ device, page }) => {
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await device.goOffline();
  await askForCode(page, newEmail());
  await expect(page.getByText("Can't reach sign-in, try again")).toBeVisible();

  await device.goOnline();
  await button(page, 'Send code').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
});

for (const [provider, domain] of [
  ['Google', 'gmail.com'],
  ['Apple', 'icloud.com'],
] as const) {
  test(`${provider} opens the book that was started by e-mail`, async ({
    backend,
    openDevice,
    page,
  }) => {
    const email = newEmail().replace('example.com', domain);
    await signIn(page, backend, email);
    await onboard(page);

    const second = (await openDevice()).page;
    await button(second, `Continue with ${provider}`).click();
    await expect(heading(second, 'Local sign-in provider')).toBeVisible();
    await second.getByLabel('E-mail').fill(email);
    await button(second, 'Continue').click();

    await expect(tab(second, 'Deals')).toBeVisible();
    await expect(second).toHaveURL('/');
  });
}

test('a social sign-in that is cancelled or fails leads back to Sign-in', async ({ page }) => {
  await button(page, 'Continue with Google').click();
  await button(page, 'Cancel').click();
  await expect(heading(page, 'Sign in')).toBeVisible();

  await page.goto('/social-return?error=failed');
  await button(page, 'Back to sign-in').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('onboarding names what is missing, and keeps what was typed while offline', async ({
  backend,
  device,
  page,
}) => {
  await signIn(page, backend, newEmail());
  await page.getByLabel('Business name').fill('Sharma Brokers');
  await page.getByLabel('Your name').fill('Ramesh');
  await page.getByLabel('Phone number').fill('98260');
  await button(page, 'Create workspace').click();
  await expect(page.getByText('Choose your role')).toBeVisible();
  await expect(page.getByText('Enter a 10-digit number')).toBeVisible();

  await page.getByRole('radio', { name: /^Buyer/ }).press('Space');
  await page.getByLabel('Phone number').fill('098260-12345');
  await device.goOffline();
  await button(page, 'Create workspace').click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();

  await device.goOnline();
  await button(page, 'Create workspace').click();
  await expect(tab(page, 'Deals')).toBeVisible();
});

test('an unknown invite code shows "Invite not valid"', async ({ backend, device, page }) => {
  device.allowConsoleError(/400.*redeem/);
  await signIn(page, backend, newEmail('staff'));
  await tryInvite(page, 'ABCDEF');
  await expect(page.getByText('Invite not valid')).toBeVisible();
});

test('a cached session opens the book offline, at the same screen', async ({
  backend,
  device,
  page,
}) => {
  await signIn(page, backend, newEmail());
  await onboard(page);
  await addContact(page, MALWA);

  await device.goOffline();
  await page.reload();
  await expect(page.getByText(MALWA.name)).toBeVisible();
  await expect(tab(page, 'Contacts')).toHaveAttribute('aria-selected', 'true');
});

test('a refused token leads to Sign-in, and keeps the book with its unsent changes', async ({
  backend,
  device,
  openDevice,
  page,
}) => {
  device.allowConsoleError(/401/);
  const email = newEmail();
  await signIn(page, backend, email);
  await onboard(page);
  await device.goOffline();
  await addContact(page, MALWA);

  await revokeTokens(backend, email);
  await device.goOnline();
  await expect(heading(page, 'Sign in')).toBeVisible();

  for (const each of [page, (await openDevice()).page]) {
    await signIn(each, backend, email);
    await tab(each, 'Contacts').click();
    await expect(each.getByText(MALWA.name)).toBeVisible();
  }
});
