import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { SAMPLE_EMAILS } from '../../dev/sample-book/emails';
import { dealRow, expectListed } from './support/deal-list';
import {
  button,
  COTTON,
  field,
  fillDeal,
  MALWA,
  newDeal,
  picker,
  recordDeal,
} from './support/entry';
import { expect, newEmail } from './support/fixtures';
import { expectNoLayoutFaults, setFontScale, SMALL_PHONE_DISPLAYS } from './support/layout';
import { findLayoutFaults } from './support/layout-faults';
import { listedBook, ownersBook } from './support/listed-book';
import { routes, sampleAddresses, settled, test, visit } from './support/screens';
import { openLink, sendTo } from './support/sharing';
import { askForCode, join, signIn } from './support/sign-in';

const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };
const DISPLAYS = [...SMALL_PHONE_DISPLAYS, { ...DESK, fontScale: 2 }, { ...PHONE, fontScale: 2 }];

/** The buttons that open each main sheet, from its screen. */
const SHEETS: [route: string, ...buttons: (string | RegExp)[]][] = [
  ['/', /^Filter/],
  ['/deals/new', /^Date: /],
  ['/deals/new', /^Rate unit: /],
  ['/deals/new', /^Seller: /],
  ['/deals/new', /^Seller: /, 'New contact'],
  ['/deals/new', /^Seller: /, 'From phonebook'],
  ['/deals/[id]', 'Delete deal'],
  ['/contacts/[id]', 'More'],
  ['/reports', /^Period: /],
];

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#dev-panel')
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectAccessible(page: Page, name: string) {
  await settled(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    expect.soft(await seriousFindings(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await expectNoLayoutFaults(page, name, DISPLAYS);
}

test('accessibility: every screen of the book passes axe, and fits a small phone and large text', async ({
  page,
  backend,
}) => {
  test.setTimeout(routes({ inBook: true }).length * 20_000);
  const addressOf = await sampleAddresses(backend);
  await signIn(page, backend, SAMPLE_EMAILS.owner);
  for (const route of routes({ inBook: true })) {
    await visit(page, addressOf(route));
    await expectAccessible(page, route);
  }
  await page.setViewportSize(DESK);
  await visit(page, addressOf('/deals/[id]'));
  await expectAccessible(page, 'the desk');
});

test('accessibility: so does every main sheet', async ({ page, backend }) => {
  test.slow();
  const addressOf = await sampleAddresses(backend);
  await signIn(page, backend, SAMPLE_EMAILS.owner);
  for (const [route, ...buttons] of SHEETS) {
    await visit(page, addressOf(route));
    for (const name of buttons) await button(page, name).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page, [route, ...buttons].join(' > '));
  }
});

test('accessibility: so does every screen outside the book', async ({ page, device, backend }) => {
  test.slow();
  const checked = new Set<string>();
  async function check(route: string, heading: string | RegExp) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expectAccessible(page, route);
    checked.add(route);
  }

  await page.goto('/no-such-page');
  await check('/+not-found', 'Page not found');
  await page.goto('/social-return?error=failed');
  await check('/social-return', /sign/i);
  await page.goto('/');
  await check('/sign-in', 'Sign in');
  const email = newEmail();
  await askForCode(page, email);
  await check('/sign-in', /code|e-mail/);
  await page.getByLabel('6-digit code').fill(await backend.emailedCode(email));
  await check('/onboarding', 'Set up your book');
  await button(page, /^Join a workspace/).click();
  await check('/join', 'Join a workspace');
  await button(page, 'Back').click();

  device.allowConsoleError(/status of 4\d\d/);
  const { client, scope } = await ownersBook(backend);
  await join(page, (await client.createInvite(scope)).code);
  await client.deleteWorkspace(scope);
  await check('/removed', 'Workspace deleted');

  expect([...checked].sort()).toEqual(routes({ inBook: false }));
});

test("accessibility: text follows the browser's font size", async ({ page }) => {
  await expect(field(page, 'E-mail')).toHaveCSS('font-size', '16px');
  await setFontScale(page, 2);
  await expect(field(page, 'E-mail')).toHaveCSS('font-size', '32px');
  await expect(page.getByText('Send code')).toHaveCSS('font-size', '30px');
});

test('accessibility: the largest total stays on one line on a small phone', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await recordDeal(page, {
    item: 'Saffron',
    quantity: '1000000',
    weight: '99.999',
    rate: '99999.99',
    rateUnit: 'per kg',
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText('₹99,99,89,90,00,010').filter({ visible: true })).toHaveCSS(
    'height',
    '38px',
  );
});

test('accessibility: a long rate unit leaves the rate readable under large text', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, (await ownersBook(backend)).email);
  await newDeal(page).click();
  await fillDeal(page, COTTON);
  await page.setViewportSize({ width: 320, height: 568 });
  await setFontScale(page, 2);
  const rate = field(page, 'Rate');
  await expect(rate).toHaveCSS('font-size', '32px');
  expect(await rate.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
});

test("accessibility: the confirmation page follows the browser's font size", async ({
  page,
  device,
  openDevice,
  backend,
}) => {
  await signIn(page, backend, (await ownersBook(backend)).email);
  await recordDeal(page);
  const { link } = await sendTo(device, MALWA);
  const partyDevice = await openDevice({ viewport: { width: 320, height: 568 } });
  await openLink(partyDevice, link, '₹14,62,500');
  await setFontScale(partyDevice.page, 2);
  await expect(partyDevice.page.getByText('Quantity')).toHaveCSS('font-size', '32px');
  expect(await partyDevice.page.evaluate(findLayoutFaults)).toEqual([]);
});

test('accessibility: the whole screen follows a theme change that arrives during a render', async ({
  page,
}) => {
  // Re-reads each media query that the app reads, as a continuously rendering component would.
  await page.addInitScript(() => {
    const getMatches = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches')?.get;
    const readQueries = new Set<MediaQueryList>();
    Object.defineProperty(MediaQueryList.prototype, 'matches', {
      get(this: MediaQueryList) {
        readQueries.add(this);
        return getMatches?.call(this);
      },
    });
    setInterval(() => readQueries.forEach((query) => getMatches?.call(query)));
  });
  await page.reload();
  const emailField = field(page, 'E-mail');
  await expect(emailField).toBeVisible();
  for (let iteration = 0; iteration < 5; iteration++) {
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(emailField).toHaveCSS('color', 'rgb(234, 240, 236)');
    await page.emulateMedia({ colorScheme: 'light' });
    await expect(emailField).toHaveCSS('color', 'rgb(21, 32, 27)');
  }
});

test('accessibility: arrow keys go round a radio group, and choose unless that closes a sheet', async ({
  page,
  backend,
}) => {
  const radio = (name: string) => page.getByRole('radio', { name, exact: true });
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await button(page, /^Filter/).click();
  const periods = page.getByRole('radiogroup').first().getByRole('radio');
  await periods.first().press('ArrowLeft');
  await expect(periods.last()).toBeChecked();
  await page.keyboard.press('ArrowRight');
  await expect(periods.first()).toBeChecked();

  await page.goto('/deals/new');
  await picker(page, 'Quantity unit').press('Enter');
  await expect(radio('bags')).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await expect(radio('bales')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Quantity unit: bales')).toBeFocused();
});

test('accessibility: a screen that throws shows a way back and loses nothing', async ({
  page,
  device,
  backend,
}) => {
  device.allowConsoleError(/A fault on purpose/);
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await expectListed(page, [4, 3, 2, 1]);
  await device.goOffline();
  await recordDeal(page, { item: 'Moong' });
  await button(page, 'Back').click();
  await button(page, 'New deal').click();
  await fillDeal(page, { quantity: '750' });

  // The form puts the item into one letter case as it draws its suggestions.
  await page.evaluate(() => {
    const { toLowerCase } = String.prototype;
    String.prototype.toLowerCase = function () {
      if (String(this) === 'Urad' && document.activeElement?.ariaLabel === 'Item')
        throw new Error('A fault on purpose');
      return toLowerCase.call(this);
    };
  });
  await fillDeal(page, { item: 'Urad' });
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();

  await device.goOnline();
  await button(page, 'Go to Deals').click();
  await expect(dealRow(page, 5)).toContainText('Moong');
  await button(page, 'Finish it').click();
  await expect(field(page, 'Quantity')).toHaveValue('750');
});
