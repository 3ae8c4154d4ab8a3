import type { Page } from '@playwright/test';
import { SAMPLE_EMAILS } from '../../dev/sample-book/emails';
import { addDeal, addParties } from '../support/entries';
import { confirmWith, dealRow, expectListed, shownText } from './support/deal-list';
import { card } from './support/deliveries';
import { button, field, picker } from './support/entry';
import { download } from './support/files';
import { expect, newEmail } from './support/fixtures';
import { listedBook, ownersBook } from './support/listed-book';
import { routes, sampleAddresses, settled, test, title, visit } from './support/screens';
import { onboard, revokeTokens, signIn, tab } from './support/sign-in';

test.use({ viewport: { width: 1280, height: 800 }, locale: 'en-US' });

/** Waits for the focus to reach a control, then types without a pause. `\t` is Tab. */
async function typeAt(page: Page, name: string | RegExp, keys: string) {
  await expect(field(page, name).or(button(page, name))).toBeFocused();
  for (const key of keys) await page.keyboard.press({ '\t': 'Tab', '\n': 'Enter' }[key] ?? key);
}

test('desk: every screen opens from a link, and holds through Back and a reload', async ({
  page,
  backend,
}) => {
  test.setTimeout(routes({ inBook: true }).length * 20_000);
  const addressOf = await sampleAddresses(backend);
  const markedTab = page.getByRole('tab', { selected: true });
  await signIn(page, backend, SAMPLE_EMAILS.owner);

  for (const route of routes({ inBook: true })) {
    await test.step(route, async () => {
      const address = addressOf(route);
      await visit(page, address);
      const heading = await title(page).innerText();
      async function expectScreen() {
        await expect(title(page)).toHaveText(heading);
        await expect(page).toHaveURL(address);
        await expect(markedTab).toHaveCount(1);
      }
      await expectScreen();

      await page.getByRole('tab', { selected: false }).last().click();
      await expect(page).not.toHaveURL(address);
      await page.goBack();
      await expectScreen();
      await page.reload();
      await expectScreen();

      if (await button(page, 'Back').isHidden()) return;
      await button(page, 'Back').click();
      await expect(page).not.toHaveURL(address);
      await expect(title(page)).toBeVisible();
    });
  }
});

test('desk: Back and Forward retrace the screens that the side bar left', async ({
  page,
  backend,
}) => {
  const { owner } = await listedBook(backend);
  await signIn(page, backend, owner.email);
  const steps = [
    { control: dealRow(page, 2), heading: 'Deal #2' },
    { control: tab(page, 'Contacts'), heading: 'Contacts' },
    { control: button(page, /^Malwa Agro/).first(), heading: 'Malwa Agro' },
    { control: tab(page, 'Reports'), heading: 'Reports' },
    { control: tab(page, 'Settings'), heading: 'Settings' },
    { control: tab(page, 'Deals'), heading: 'Deals' },
  ];
  for (const { control, heading } of steps) {
    await control.click();
    await expect(title(page)).toHaveText(heading);
  }
  for (const { heading } of steps.toReversed().slice(1)) {
    await page.goBack();
    await expect(title(page)).toHaveText(heading);
  }
  for (const { heading } of steps.slice(1)) {
    await page.goForward();
    await expect(title(page)).toHaveText(heading);
  }
});

test('desk: a screen that the side bar left is unmounted', async ({ page, backend }) => {
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await dealRow(page, 2).click();
  await expect(page.getByText('Deal #2')).toHaveCount(1);
  await tab(page, 'Contacts').click();
  await expect(page.getByText('Deal #2')).toHaveCount(0);
});

test('desk: signing in after a refused token returns to the open screen', async ({
  page,
  device,
  backend,
}) => {
  device.allowConsoleError(/401/);
  const { owner } = await listedBook(backend);
  await signIn(page, backend, owner.email);
  await page.getByRole('searchbox').fill('ramesh');
  await expectListed(page, [3, 2]);
  await dealRow(page, 2).click();
  await expect(title(page)).toHaveText('Deal #2');

  await device.goOffline();
  await revokeTokens(backend, owner.email);
  await device.goOnline();
  await signIn(page, backend, owner.email);
  await expect(title(page)).toHaveText('Deal #2');
  await expectListed(page, [3, 2]);
});

test('desk: signing in after a sign-out opens Deals', async ({ page, backend }) => {
  const { owner } = await listedBook(backend);
  await signIn(page, backend, owner.email);
  await visit(page, '/settings/account');
  await button(page, /^Sign out/).click();
  await confirmWith(page, 'Sign out');
  await signIn(page, backend, owner.email);
  await expectListed(page, [4, 3, 2, 1]);
  await expect(page).toHaveURL('/');
});

test('desk: Tab visits the rows in drawn order after a search and while scrolling', async ({
  page,
  backend,
}) => {
  const owner = await ownersBook(backend);
  const parties = await addParties(owner);
  const dealNos = Array.from({ length: 120 }, (_, index) => 120 - index);
  const isWheat = (dealNo: number) => dealNo % 40 === 38;
  for (const dealNo of dealNos.toReversed()) {
    await addDeal(owner, { ...parties, item: isWheat(dealNo) ? 'Wheat' : 'Chana' });
  }
  await owner.sync();
  await signIn(page, backend, owner.email);
  await settled(page);
  await page.getByRole('searchbox').fill('wheat');
  await expectListed(page, dealNos.filter(isWheat));
  await page.getByRole('searchbox').clear();

  async function expectFocusOrder(key: string, expectedDealNos: number[]) {
    for (const dealNo of expectedDealNos) {
      await expect(dealRow(page, dealNo)).toBeAttached();
      await page.keyboard.press(key);
      await expect(dealRow(page, dealNo)).toBeFocused();
    }
  }
  await dealRow(page, 120).focus();
  await expectFocusOrder('Tab', dealNos.slice(1));
  await expectFocusOrder('Shift+Tab', dealNos.toReversed().slice(1));
});

test('desk: a link opened while signed out is reached after signing in', async ({
  page,
  backend,
  openDevice,
}) => {
  await page.goto('/?search=toor+dal&status=confirmed');
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await expectListed(page, [4]);

  const { page: second } = await openDevice();
  await second.goto('/settings/templates/buyer');
  await button(second, 'Continue with Google').click();
  await expect(second.getByText('Local sign-in provider')).toBeVisible();
  await second.getByLabel('E-mail').fill(newEmail().replace('example.com', 'gmail.com'));
  await button(second, 'Continue').click();
  await onboard(second);
  await expect(second).toHaveURL('/settings/templates/buyer');
});

test('desk: a percent sign in a search stays as typed in the address', async ({
  page,
  backend,
}) => {
  const text = 'Broken 5%25 & #2';
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await page.getByRole('searchbox').fill(text);
  await expect(page).toHaveURL(/search=/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue(text);
  await button(page, 'Export').click();
  await expect(page.getByText(text)).toBeVisible();

  await tab(page, 'Contacts').click();
  await page.getByRole('searchbox').fill(text);
  await expect(shownText(page, 'Nothing matches')).toBeVisible();
  await button(page, 'New contact').click();
  await expect(field(page, 'Name')).toHaveValue(text);
});

test("desk: a steel buyer's first purchases, by keyboard, from an empty book to an export", async ({
  page,
  backend,
}) => {
  await signIn(page, backend, newEmail('steel'));
  await onboard(page, { role: 'buyer', business: 'Patel Fabricators' });

  await button(page, 'Create a deal').press('Enter');
  await typeAt(page, /^Seller: /, 'Raipur Ispat\n');
  await typeAt(page, 'Name', '\n9826011111\n\nRaipur\n');
  await expect(field(page, 'Item')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await typeAt(page, /^Broker: /, 'Anil Jain\n\n9826022222\n\n\n');
  await typeAt(page, 'Item', 'TMT bars\nFe 500D\n25.35\tto\t48000\tto\tEx-works\n15 days\n');
  await expect(shownText(page, '₹12,16,800').first()).toBeVisible();

  await button(page, 'Add delivery').press('Enter');
  await typeAt(page, 'Net weight', '12.5\nCG04 JD 1188\n731\t31/2\t');
  await expect(shownText(page, 'Type the day first, like 25/4/2026')).toBeVisible();
  await button(page, 'Save delivery').press('Enter');
  await field(page, 'Date').focus();
  await typeAt(page, 'Date', '5/4/25\t');
  await expect(field(page, 'Date')).toHaveValue('5 Apr 2025');
  await button(page, 'Save delivery').click();
  await expect(card(page, 'Deliveries')).toContainText('12.85 of 25.35 tonnes pending');

  await button(page, 'New deal').press('Enter');
  await settled(page);
  await typeAt(page, /^Seller: /, 'rai\ntmt bars\n\n');
  await expect(picker(page, 'Rate unit')).toHaveText('per tonne');
  await typeAt(page, 'Quantity', '10\n48500\n\n\n');
  await expect(dealRow(page, 2)).toContainText(/^TMT bars.*Raipur Ispat.*10 tonnes/);

  await tab(page, 'Reports').press('Enter');
  await expect(shownText(page, '₹17,01,800').first()).toBeVisible();

  await tab(page, 'Deals').press('Enter');
  await button(page, 'Export').press('Enter');
  const csv = (await download(page, 'Export CSV')).bytes.toString();
  expect(csv).toMatch(/TMT bars,Fe 500D,25.35 tonnes,.*Patel Fabricators,Raipur Ispat,Anil Jain/);
});
