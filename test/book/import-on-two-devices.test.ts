import { listDeals } from '@dealbook/book/deals/list-deals';
import { commitImport } from '@dealbook/book/import/commit-import';
import { countQueue } from '@dealbook/book/queue/pending-changes';
import { standingRows } from '@dealbook/book/store/standing-rows';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { expect, it } from 'vitest';
import { importFile, previewFile, unwatched } from '../support/imports';
import { manualClock } from '../support/manual-clock';
import { amend } from '../support/sending';
import { testBook } from '../support/test-book';

const ANSWERS = { status: 'open', billed: 'none' };
const REGISTER = [
  'Date,Seller,Buyer,Item,Bags,Rate/Bag',
  '6/1/27,Kisan Agro,Om Mill,Wheat,10,1300',
  '6/1/27,Kisan Agro,Om Mill,Wheat,10,1300',
].join('\n');

const readDeals = async (book) => (await listDeals(book, {})).deals.reverse();

async function openDevices() {
  const clock = manualClock();
  const owner = await testBook({ clock });
  return { clock, owner, staff: await owner.staffBook() };
}

async function syncInOrder(...books) {
  for (const book of books) await book.sync();
}

it('adds the deals and parties of one file once', async () => {
  const { owner, staff } = await openDevices();
  await importFile(owner, 'deals', REGISTER, ANSWERS);
  await importFile(staff, 'deals', REGISTER, ANSWERS);
  await syncInOrder(owner, staff);

  expect((await readDeals(staff)).map(({ dealNo }) => dealNo)).toEqual([1, 2]);
  expect(await standingRows(staff.db, contactsTable)).toHaveLength(2);
  expect(await countQueue(staff.db)).toEqual({ pending: 0, refused: 0 });
});

it('does not add the rows that a pull brought after the preview', async () => {
  const { owner, staff } = await openDevices();
  const plan = await previewFile(staff, 'deals', REGISTER, ANSWERS);
  await importFile(owner, 'deals', REGISTER, ANSWERS);
  await syncInOrder(owner, staff);
  await commitImport(staff, plan, unwatched);

  expect(await readDeals(staff)).toHaveLength(2);
  expect(await standingRows(staff.db, contactsTable)).toHaveLength(2);
});

it('adds the contacts of one file once', async () => {
  const { owner, staff } = await openDevices();
  const file = 'Name,City,Category\nOm Mill,Katni,Buyer\nOm Mill,Akola,Buyer';
  await importFile(owner, 'contacts', file);
  await importFile(staff, 'contacts', file);
  await syncInOrder(owner, staff);

  expect(await standingRows(staff.db, contactsTable)).toHaveLength(2);
});

it('adds only the appended rows of a later copy of the file', async () => {
  const { owner, staff } = await openDevices();
  await importFile(owner, 'deals', REGISTER, ANSWERS);
  await importFile(staff, 'deals', `${REGISTER}\n6/1/27,Kisan Agro,Om Mill,Maize,5,900`, ANSWERS);
  await syncInOrder(owner, staff);

  expect((await readDeals(staff)).map(({ item }) => item)).toEqual(['Wheat', 'Wheat', 'Maize']);
});

it('keeps the deals of two files that differ only in a party', async () => {
  const { owner, staff } = await openDevices();
  await importFile(owner, 'deals', REGISTER, ANSWERS);
  await importFile(staff, 'deals', REGISTER.replaceAll('Om Mill', 'Jai Mill'), ANSWERS);
  await syncInOrder(owner, staff);

  expect(await readDeals(staff)).toHaveLength(4);
});

it.each(['first', 'last'])(
  'keeps a correction that precedes the second import and syncs %s',
  async (position) => {
    const { clock, owner, staff } = await openDevices();
    await importFile(owner, 'deals', REGISTER, ANSWERS);
    await amend(owner, (await readDeals(owner))[0].id, { ratePaise: 135_000 });
    await clock.advance(60_000);
    await importFile(staff, 'deals', REGISTER, ANSWERS);
    await syncInOrder(...(position === 'first' ? [owner, staff] : [staff, owner, staff]));

    expect((await readDeals(staff)).map(({ ratePaise }) => ratePaise)).toEqual([135_000, 130_000]);
  },
);

it('keeps the answers of the import that syncs first', async () => {
  const { owner, staff } = await openDevices();
  await importFile(owner, 'deals', REGISTER, { ...ANSWERS, status: 'confirmed' });
  await importFile(staff, 'deals', REGISTER, ANSWERS);
  await syncInOrder(owner, staff);

  expect((await readDeals(staff)).map(({ status }) => status)).toEqual(['confirmed', 'confirmed']);
  expect(await countQueue(staff.db)).toEqual({ pending: 0, refused: 0 });
});

it('adds a deleted deal again on a device that was restored after the deletion', async () => {
  const owner = await testBook();
  await importFile(owner, 'deals', REGISTER, ANSWERS);
  const [deal] = await readDeals(owner);
  await owner.write((writer) => writer.delete(dealsTable, deal));
  await owner.sync();
  const staff = await owner.staffBook();
  await importFile(staff, 'deals', REGISTER, ANSWERS);
  await staff.sync();

  expect((await readDeals(staff)).map(({ dealNo }) => dealNo).sort()).toEqual([2, 3]);
});
