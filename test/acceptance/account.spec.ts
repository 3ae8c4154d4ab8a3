import type { Page } from '@playwright/test';
import { confirmWith, dealRow, expectListed, shownText } from './support/deal-list';
import { addContact, button, field, GANESH, MALWA, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { listedBook } from './support/listed-book';
import { goBack, openSetting, staffRow } from './support/settings';
import { onboard, signIn, tab } from './support/sign-in';

const expectSignedOut = (page: Page) => expect(button(page, 'Send code')).toBeVisible();

/** Looks through the bytes of every file that the app has on the device. */
function deviceHolds(page: Page, text: string) {
  return page.evaluate(async (wanted) => {
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') folders.push(entry);
        else if ((await (await entry.getFile()).text()).includes(wanted)) return true;
      }
    }
    return false;
  }, text);
}

/** It tries again, since a file that changes while it is being read fails the read. */
const expectOnDevice = (page: Page, text: string, held: boolean) =>
  expect(async () => expect(await deviceHolds(page, text)).toBe(held)).toPass({ timeout: 10_000 });

test('check 10: signing in on a fresh install brings back every deal and contact', async ({
  backend,
  page,
  openDevice,
}) => {
  const email = newEmail();
  await signIn(page, backend, email);
  await onboard(page);
  for (const item of ['Chana', 'Masoor']) {
    await recordDeal(page, { item });
    await goBack(page);
  }
  await addContact(page, { name: 'रमेश ट्रेडर्स' });
  await openSetting(page, 'Account');
  await expect(button(page, /^Sync status/)).toContainText(/backed up/i);

  const { page: fresh } = await openDevice();
  await signIn(fresh, backend, email);
  await expectListed(fresh, [2, 1]);
  await dealRow(fresh, 1).click();
  await expect(shownText(fresh, '₹14,62,500')).toBeVisible();
  await goBack(fresh);
  await tab(fresh, 'Contacts').click();
  for (const name of [MALWA.name, GANESH.name, 'रमेश ट्रेडर्स']) {
    await expect(shownText(fresh, name)).toBeVisible();
  }
});

test('check 12: an owner who deletes the workspace starts again at Onboarding with no data', async ({
  backend,
  device,
  page,
}) => {
  const { owner } = await listedBook(backend);
  // Sync may ask once more in the moment between the deletion and its reply.
  device.allowConsoleError(/status of 401/);
  await signIn(page, backend, owner.email);
  await expectOnDevice(page, MALWA.name, true);
  await openSetting(page, 'Account', 'Delete my data');
  const erase = button(page, 'Delete workspace and account');
  await expect(button(page, /^Export/)).toBeVisible();
  await field(page, 'Workspace name').fill('Sharma');
  await expect(erase).toBeDisabled();
  await field(page, 'Workspace name').fill('sharma and sons ');
  await erase.click();
  await expect(shownText(page, 'Your data has been deleted')).toBeVisible();
  await expectOnDevice(page, MALWA.name, false);

  await signIn(page, backend, owner.email);
  await onboard(page);
  await expect(shownText(page, 'No deals yet')).toBeVisible();
  await tab(page, 'Contacts').click();
  await expect(shownText(page, 'No contacts yet')).toBeVisible();
});

test("deletion needs a connection, and reaches the staff's devices and the owner's others", async ({
  backend,
  device,
  page,
  openDevice,
}) => {
  const book = await listedBook(backend);
  const [staff, drawer] = [await openDevice(), await openDevice()];
  for (const [each, { email }] of [
    [device, book.owner],
    [drawer, book.owner],
    [staff, book.staff],
  ] as const) {
    each.allowConsoleError(/status of (401|410)/);
    await signIn(each.page, backend, email);
    await expectListed(each.page, [4, 3, 2, 1]);
  }
  await drawer.goOffline();
  await device.goOffline();
  await openSetting(page, 'Account', 'Delete my data');
  await field(page, 'Workspace name').fill('Sharma and Sons');
  await button(page, 'Delete workspace and account').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");

  await device.goOnline();
  await button(page, 'Delete workspace and account').click();
  await expect(shownText(staff.page, 'Workspace deleted')).toBeVisible();
  await expectOnDevice(staff.page, MALWA.name, false);

  await expectOnDevice(drawer.page, MALWA.name, true);
  await drawer.goOnline();
  await expectSignedOut(drawer.page);
  await expectOnDevice(drawer.page, MALWA.name, false);
});

test('staff who leave take their number with them, and their name stays on their deals', async ({
  backend,
  device,
  page,
  openDevice,
}) => {
  const book = await listedBook(backend);
  device.allowConsoleError(/status of 401/);
  await signIn(page, backend, book.staff.email);
  await openSetting(page, 'Account', 'Delete my data', 'Leave and delete my account');
  await confirmWith(page, 'Delete account');
  await expectSignedOut(page);
  await expectOnDevice(page, MALWA.name, false);

  const { page: owner } = await openDevice();
  await signIn(owner, backend, book.owner.email);
  await dealRow(owner, 4).click();
  await expect(shownText(owner, /Created by Sunil Verma/)).toBeVisible();
  await goBack(owner);
  await openSetting(owner, 'Staff Management');
  await expect(staffRow(owner, 'Sunil Verma')).toContainText('Removed');
  await expect(staffRow(owner, 'Sunil Verma')).not.toContainText('98930');
});

test('signing out with unsent changes asks first, and staying loses nothing', async ({
  backend,
  device,
  page,
}) => {
  const { owner } = await listedBook(backend);
  await signIn(page, backend, owner.email);
  await expectListed(page, [4, 3, 2, 1]);
  await device.goOffline();
  await recordDeal(page);
  await goBack(page);
  await openSetting(page, 'Account', 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change is not backed up');
  await confirmWith(page, 'Stay signed in');

  await device.goOnline();
  await expect(button(page, /^Sync status/)).toContainText(/backed up/i);
  await button(page, /^Sign out/).click();
  await confirmWith(page, 'Sign out');
  await expectSignedOut(page);
  await expectOnDevice(page, MALWA.name, false);
  await signIn(page, backend, owner.email);
  await expectListed(page, [5, 4, 3, 2, 1]);
});

test('unsent changes can be discarded to sign out offline', async ({ backend, device, page }) => {
  const { owner } = await listedBook(backend);
  await signIn(page, backend, owner.email);
  await expectListed(page, [4, 3, 2, 1]);
  await device.goOffline();
  await addContact(page, { name: 'Never Sent Traders' });
  await openSetting(page, 'Account', 'Sign out');
  await confirmWith(page, 'Discard and sign out');
  await expectSignedOut(page);
  await expectOnDevice(page, 'Never Sent Traders', false);
});

test('someone in onboarding can sign out, and can delete the account', async ({
  backend,
  page,
}) => {
  const email = newEmail();
  const accounts = backend.server.db.selectFrom('users').select('id').where('email', '=', email);
  await signIn(page, backend, email);
  await button(page, 'Sign out').click();
  await signIn(page, backend, email);
  expect(await accounts.execute()).toHaveLength(1);

  await button(page, 'Delete my account').click();
  await confirmWith(page, 'Delete account');
  await expectSignedOut(page);
  expect(await accounts.execute()).toEqual([]);
});
