import { button, field, GANESH, MALWA, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { bubble, openPreview, sendTo } from './support/sharing';
import { onboard, signIn } from './support/sign-in';

let dealPath: string;

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, backend, newEmail());
  await onboard(page);
  dealPath = `/deals/${await recordDeal(page)}`;
  await page.goto('/settings/templates');
  await button(page, /^Buyer/).click();
});

test('check 5: a line whose value is empty is left out of the message', async ({
  page,
  device,
}) => {
  await field(page, 'Template').fill('Item: {item}\nQuality: {quality}');
  await button(page, 'Save').click();
  await expect(button(page, /^Buyer/)).toContainText('Customised');

  await page.goto(dealPath);
  await openPreview(page, GANESH);
  await expect(bubble(page)).toHaveText('Item: Chana');
  await button(page, 'Back').click();
  expect((await sendTo(device, GANESH)).text).toBe('Item: Chana');
  expect((await sendTo(device, MALWA)).text).toContain('*Sale confirmation*');
});

test('templates: placeholders go in at the cursor, and the preview follows', async ({ page }) => {
  const body = field(page, 'Template');
  await body.fill('Sold  today');
  for (let step = 0; step < ' today'.length; step++) await body.press('ArrowLeft');
  await button(page, 'Quantity, insert').click();
  await page.keyboard.type(' of ');
  await button(page, 'Item, insert').click();
  await button(page, 'Deal no., insert').click();
  await expect(body).toHaveValue('Sold {quantity} of {item}{dealNo} today');
  await expect(bubble(page, 'Preview')).toHaveText('Sold 500 bags of Chana1 today');
});

test('templates: the editor warns, holds the limit and resets', async ({ page }) => {
  const body = field(page, 'Template');
  const standard = await body.inputValue();
  await body.fill('x'.repeat(2003));
  await expect(
    page.getByText('A template holds at most 2,000 characters. Remove 3.'),
  ).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await body.fill('{itme}\n{item} {quality}');
  await expect(page.getByText('{itme} is not a known placeholder')).toBeVisible();
  await expect(page.getByText('When {quality} is empty')).toBeVisible();
  await expect(bubble(page, 'Preview')).toHaveText('{itme}');
  await button(page, 'Save').click();

  await button(page, /^Buyer.*Customised/).click();
  await button(page, 'Reset to default').click();
  await button(page, 'Reset').click();
  await expect(button(page, /^Buyer/)).not.toContainText('Customised');
  await button(page, /^Buyer/).click();
  await expect(body).toHaveValue(standard);
});
