import {
  card,
  fillDelivery,
  FIRST_TRUCK,
  markDelivered,
  recordDelivery,
  saveDelivery,
  SECOND_TRUCK,
  setUsualBrokerage,
} from './support/deliveries';
import { button, field, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn } from './support/sign-in';
import { failStatements } from './support/storage';

let email: string;

test.beforeEach(async ({ page, backend }) => {
  email = newEmail();
  await signIn(page, backend, email);
  await onboard(page);
});

test('delivery: a deal goes from contract through two trucks, one offline, and closes short', async ({
  page,
  device,
  backend,
  openDevice,
}) => {
  await setUsualBrokerage(page);
  await recordDeal(page);
  await expect(card(page, 'Brokerage')).toContainText(/₹10 per quintal₹2,500.*₹3 per bag₹1,500/);

  await recordDelivery(page, FIRST_TRUCK);
  await expect(card(page, 'Deliveries')).toContainText('200 of 500 bags pending');
  await expect(button(page, /MP09 HG 4412/)).toContainText('₹8,73,990');

  await device.goOffline();
  await recordDelivery(page, SECOND_TRUCK);
  await page.reload();
  await expect(button(page, /MP13 GA 0871/)).toContainText('₹5,25,037.50');
  await expect(card(page, 'Deliveries')).toContainText('20 of 500 bags pending');
  await expect(card(page, 'Brokerage')).toContainText(/₹2,500.*₹1,500/);
  expect(await markDelivered(page)).toContain('This closes the 20 bags still pending.');
  await device.goOnline();

  const { page: other } = await openDevice();
  await signIn(other, backend, email);
  await button(other, /Chana.*Delivered/).click();
  for (const each of [page, other]) {
    await expect(card(each, 'Deliveries')).toContainText('Closed at 480 of 500 bags');
    await expect(card(each, 'Deliveries')).toContainText('239.15 quintalsFinal value₹13,99,027.50');
    await expect(card(each, 'Brokerage')).toContainText(/₹2,391\.50.*₹1,440$/);
  }
});

test('delivery: an excess and a repeated truck warn and save, and can be put right', async ({
  page,
}) => {
  await recordDeal(page);
  await recordDelivery(page, FIRST_TRUCK);
  await fillDelivery(page, { ...FIRST_TRUCK, truckNo: 'mp09hg4412' });
  await expect(page.getByText('100 bags more than contracted')).toBeVisible();
  await expect(page.getByText('already recorded on this deal')).toBeVisible();
  await saveDelivery(page);
  await expect(card(page, 'Deliveries')).toContainText('100 bags over the contract');

  await button(page, /mp09hg4412/).click();
  await button(page, 'All 200 bags pending').click();
  await expect(page.getByText('200 bags would weigh 100 quintals')).toBeVisible();
  await field(page, 'Net weight').fill('');
  await saveDelivery(page);
  await expect(card(page, 'Deliveries')).toContainText('All 500 bags delivered');
  await expect(button(page, 'Mark delivered')).toBeVisible();

  await button(page, /mp09hg4412/).click();
  await button(page, 'Delete delivery').click();
  await button(page, 'Delete').click();
  await expect(card(page, 'Deliveries')).toContainText('200 of 500 bags pending');

  await button(page, 'Cancel deal').click();
  await expect(card(page, 'Deliveries')).toContainText(/MP09 HG 4412.*This deal is cancelled/);
});

test('delivery: To deliver totals each item and party, and never adds bags to tonnes', async ({
  page,
}) => {
  await recordDeal(page);
  await recordDelivery(page, FIRST_TRUCK);
  await button(page, 'Back').click();
  await recordDeal(page, { seller: { name: 'Narmada Grains' }, quantity: '25.35', unit: 'tonnes' });
  await button(page, 'Add delivery').click();
  await field(page, 'Net weight').fill('10.1');
  await saveDelivery(page);
  await button(page, 'Back').click();

  await button(page, 'To deliver 2').click();
  await expect(button(page, /15\.25 tonnes pending/)).toBeVisible();
  await page.getByRole('radio', { name: 'By item' }).click();
  await expect(button(page, /^Chana/)).toHaveText(/2 deals200 bags\s15\.25 tonnes/);
  await page.getByRole('radio', { name: 'By party' }).click();
  await button(page, /^Malwa Agro Chana · 200 bags/).click();
  await expect(button(page, /pending/)).toHaveText([/200 bags pending/]);
});

test('delivery: deliveries that cannot be read do not pass for none', async ({ page }) => {
  await recordDeal(page);
  await recordDelivery(page, FIRST_TRUCK);
  await button(page, 'Back').click();
  const mend = await failStatements(page, /select \* from \W*deliveries\b/);
  await button(page, /Malwa Agro/).click();
  const warning = button(page, /^Part of your book couldn't be read/);
  await expect(warning).toBeVisible();

  await mend();
  await warning.click();
  await expect(card(page, 'Deliveries')).toContainText('300 bags');
  await expect(warning).toBeHidden();
});
