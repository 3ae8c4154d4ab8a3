import { httpDevice, signInByCode } from '../../dev/http-device';
import { manualClock } from '../support/manual-clock';
import type { Backend } from './support/backend';
import { button, field, GANESH, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { join, onboard, signIn, tab } from './support/sign-in';

async function millOwner(backend: Backend) {
  const device = httpDevice(backend.url, manualClock(Date.now()));
  const { client, userId } = await signInByCode(device, newEmail('mill'), backend.emailedCode);
  const { workspace } = await client.createWorkspace(userId, {
    name: 'Dal Mill',
    ownerRole: 'seller',
    displayName: 'Ramesh',
    phone: '+919826012345',
  });
  return { client, userId, workspaceId: workspace.id };
}

test.beforeEach(({ backend, page }) => signIn(page, backend, newEmail()));

test('a link opens its screen, and Back then leads to the screen above it', async ({ page }) => {
  await onboard(page);
  await page.goto('/contacts/new');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/contacts');

  await page.goto('/no-such-page');
  await button(page, 'Go to Deals').click();
  await expect(page).toHaveURL('/');
});

test("a changed form asks before the browser's Back or the side bar leaves it", async ({
  page,
}) => {
  await onboard(page);
  await page.setViewportSize({ width: 1280, height: 800 });
  await tab(page, 'Contacts').click();
  await button(page, 'New contact').click();
  await field(page, 'Name').fill('Malwa');

  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Malwa');

  await tab(page, 'Deals').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/');
});

test('a removed member can copy the deals that never reached the owner', async ({
  backend,
  device,
  page,
}) => {
  device.allowConsoleError(/403/);
  const owner = await millOwner(backend);
  await join(page, (await owner.client.createInvite(owner)).code.toLowerCase());
  await expect(page.getByText('No deals yet')).toBeVisible();
  await device.goOffline();
  await recordDeal(page, { seller: null });

  const member = await backend.server.db
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', owner.workspaceId)
    .where('role', '=', 'staff')
    .executeTakeFirstOrThrow();
  await owner.client.removeMember(owner, member.id);
  await device.goOnline();
  await expect(page.getByRole('heading', { name: 'Access removed' })).toBeVisible();

  await page.reload();
  await button(page, 'Copy unsent deals').click();
  await expect
    .poll(device.clipboard)
    .toContain(
      `Buyer: ${GANESH.name}\nItem: Chana\nQuantity: 500 bags\nWeight of each: 50 kg\nRate: ₹5,850 per quintal`,
    );
  await button(page, 'Continue').click();
  await expect(page.getByText('Set up your book')).toBeVisible();
});
