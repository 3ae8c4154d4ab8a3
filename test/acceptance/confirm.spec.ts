import type { Device } from './support/device';
import { button, GANESH, MALWA, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { editDeal, openLink, partyRow, sendTo } from './support/sharing';
import { onboard, signIn } from './support/sign-in';

let party: Device;

test.beforeEach(async ({ page, backend, openDevice }) => {
  await signIn(page, backend, newEmail());
  await onboard(page);
  party = await openDevice({ javaScriptEnabled: false });
});

test('confirm: one party confirms, the other disputes, and the book shows both', async ({
  page,
  device,
}) => {
  await recordDeal(page, { notes: 'Slow payer' });
  await openLink(party, (await sendTo(device, MALWA)).link, '₹14,62,500');
  await expect(party.page.getByText('Slow payer')).toBeHidden();
  await expect(partyRow(page, MALWA)).toContainText('Sent today');
  await button(party.page, 'Confirm').click();
  await expect(party.page.getByRole('status')).toContainText('Someone holding this link confirmed');
  await expect(partyRow(page, MALWA)).toContainText('Confirmed by link');
  await expect(partyRow(page, GANESH)).toContainText('Not sent');

  await openLink(party, (await sendTo(device, GANESH)).link, `Sent to ${GANESH.name}`);
  await party.page.getByText('Dispute', { exact: true }).click();
  await expect(button(party.page, 'Confirm')).toBeHidden();
  await party.page.getByLabel('What is wrong?').fill('Rate was <5,800>');
  await button(party.page, 'Send dispute').click();
  await expect(partyRow(page, GANESH)).toContainText(/Disputed by link.*Rate was <5,800>/);
  await expect(button(page, 'Mark confirmed')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /^Chana/)).toContainText('Disputed');
  await button(page, 'Disputed 1').click();
  await expect(page.getByRole('heading', { name: 'Disputed' })).toBeVisible();
  await expect(button(page, /^Chana/)).toContainText('Open');
});

test('confirm: new terms void the link and the confirmation, even once changed back', async ({
  page,
  device,
}) => {
  await recordDeal(page);
  const { link } = await sendTo(device, GANESH);
  await openLink(party, link, '₹5,850');
  await button(party.page, 'Confirm').click();
  await expect(partyRow(page, GANESH)).toContainText('Confirmed by link');

  await editDeal(page, { rate: '5900' });
  await openLink(party, link, 'no longer valid');
  await expect(party.page.getByText('Chana')).toBeHidden();

  await editDeal(page, { rate: '5850' });
  await expect(page.getByText('₹14,62,500')).toBeVisible();
  await expect(partyRow(page, GANESH)).toContainText('Changed since sent');
  await openLink(party, (await sendTo(device, GANESH)).link, '₹5,850');
  await openLink(party, link, 'no longer valid');
});

test('confirm: a link made offline works once the deal has synced', async ({ page, device }) => {
  await expect(page.getByText('No deals yet')).toBeVisible();
  await device.goOffline();
  await recordDeal(page);
  const { link, text } = await sendTo(device, GANESH);
  expect(text).toContain('Deal no.: Pending');
  await openLink(party, link, 'Try again shortly');

  await device.goOnline();
  await openLink(party, link, '₹14,62,500');
});
