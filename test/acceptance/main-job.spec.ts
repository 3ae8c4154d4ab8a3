import { button, GANESH, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { editDeal, partyRow, sendTo } from './support/sharing';
import { onboard, signIn } from './support/sign-in';

test('main job: a broker records a deal, sends it, and works on it from a second device', async ({
  page,
  device,
  openDevice,
  backend,
}) => {
  const email = newEmail();
  await signIn(page, backend, email);
  await onboard(page);
  await recordDeal(page, { item: 'Chana', quantity: '500', weight: '50', rate: '5,850' });
  await expect(page.getByText('₹14,62,500')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Deal #1' })).toBeVisible();

  const message = await sendTo(device, GANESH);
  expect(message).toMatchObject({ app: 'WhatsApp', phone: '+919876543210' });
  expect(message.text).toContain('Deal no.: 1\n');
  expect(message.text).toContain(
    'Item: Chana\nQuantity: 500 bags\nPacking: 50 kg\nRate: ₹5,850 per quintal\nTotal: ₹14,62,500',
  );

  const { page: second } = await openDevice();
  await signIn(second, backend, email);
  await button(second, /^Chana/).click();
  await expect(second.getByText('₹14,62,500')).toBeVisible();
  await expect(partyRow(second, GANESH)).toContainText('Sent today');

  await editDeal(second, { rate: '5900' });
  await expect(page.getByText('₹14,75,000')).toBeVisible();
  await expect(partyRow(page, GANESH)).toContainText('Changed since sent');
});
