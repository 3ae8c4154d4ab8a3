import { button, field, GANESH, MALWA, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { bubble, editDeal, openPreview, partyRow, sendTo } from './support/sharing';
import { onboard, signIn } from './support/sign-in';

const PATEL = { name: 'Patel Traders' };

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, backend, newEmail());
  await onboard(page);
  await recordDeal(page);
  await expect(page.getByRole('heading', { name: 'Deal #1' })).toBeVisible();
});

test('check 6: without WhatsApp Business, a toast offers WhatsApp or Copy text', async ({
  page,
  device,
}) => {
  await device.devPanel.set('businessMissing');
  await openPreview(page, GANESH);
  const shown = await bubble(page).innerText();
  await button(page, 'WhatsApp Business').click();

  const toast = page.getByRole('alert');
  await expect(toast).toContainText("WhatsApp Business isn't installed");
  await expect(toast.getByRole('button', { name: 'WhatsApp', exact: true })).toBeVisible();
  await toast.getByRole('button', { name: 'Copy text' }).click();
  await expect(toast).toContainText('Text copied');
  expect((await device.clipboard()).replaceAll('*', '')).toBe(shown);
  expect(await device.devPanel.lastMessage()).toBeNull();
});

test('sending: nothing counts as sent until it was really handed over', async ({
  page,
  device,
}) => {
  await device.devPanel.set('businessMissing');
  await device.devPanel.set('handOffFails');
  await openPreview(page, GANESH);
  await button(page, 'WhatsApp Business').click();
  await button(page, 'Send on WhatsApp').click();
  await expect(page.getByRole('alert')).toContainText('nothing was sent');
  await button(page, 'Back').click();
  await expect(partyRow(page, GANESH)).toContainText('Not sent');
  await expect(page.getByText('Last shared')).toBeHidden();

  await device.devPanel.set('handOffFails', false);
  await sendTo(device, GANESH);
  await expect(partyRow(page, GANESH)).toContainText('Sent today');
  await expect(partyRow(page, MALWA)).toContainText('Not sent');
  await expect(page.getByText('Last shared today')).toBeVisible();
});

test('sending: an edit is for one send, and the app used last comes first', async ({
  page,
  device,
}) => {
  await openPreview(page, GANESH);
  await button(page, 'Edit').click();
  await field(page, 'Message').fill(' ');
  await expect(button(page, 'Send on WhatsApp')).toBeDisabled();
  await field(page, 'Message').fill('जय श्री राम 🙏 Chana & rate #5850');
  await button(page, 'WhatsApp Business').click();
  await expect(partyRow(page, GANESH)).toContainText('Sent today');
  expect((await device.devPanel.lastMessage())?.text).toBe('जय श्री राम 🙏 Chana & rate #5850');

  expect(await sendTo(device, GANESH)).toMatchObject({
    app: 'WhatsApp Business',
    text: expect.stringContaining('*Purchase confirmation*'),
  });
});

test('sending: with no number or no recipient, the user picks the chat', async ({
  page,
  device,
}) => {
  await editDeal(page, { buyer: PATEL });
  expect(await sendTo(device, PATEL)).toMatchObject({ app: 'WhatsApp', phone: null });

  await button(page, /^Share with someone else/).click();
  await expect(bubble(page)).toContainText('Deal details');
  await button(page, 'Send on WhatsApp').click();
  await expect(partyRow(page, MALWA)).toContainText('Not sent');
  expect(await device.devPanel.lastMessage()).toMatchObject({
    phone: null,
    text: expect.not.stringContaining('http'),
  });
});

test('sending: an unsure hand-off offers a second try by link', async ({ page, device }) => {
  await device.devPanel.set('handOffUnsure');
  const { text, phone } = await sendTo(device, GANESH);
  await button(page, 'Try by link').click();
  await expect.poll(device.devPanel.lastMessage).toEqual({ app: 'WhatsApp link', phone, text });
});

test('sending: new terms need sending again, and a note does not', async ({ page, device }) => {
  await sendTo(device, GANESH);
  await sendTo(device, MALWA);
  await editDeal(page, { notes: 'Call on Monday' });
  await expect(page.getByText('Call on Monday')).toBeVisible();
  await expect(partyRow(page, GANESH)).toContainText('Sent today');

  await editDeal(page, { rate: '5900' });
  await expect(partyRow(page, GANESH)).toContainText('Changed since sent');
  await button(page, 'Back').click();
  await expect(button(page, /^Chana/)).toContainText('not sent');
  await button(page, 'To send 1').click();
  await expect(partyRow(page, MALWA)).toContainText('Changed');
});

test('sending: To send is worked through, with one message for each party', async ({
  page,
  device,
}) => {
  await button(page, 'Back').click();
  await recordDeal(page, { item: 'Toor', rate: '9850', buyer: PATEL });
  await button(page, 'Back').click();
  await button(page, 'To send 2').click();
  await expect(partyRow(page, MALWA)).toContainText('2 deals');
  await button(page, 'Send 3 messages, one by one').click();

  await expect(page.getByText('To Malwa Agro')).toBeVisible();
  await button(page, 'Send on WhatsApp').dblclick();
  await expect(page.getByText('To Patel Traders')).toBeVisible();
  const { text } = (await device.devPanel.lastMessage())!;
  expect(text.match(/Sale confirmation|Item: \w+/g)).toEqual([
    'Sale confirmation',
    'Item: Chana',
    'Item: Toor',
  ]);
  expect(new Set(text.match(/http\S+/g)).size).toBe(2);

  await button(page, 'Skip').click();
  await expect(page.getByText('To Shree Ganesh Dal Mill')).toBeVisible();
  await button(page, 'Send on WhatsApp').click();
  await expect(button(page, 'Send 1 message')).toBeVisible();
  await partyRow(page, PATEL).click();
  await button(page, 'Send on WhatsApp').click();
  await expect(page.getByText('Nothing to send')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Toor/)).not.toContainText('not sent');
  await expect(button(page, /^To send/)).toBeHidden();
});

test("sending: the day's other deals with a party can join the message", async ({
  page,
  device,
}) => {
  await sendTo(device, GANESH);
  await button(page, 'Back').click();
  await recordDeal(page, { item: 'Toor', rate: '9850' });
  await openPreview(page, GANESH);
  await expect(bubble(page)).not.toContainText('Chana');
  await button(page, '1 of 2 deals').click();
  await button(page, 'Add all').click();
  await button(page, 'Done').click();
  await expect(bubble(page)).toContainText(/Item: Chana.*Item: Toor/s);

  await button(page, '2 of 2 deals').click();
  await page.getByRole('checkbox', { name: /Toor/ }).click();
  await button(page, 'Done').click();
  await expect(bubble(page)).not.toContainText('Toor');
});
