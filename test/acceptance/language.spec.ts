import type { Page } from '@playwright/test';
import { confirmWith, dealRow } from './support/deal-list';
import { button, field } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { listedBook } from './support/listed-book';
import { bubble } from './support/sharing';
import { signIn, tab } from './support/sign-in';

const radio = (page: Page, name: string) => page.getByRole('radio', { name });
const expectLanguage = (page: Page, language: string) =>
  expect(page.locator('html')).toHaveAttribute('lang', language);

test('language: the app follows the device, and falls back on English', async ({ openDevice }) => {
  const gujarati = await openDevice({ locale: 'gu-IN' });
  await expect(button(gujarati.page, 'કોડ મોકલો')).toBeVisible();
  await expectLanguage(gujarati.page, 'gu');

  const tamil = await openDevice({ locale: 'ta-IN' });
  await expect(button(tamil.page, 'Send code')).toBeVisible();
  await expectLanguage(tamil.page, 'en');
});

test('language: a choice on Sign-in keeps what was typed, and words the e-mail', async ({
  page,
  backend,
}) => {
  const email = newEmail();
  await field(page, 'E-mail').fill(email);
  await radio(page, 'हिन्दी').click();
  await expectLanguage(page, 'hi');
  await button(page, 'कोड भेजें').click();
  const code = await backend.emailedCode(email);
  expect(backend.mail.latestText()).toContain(`${code} आपका Deal Book साइन-इन कोड है`);
});

test('language: the next start is in the chosen language from its first word', async ({ page }) => {
  await radio(page, 'हिन्दी').click();
  const shown: string[] = [];
  await page.exposeFunction('noteShown', (text: string) => shown.push(text));
  await page.addInitScript(`
    new MutationObserver(() => noteShown(document.getElementById('root')?.textContent ?? ''))
      .observe(document, { subtree: true, childList: true, characterData: true });
  `);
  await page.reload();
  await expect.poll(() => shown.join()).toContain('कोड भेजें');
  expect(shown.join()).not.toMatch(/Sign in|Loading/);
});

test("language: a choice in Settings leaves the workspace's messages alone, and outlasts sign-out", async ({
  page,
  backend,
}) => {
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await tab(page, 'Settings').click();
  await button(page, 'App language English').click();
  await radio(page, 'ગુજરાતી').click();

  await page.getByRole('tab', { name: 'સોદા' }).click();
  await expect(page.getByRole('heading', { name: 'બુધવાર, 2 એપ્રિલ 2025' })).toBeVisible();
  await button(page, /^Toor dal.*500 ગુણી/).click();
  await button(page, 'Malwa Agro ને મોકલો').click();
  await expect(bubble(page, 'સંદેશ')).toContainText('Quantity: 500 bags');

  await page.goto('/settings/account');
  await button(page, /^સાઇન આઉટ/).click();
  await confirmWith(page, 'સાઇન આઉટ કરો');
  await expect(radio(page, 'ગુજરાતી')).toBeChecked();
  await page.reload();
  await expect(radio(page, 'ગુજરાતી')).toBeChecked();
});

test('language: search reads Indic digits, and finds a name in any script', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  const searches = { ramesh: [3, 2], '#४': [4], રમેશ: [3, 2], '#૧': [1], मालवा: [4, 1] };
  for (const [search, dealNos] of Object.entries(searches)) {
    await page.getByRole('searchbox').fill(search);
    await expect(button(page, /#\d+ · /)).toHaveCount(dealNos.length);
    for (const dealNo of dealNos) await expect(dealRow(page, dealNo)).toBeVisible();
  }
});
