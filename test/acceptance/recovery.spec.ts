import type { Page } from '@playwright/test';
import { expectListed, shownText } from './support/deal-list';
import { button, field, recordDeal } from './support/entry';
import { expect, test } from './support/fixtures';
import { listedBook } from './support/listed-book';
import { openSetting } from './support/settings';
import { signIn } from './support/sign-in';

const getHeaderNotice = (page: Page) => button(page, 'Your book is not being backed up');

/** Leaves one unsent deal on the device, deletes the user's rows on the server, and signs in again. */
async function loseMembership({ device, backend }, { email, scope }) {
  const { page } = device;
  const { db } = backend.server;
  device.allowConsoleError(/status of 40[139]/);
  await signIn(page, backend, email);
  await expectListed(page, [4, 3, 2, 1]);
  await device.goOffline();
  await recordDeal(page, { item: 'Moong' });
  await button(page, 'Back').click();

  await db.deleteFrom('workspaces').where('ownerUserId', '=', scope.userId).execute();
  await db.deleteFrom('members').where('userId', '=', scope.userId).execute();
  await db.deleteFrom('users').where('id', '=', scope.userId).execute();
  await device.goOnline();
  await signIn(page, backend, email);
}

test('recovery: an owner puts a lost workspace back', async ({
  page,
  device,
  backend,
  openDevice,
}) => {
  const { owner } = await listedBook(backend);
  await loseMembership({ device, backend }, owner);
  await getHeaderNotice(page).click();
  await button(page, 'Put my book back').click();
  await expect(shownText(page, 'Everything is backed up')).toBeVisible();

  const { page: newPage } = await openDevice();
  await signIn(newPage, backend, owner.email);
  await expectListed(newPage, [5, 4, 3, 2, 1]);
});

test('recovery: lost staff join again and keep their unsent deal', async ({
  page,
  device,
  backend,
}) => {
  const { owner, staff } = await listedBook(backend);
  await loseMembership({ device, backend }, staff);
  await getHeaderNotice(page).click();
  const { code } = await owner.client.createInvite(owner.scope);
  await field(page, 'Invite code').fill(code);
  await button(page, 'Join').click();
  await expect(shownText(page, 'Everything is backed up')).toBeVisible();
  await button(page, 'Back').click();
  await expectListed(page, [5, 4, 3, 2, 1]);
});

test('recovery: signing out warns that the server has lost the book', async ({
  page,
  device,
  backend,
}) => {
  await loseMembership({ device, backend }, (await listedBook(backend)).owner);
  await expect(getHeaderNotice(page)).toBeVisible();
  await openSetting(page, 'Account');
  await button(page, /^Sign out/).click();
  await expect(shownText(page, 'Your book is not backed up')).toBeVisible();
});
