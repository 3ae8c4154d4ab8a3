import { button, GANESH, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { editDeal, openLink, sendTo } from './support/sharing';
import { onboard, signIn } from './support/sign-in';

let email: string;

test.beforeEach(async ({ page, backend }) => {
  email = newEmail();
  await signIn(page, backend, email);
  await onboard(page);
  await recordDeal(page);
  await expect(page.getByRole('heading', { name: 'Deal #1' })).toBeVisible();
});

test('history: it tells who changed what, what was sent, and who confirmed', async ({
  page,
  device,
  openDevice,
}) => {
  await editDeal(page, { rate: '5900', payment: '7 days' });
  const { link, text } = await sendTo(device, GANESH);
  await button(page, 'History').click();

  const party = await openDevice();
  await openLink(party, link, '₹5,900');
  await button(party.page, 'Confirm').click();
  await expect(page.getByRole('listitem')).toHaveText([
    /^Confirmed by linkSomeone holding the link sent to Shree Ganesh Dal Mill · today/,
    /^Sent to Shree Ganesh Dal MillRamesh Sharma · today/,
    /^Deal changedRamesh Sharma.*\d\dRate₹5,850 per quintal → ₹5,900 per quintalPaymentnone → 7 days$/,
    /^Deal recordedRamesh Sharma.*Malwa Agro.*500 bags.*₹5,850 per quintal/,
  ]);
  await button(page, 'Show the message').click();
  await expect(page.getByText('WhatsApp · +91 98765 43210')).toBeVisible();
  expect(await page.getByText('*Purchase confirmation*').textContent()).toBe(text);
});

test('history: a value that lost a conflict is kept', async ({
  page,
  device,
  openDevice,
  backend,
}) => {
  const { page: desk } = await openDevice();
  await signIn(desk, backend, email);
  await button(desk, /^Chana/).click();
  await device.goOffline();
  await editDeal(page, { rate: '5800' });
  await editDeal(desk, { rate: '5900' });
  await button(desk, 'History').click();
  await expect(desk.getByRole('listitem')).toHaveCount(2);

  await device.goOnline();
  await expect(desk.getByRole('listitem').first()).toHaveText(
    /^Change not applied.*Lost to a change made elsewhereRate: ₹5,800 per quintal$/,
  );
});

test('history: offline it says so, and comes when the network does', async ({ page, device }) => {
  await device.goOffline();
  await button(page, 'History').click();
  await expect(page.getByText('History needs a connection')).toBeVisible();
  await device.goOnline();
  await expect(page.getByText('Deal recorded')).toBeVisible();
});
