import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { addDeal, chanaDeal } from '../support/entries';
import { dealRow, expectListed, shownText } from './support/deal-list';
import { button } from './support/entry';
import { expect, test } from './support/fixtures';
import { listedBook, ownersBook } from './support/listed-book';
import { signIn, tab } from './support/sign-in';

test('an empty book says so and leads to the first deal', async ({ page, backend }) => {
  await signIn(page, backend, (await ownersBook(backend)).email);
  await expect(shownText(page, 'No deals yet')).toBeVisible();
  await button(page, 'Create a deal').click();
  await expect(page).toHaveURL('/deals/new');
});

test('search finds deals by party, item and number, and survives a reload', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, (await listedBook(backend)).owner.email);
  await expectListed(page, [4, 3, 2, 1]);
  const search = page.getByRole('searchbox');

  await search.pressSequentially('ramesh CHANA');
  await expectListed(page, [2]);
  await expect(page).toHaveURL(/CHANA/);
  await page.reload();
  await expect(search).toHaveValue('ramesh CHANA');
  await expectListed(page, [2]);

  await search.fill('#4');
  await expect(page).toHaveURL(/search=%234/);
  await page.reload();
  await expectListed(page, [4]);
  await search.fill('%41');
  await expect(shownText(page, 'No deals match')).toBeVisible();
  await expect(search).toHaveValue('%41');
  await button(page, 'Show all deals').click();
  await expect(search).toHaveValue('');
  await expectListed(page, [4, 3, 2, 1]);
});

test('the five filters combine with search, and go along to Export', async ({ page, backend }) => {
  await signIn(page, backend, (await listedBook(backend)).owner.email);

  await button(page, 'Filters').click();
  await page.getByLabel('From', { exact: true }).fill('2025-04-01');
  await page.getByLabel('To', { exact: true }).fill('2025-04-30');
  await expect(button(page, 'Show 3 deals')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Confirmed' }).click();
  await expect(button(page, 'Show 2 deals')).toBeVisible();
  await page.getByRole('radio', { name: 'Sunil Verma' }).click();
  await button(page, 'Show 1 deal').click();
  await expectListed(page, [4]);

  await button(page, /^By Sunil Verma, remove/).click();
  await page.getByRole('searchbox').fill('chana');
  await expectListed(page, [2]);
  await button(page, 'Clear search').click();

  await button(page, 'Filters').click();
  await button(page, 'Clear all').click();
  await button(page, 'Contact: Any contact').click();
  await expect(button(page, 'Malwa Agro')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search contacts' }).fill('ramesh');
  await expect(button(page, 'Malwa Agro')).toBeHidden();
  await button(page, 'रमेश ट्रेडर्स').click();
  await expect(button(page, 'Show 2 deals')).toBeVisible();
  await button(page, 'Item: Any item').click();
  await button(page, 'Wheat').click();
  await button(page, 'Show 1 deal').click();
  await expectListed(page, [3]);

  await button(page, 'Export').click();
  await expect(page).toHaveURL(/\/export\?contact=[\w-]+&item=Wheat$/);
});

test('a long list keeps its place after Back, and shows what changed', async ({
  page,
  backend,
}) => {
  const { owner, parties } = await listedBook(backend);
  const old = chanaDeal({ ...parties, dealDate: '2024-06-01' });
  await owner.write((writer) => writer.createAll(dealsTable, Array(100).fill(old)));
  await owner.sync();
  await signIn(page, backend, owner.email);
  await dealRow(page, 4).hover();

  await addDeal(owner, { ...parties, dealDate: '2025-05-01' });
  await owner.sync();
  await expect(dealRow(page, 105)).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(dealRow(page, 5)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await dealRow(page, 5).click();
  await expect(shownText(page, 'Deal #5')).toBeVisible();
  await page.goBack();
  await expect(tab(page, 'Deals')).toBeVisible();
  await expect(dealRow(page, 5)).toBeInViewport();

  await dealRow(page, 6).click();
  await button(page, 'Mark confirmed').click();
  await expect(button(page, 'Mark confirmed')).toBeHidden();
  await button(page, 'Back').click();
  await expect(dealRow(page, 6)).toContainText('Confirmed');
  await expect(dealRow(page, 6)).toBeInViewport();
});
