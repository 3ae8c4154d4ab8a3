import { button, recordDeal } from './support/entry';
import { download } from './support/files';
import { expect, newEmail, test } from './support/fixtures';
import { onboard, signIn } from './support/sign-in';

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, backend, newEmail());
  await onboard(page, { business: 'Indore Pulses Brokers', name: 'Anil' });
});

test('check 11: the confirmed deals export as a header and 3 rows, a comma quoted', async ({
  page,
}) => {
  for (const item of ['Chana, bold', 'Wheat', 'Maize', 'Soybean']) {
    await recordDeal(page, { item });
    await expect(page.getByRole('heading', { name: /#\d/ })).toBeVisible();
    if (item !== 'Maize') {
      await button(page, 'Mark confirmed').click();
      await expect(button(page, 'Mark confirmed')).toBeHidden();
    }
    await button(page, 'Back').click();
  }
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Confirmed' }).click();
  await button(page, 'Show 3 deals').click();
  await button(page, 'Export').click();
  await expect(page.getByText('3 rows').locator('..')).toContainText('Confirmed');

  const { name, bytes } = await download(page, 'Export CSV');
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const rest =
    ',,500,50,5850.00,per quintal,1462500.00,Shree Ganesh Dal Mill,Malwa Agro,Indore Pulses Brokers,,,Confirmed,Anil';
  expect(name).toBe(`deals_${today}.csv`);
  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeffDeal No,Date,Item,Quality,Bags,Bag Kg,Rate,Unit,Total,Buyer,Seller,Broker,Delivery,Payment,Status,Created By',
    `1,${today},"Chana, bold"${rest}`,
    `2,${today},Wheat${rest}`,
    `4,${today},Soybean${rest}`,
    '',
  ]);
});

test('export: with no rows there is nothing to tap', async ({ page }) => {
  await button(page, 'Export').click();
  await expect(page.getByText('0 rows')).toBeVisible();
  await expect(button(page, 'Export CSV')).toBeDisabled();
  await expect(button(page, 'Export Excel')).toBeDisabled();
});
