import { addContact, addDeal } from '../support/entries';
import { confirmWith, dealRow, expectListed, shownText } from './support/deal-list';
import { button } from './support/entry';
import { expect, test } from './support/fixtures';
import { listedBook, ownersBook } from './support/listed-book';
import { signIn } from './support/sign-in';

test("a seller's deal shows every field, and a total only where there is one", async ({
  page,
  backend,
}) => {
  const mill = await ownersBook(backend, 'seller');
  const sale = { dealDate: '2025-04-01', buyerId: await addContact(mill, 'Mehta Traders') };
  const terms = {
    deliveryTerms: 'Ex-godown',
    paymentTerms: '7 days',
    notes: '<b>Dry</b>',
    reference: 'SB-7',
  };
  await addDeal(mill, { ...sale, ...terms, brokerId: await addContact(mill, 'Om Brokers') });
  const unweighed = await addDeal(mill, { ...sale, unitWeightGrams: null });
  const byBale = await addDeal(mill, { ...sale, rateUnit: 'per_bale' });
  await mill.sync();
  await signIn(page, backend, mill.email);

  await expect(dealRow(page, 1)).toContainText('To Mehta Traders · via Om Brokers');
  await dealRow(page, 1).click();
  const facts = [
    '500 bags × 50 kg at ₹5,850 per quintal',
    '₹14,62,500',
    '1 Apr 2025',
    'Sharma and Sons',
  ];
  for (const fact of [...facts, ...Object.values(terms), /^Created by you · updated /]) {
    await expect(shownText(page, fact)).toBeVisible();
  }

  await page.goto(`/deals/${unweighed}`);
  await expect(shownText(page, '—')).toBeVisible();
  await page.goto(`/deals/${byBale}`);
  await expect(shownText(page, 'Deal #3')).toBeVisible();
  await expect(shownText(page, /^(—|Estimated total)$/)).toBeHidden();
});

test('the owner cancels, reopens, confirms and delivers a deal', async ({ page, backend }) => {
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await dealRow(page, 1).click();

  await button(page, 'Cancel deal').dblclick();
  await expect(shownText(page, 'Cancelled')).toBeVisible();
  await button(page, 'Reopen deal').click();
  await button(page, 'Mark confirmed').click();
  await expect(shownText(page, 'Confirmed')).toBeVisible();
  await button(page, 'Mark delivered').click();
  await button(page, 'Not yet').click();
  await button(page, 'Mark delivered').click();
  await confirmWith(page, 'Mark delivered');

  await expect(button(page, 'Cancel deal')).toBeHidden();
  await button(page, 'Back').click();
  await expect(dealRow(page, 1)).toContainText('Delivered');
});

test('only the owner deletes a deal, and whoever has it open is told', async ({
  page,
  backend,
  openDevice,
}) => {
  const { owner, staff } = await listedBook(backend);
  const { page: staffPage } = await openDevice();
  await signIn(staffPage, backend, staff.email);
  await dealRow(staffPage, 3).click();
  await expect(shownText(staffPage, /^Created by Ramesh Sharma/)).toBeVisible();
  await expect(button(staffPage, 'Delete deal')).toBeDisabled();
  await expect(button(staffPage, 'Reopen deal')).toBeHidden();

  await signIn(page, backend, owner.email);
  await dealRow(page, 3).click();
  await button(page, 'Delete deal').click();
  await button(page, 'Delete').click();
  await expectListed(page, [4, 2, 1]);
  await expect(shownText(staffPage, 'This deal was deleted')).toBeVisible();

  await page.goto('/deals/mistyped');
  await expect(shownText(page, 'Deal not found')).toBeVisible();
  await button(page, 'Go to Deals').click();
  await expectListed(page, [4, 2, 1]);
});

test('desk: the list stands beside the open deal through Back and a reload', async ({
  backend,
  openDevice,
}) => {
  const { page } = await openDevice({ viewport: { width: 1280, height: 800 } });
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await page.getByRole('searchbox').fill('chana');
  await expectListed(page, [2, 1]);
  await dealRow(page, 1).click();
  await expect(shownText(page, 'Deal #1')).toBeVisible();
  await dealRow(page, 2).click();
  await expect(dealRow(page, 2)).toHaveAttribute('aria-current', 'true');

  await page.goBack();
  await expect(shownText(page, 'No deal open')).toBeVisible();
  await expectListed(page, [2, 1]);

  await dealRow(page, 2).click();
  await page.getByRole('searchbox').fill('ramesh');
  await expect(page).toHaveURL(/\/deals\/[\w-]+\?search=ramesh$/);
  await page.reload();
  await expect(shownText(page, 'Deal #2')).toBeVisible();
  await expectListed(page, [3, 2]);

  await button(page, 'Edit').click();
  await expectListed(page, []);
  await button(page, 'Back').click();
  await expectListed(page, [3, 2]);

  await page.setViewportSize({ width: 899, height: 800 });
  await expectListed(page, []);
  await expect(shownText(page, 'Deal #2')).toBeVisible();
});
