import { confirmWith, dealRow, expectListed, shownText } from './support/deal-list';
import { button, field, fillDeal, GANESH, MALWA, recordDeal } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { listedBook, ownersBook } from './support/listed-book';
import { generateInvite, goBack, openSetting, staffRow } from './support/settings';
import { join, onboard, signIn, tab, tryInvite } from './support/sign-in';

test("check 7: staff join by a code, see the owner's deals, and add one within 10 seconds", async ({
  backend,
  page,
  openDevice,
}) => {
  await signIn(page, backend, newEmail());
  await onboard(page);
  await recordDeal(page);
  await goBack(page);
  const code = await generateInvite(page);

  const { page: staff } = await openDevice();
  await signIn(staff, backend, newEmail('staff'));
  await join(staff, code.toLowerCase());
  await expect(dealRow(staff, 1)).toContainText('Chana');
  await expect(staffRow(page, 'Sunil Verma')).toContainText('Active');
  await expect(shownText(page, code)).toBeHidden();

  await goBack(page);
  await tab(page, 'Deals').click();
  await button(staff, 'New deal').click();
  await fillDeal(staff, {
    seller: MALWA,
    buyer: GANESH,
    item: 'Masoor',
    quantity: '200',
    rate: '6150',
  });
  await button(staff, 'Save').click();
  await expect(dealRow(page, 2)).toContainText('Masoor', { timeout: 10_000 });
});

test('check 8: removed staff see "Access removed", and their deals stay with the owner', async ({
  backend,
  page,
  openDevice,
}) => {
  const book = await listedBook(backend);
  const staff = await openDevice();
  staff.allowConsoleError(/status of 403/);
  await signIn(staff.page, backend, book.staff.email);
  await expectListed(staff.page, [4, 3, 2, 1]);

  await signIn(page, backend, book.owner.email);
  await openSetting(page, 'Staff Management');
  await button(page, 'Remove Sunil Verma').click();
  await confirmWith(page, 'Cancel');
  await expect(staffRow(page, 'Sunil Verma')).toContainText('Active');
  await button(page, 'Remove Sunil Verma').click();
  await confirmWith(page, 'Remove');
  await expect(staffRow(page, 'Sunil Verma')).toContainText('Removed');

  await expect(shownText(staff.page, 'Access removed')).toBeVisible();
  await staff.page.goto('/');
  await expect(shownText(staff.page, 'Access removed')).toBeVisible();

  await goBack(page);
  await tab(page, 'Deals').click();
  await dealRow(page, 4).click();
  await expect(shownText(page, /Created by Sunil Verma/)).toBeVisible();
});

test('a code is passed on by WhatsApp or the clipboard, and making one needs a connection', async ({
  backend,
  device,
  page,
}) => {
  await signIn(page, backend, (await ownersBook(backend)).email);
  const code = await generateInvite(page);
  await button(page, 'Copy code').click();
  await expect.poll(device.clipboard).toBe(code);
  await button(page, 'Send on WhatsApp').click();
  const message = await device.devPanel.lastMessage();
  expect(message?.text).toContain('Join Sharma and Sons on Deal Book');
  expect(message?.text).toContain(code);

  await device.goOffline();
  await button(page, 'Generate another code').click();
  await expect(shownText(page, /^Can't reach the server/)).toBeVisible();
});

for (const fate of ['used', 'expired']) {
  test(`a code that is ${fate} shows "Invite not valid"`, async ({
    backend,
    device,
    page,
    openDevice,
  }) => {
    const owner = await ownersBook(backend);
    const { code } = await owner.client.createInvite(owner.scope);
    if (fate === 'used') {
      const first = await openDevice();
      await signIn(first.page, backend, newEmail('first'));
      await join(first.page, code);
    } else {
      await backend.server.db
        .updateTable('invites')
        .set({ expiresAt: Date.now() })
        .where('workspaceId', '=', owner.scope.workspaceId)
        .execute();
    }

    device.allowConsoleError(/status of 4\d\d.*invite/);
    await signIn(page, backend, newEmail('late'));
    await tryInvite(page, code);
    await expect(shownText(page, 'Invite not valid')).toBeVisible();
  });
}

test('staff read the profile, and cannot manage staff even by its address', async ({
  backend,
  page,
}) => {
  await signIn(page, backend, (await listedBook(backend)).staff.email);
  await openSetting(page, 'Business Profile');
  await expect(shownText(page, 'Sharma and Sons')).toBeVisible();
  await expect(field(page, 'Firm name')).toBeHidden();
  await goBack(page);
  await expect(button(page, /^Account/)).toBeVisible();
  await expect(button(page, /^Staff Management/)).toBeHidden();

  await page.goto('/settings/staff');
  await expect(shownText(page, 'Not allowed')).toBeVisible();
  await expect(button(page, 'Generate invite code')).toBeHidden();
});
