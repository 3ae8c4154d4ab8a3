import { setDealStatus } from '@dealbook/book/deals/change-deal';
import { listDeals } from '@dealbook/book/deals/list-deals';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { sql } from 'kysely';
import { chanaDeal } from '../support/entries';
import { confirmWith, dealRow, expectListed, shownText } from './support/deal-list';
import { button, recordDeal } from './support/entry';
import { expect, test } from './support/fixtures';
import { listedBook } from './support/listed-book';
import { signIn, tab } from './support/sign-in';

test('check 9: deals made offline are pending, and get their numbers on reconnecting', async ({
  page,
  device,
  backend,
}) => {
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await expectListed(page, [4, 3, 2, 1]);
  await device.goOffline();
  for (const item of ['Moong', 'Urad']) {
    await recordDeal(page, { item });
    await expect(page.getByRole('heading', { name: 'Pending #' })).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, new RegExp(`^${item}`))).toBeInViewport({ ratio: 1 });
  }

  await expect(page).toHaveURL('/');
  await page.reload();
  for (const name of ['Contacts', 'Deals'] as const) {
    await tab(page, name).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(shownText(page, 'Offline – 2 changes pending')).toBeVisible();
  }
  await expect(button(page, /Pending # · /)).toHaveCount(2);

  await device.goOnline();
  await expectListed(page, [6, 5, 4, 3, 2, 1]);
  await expect(dealRow(page, 5)).toContainText('Moong');
  await expect(shownText(page, /^Offline/)).toBeHidden();
});

test('the device that loses a conflict says "Deal updated elsewhere"', async ({
  page,
  device,
  backend,
}) => {
  const { owner, staff } = await listedBook(backend);
  await signIn(page, backend, owner.email);
  await dealRow(page, 4).click();
  await device.goOffline();
  await button(page, 'Cancel deal').click();
  await button(page, 'Back').click();
  await expect(shownText(page, 'Offline – 1 change pending')).toBeVisible();
  await expect(dealRow(page, 4).getByLabel('Not backed up yet')).toBeVisible();

  const [deal] = (await listDeals(staff, { search: '#4' })).deals;
  await setDealStatus(staff, deal, 'delivered');
  await staff.sync();
  await device.goOnline();

  await button(page, 'Deal updated elsewhere').click();
  await expect(shownText(page, 'Deal #4')).toBeVisible();
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await expect(dealRow(page, 4)).toContainText('Delivered');
  await expect(shownText(page, 'Deal updated elsewhere')).toBeHidden();
});

test('several lost conflicts are listed together and dismissed at once', async ({
  page,
  device,
  backend,
}) => {
  const { owner, staff } = await listedBook(backend);
  await signIn(page, backend, owner.email);
  await expectListed(page, [4, 3, 2, 1]);
  await device.goOffline();
  for (const deal of (await listDeals(staff, { statuses: ['confirmed'] })).deals) {
    await dealRow(page, Number(deal.dealNo)).click();
    await button(page, 'Cancel deal').click();
    await button(page, 'Back').click();
    await setDealStatus(staff, deal, 'delivered');
  }
  await staff.sync();
  await device.goOnline();

  await button(page, 'Deal updated elsewhere (+1 more)').click();
  await expect(button(page, /^Deal updated elsewhere/)).toHaveText([/#4 Toor dal/, /#2 Chana/]);
  await button(page, 'Dismiss all').click();
  await expect(button(page, /^Deal updated elsewhere/)).toHaveCount(0);
});

test('a refused change shows "Not allowed" until it is retried or discarded', async ({
  page,
  backend,
}) => {
  const { owner } = await listedBook(backend);
  // The screens offer nothing that the server refuses, so the role changes behind their back.
  const setRole = (role: string) =>
    sql`update members set role = ${role} where "userId" = ${owner.scope.userId}`.execute(
      backend.server.db,
    );
  await signIn(page, backend, owner.email);
  await dealRow(page, 3).click();
  await setRole('staff');

  await button(page, 'Reopen deal').click();
  await expect(shownText(page, 'Not allowed')).toBeVisible();
  await button(page, 'Discard').click();
  await confirmWith(page, 'Discard');
  await expect(shownText(page, 'Not allowed')).toBeHidden();
  await expect(shownText(page, 'Cancelled')).toBeVisible();

  await button(page, 'Delete deal').click();
  await button(page, 'Delete').click();
  await expect(dealRow(page, 3)).toContainText('Not allowed');
  await button(page, '1 change was not accepted').click();
  await expect(shownText(page, 'Delete deal: #3 Wheat')).toBeVisible();
  await setRole('owner');
  await button(page, 'Retry').click();
  await expect(shownText(page, 'Everything is backed up')).toBeVisible();
  await button(page, 'Back').click();
  await expectListed(page, [4, 2, 1]);
});

test('the list can be used while the restore shows its progress', async ({
  page,
  device,
  backend,
}) => {
  const { owner, parties } = await listedBook(backend);
  const old = chanaDeal({ ...parties, dealDate: '2024-06-01' });
  await owner.write((writer) => writer.createAll(dealsTable, Array(600).fill(old)));
  await owner.sync();
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await device.context.route('**/restore', async (route) => {
    if (route.request().postDataJSON().after) await released;
    await route.continue();
  });

  await signIn(page, backend, owner.email);
  const progress = page.getByRole('progressbar', { name: 'Restoring your book' });
  await page.getByRole('searchbox').fill('toor');
  await expectListed(page, [4]);
  await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  release();
  await expect(progress).toBeHidden();
});
