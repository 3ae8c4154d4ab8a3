import type { Locator, Page } from '@playwright/test';
import { button, field, GANESH, MALWA, picker, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn } from './support/sign-in';

/** The page itself counts, so that no tap can go uncounted. */
async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => seen.taps++, true);
    return seen;
  });
  return () => counter.evaluate(({ taps }) => taps);
}

/** Only into a field that the app or a tap has focused. */
async function typeNumber(input: Locator, digits: number) {
  await expect(input).toBeFocused();
  await input.page().keyboard.type(String(digits));
}

async function saveAndSendBoth(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Deal #2' })).toBeVisible();
  for (const { name } of [MALWA, GANESH]) {
    await button(page, `Share with ${name}`).click();
    await button(page, 'Send on WhatsApp').click();
  }
  await expect(page.getByText(/^Sent\b/).filter({ visible: true })).toHaveCount(2);
}

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, backend, newEmail());
  await onboard(page);
  await recordDeal(page);
  await button(page, 'Back').click();
});

test('entry: a new deal goes from the list to both parties in at most 13 taps', async ({
  page,
  device,
}) => {
  const taps = await countTaps(page);
  await button(page, 'New deal').click();
  await picker(page, 'Seller').click();
  await button(page, /^Malwa Agro/).click();
  await picker(page, 'Buyer').click();
  await button(page, /^Shree Ganesh/).click();
  await button(page, 'Chana').click();
  await typeNumber(field(page, 'Quantity'), 200);
  await field(page, 'Rate').click();
  await typeNumber(field(page, 'Rate'), 5900);
  await saveAndSendBoth(page);

  expect(await taps()).toBe(12);
  expect((await device.devPanel.lastMessage())?.text).toContain('5,90,000');
});

test('entry: a repeat at a new rate goes to both parties in at most 8 taps', async ({
  page,
  device,
}) => {
  const taps = await countTaps(page);
  await button(page, /Chana/).click();
  await button(page, 'Repeat').click();
  await typeNumber(field(page, 'Rate'), 5900);
  await saveAndSendBoth(page);

  expect(await taps()).toBe(7);
  expect((await device.devPanel.lastMessage())?.text).toContain('14,75,000');
});
