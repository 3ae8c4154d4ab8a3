import { recordSampleForDemo } from '../../dev/sample-book/record-sample';
import { confirmWith, dealRow, shownText } from './support/deal-list';
import { button, recordDeal } from './support/entry';
import { exportFolder, exportForWeb } from './support/export-app';
import { expect, test } from './support/fixtures';
import { goBack, openSetting } from './support/settings';
import { askForCode } from './support/sign-in';

test.use({ webRoot: exportFolder('dev/demo') });

test.beforeAll(async () => {
  test.setTimeout(600_000);
  await recordSampleForDemo('http://localhost');
  await exportForWeb('dev/demo');
});

test('the demo opens on the sample, keeps a deal through a reload and a sign-out, and calls no server', async ({
  backend,
  page,
}) => {
  // While the sample is still loading.
  await page.reload();
  await expect(dealRow(page, 400)).toBeVisible({ timeout: 60_000 });
  await recordDeal(page, { quality: 'Kept' });
  await expect(shownText(page, 'Deal #401')).toBeVisible();

  await page.reload();
  await expect(shownText(page, 'Deal #401')).toBeVisible();
  await goBack(page);
  await openSetting(page, 'Account', 'Sign out');
  await confirmWith(page, 'Sign out');
  await expect(button(page, 'Send code')).toBeVisible();

  await page.reload();
  await askForCode(page, 'broker@example.com');
  await button(page, 'Dev panel').click();
  const line = await page.getByText(/^\d{6} for broker@example.com$/).innerText();
  await button(page, 'Dev panel').click();
  await page.getByLabel('6-digit code').fill(line.slice(0, 6));
  await expect(dealRow(page, 401)).toContainText('Kept', { timeout: 30_000 });
  expect(await backend.server.db.selectFrom('users').select('id').execute()).toEqual([]);
});
