import { findRow } from '@dealbook/book/store/read-rows';
import { dismissNotices, openNotices } from '@dealbook/book/sync/notices';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { expect, test } from 'vitest';
import { addContact, addDeal, addParties } from '../support/entries';
import { testBook } from '../support/test-book';

/** Two phones that both hold one deal. Each edit is a second later than the one before. */
async function twoPhones(fields = {}) {
  const owner = await testBook();
  const parties = await addParties(owner);
  const id = await addDeal(owner, { ...parties, ...fields });
  await owner.sync();
  const staff = await owner.staffBook();
  const deal = (book) => findRow(book.db, dealsTable, id);

  async function edit(book, edits, shown = deal(book)) {
    await book.clock.advance(1000);
    const row = await shown;
    await book.write((writer) => writer.update(dealsTable, row, edits));
  }

  /** Syncs in the given order, and gives the deal on which both then agree and who was told. */
  async function meet(first, second) {
    for (const book of [first, second, first]) await book.sync();
    expect(await deal(owner)).toEqual(await deal(staff));
    const told = [];
    if ((await openNotices(owner)).length > 0) told.push('owner');
    if ((await openNotices(staff)).length > 0) told.push('staff');
    return { ...(await deal(owner)), told };
  }

  return { owner, staff, parties, deal, edit, meet };
}

const inBothOrders = test.each([
  ['owner', 'staff'],
  ['staff', 'owner'],
]);

test('a corrected rate and a confirmation both hold', async () => {
  const { owner, staff, edit, meet } = await twoPhones();
  await edit(owner, { ratePaise: 590_000 });
  await edit(staff, { status: 'confirmed' });
  expect(await meet(owner, staff)).toMatchObject({
    ratePaise: 590_000,
    status: 'confirmed',
    told: [],
  });
});

inBothOrders('the later edit takes item and rate together, %s first', async (first, second) => {
  const phones = await twoPhones();
  await phones.edit(phones.owner, { item: 'Cotton' });
  await phones.edit(phones.staff, { ratePaise: 590_000 });
  expect(await phones.meet(phones[first], phones[second])).toMatchObject({
    item: 'Chana',
    ratePaise: 590_000,
    told: ['owner'],
  });
});

test('an edit of a value that was on screen is no conflict', async () => {
  const { owner, staff, edit, meet } = await twoPhones();
  await edit(owner, { ratePaise: 590_000 });
  await meet(owner, staff);
  await edit(staff, { ratePaise: 595_000 });
  await edit(staff, { ratePaise: 596_000 });
  expect(await meet(staff, owner)).toMatchObject({ ratePaise: 596_000, told: [] });
});

test('a form left open neither undoes nor silently beats what arrived meanwhile', async () => {
  const { owner, staff, deal, edit, meet } = await twoPhones();
  const shown = await deal(staff);
  await edit(owner, { ratePaise: 590_000, notes: 'Moisture 10%' });
  await meet(owner, staff);
  await edit(staff, { ...shown, notes: 'Call first' }, shown);
  expect(await meet(staff, owner)).toMatchObject({
    ratePaise: 590_000,
    notes: 'Call first',
    told: ['owner'],
  });
});

test('writing the value that is already there is no conflict', async () => {
  const { owner, staff, edit, meet } = await twoPhones();
  await edit(owner, { ratePaise: 590_000 });
  await edit(staff, { ratePaise: 590_000 });
  expect(await meet(staff, owner)).toMatchObject({ ratePaise: 590_000, told: [] });
});

inBothOrders(
  'cancel against deliver goes to the first to arrive, %s first',
  async (first, second) => {
    const phones = await twoPhones({ status: 'confirmed' });
    const statuses = { owner: 'cancelled', staff: 'delivered' };
    await phones.edit(phones.owner, { status: statuses.owner });
    await phones.edit(phones.staff, { status: statuses.staff });
    expect(await phones.meet(phones[first], phones[second])).toMatchObject({
      status: statuses[first],
      told: [second],
    });
  },
);

test('a legal "delivered" ignores clocks', async () => {
  const { owner, staff, edit, meet } = await twoPhones({ status: 'confirmed' });
  await edit(staff, { status: 'delivered' });
  for (const status of ['cancelled', 'open', 'confirmed']) await edit(owner, { status });
  expect(await meet(owner, staff)).toMatchObject({ status: 'delivered' });
});

inBothOrders(
  'a contact deleted and put on a deal ends up archived, %s first',
  async (first, second) => {
    const phones = await twoPhones();
    const { owner, staff, parties } = phones;
    const buyerId = await addContact(owner, 'Mehta Traders');
    await phones.meet(owner, staff);
    const contact = await findRow(owner.db, contactsTable, buyerId);
    await owner.write((writer) => writer.delete(contactsTable, contact));
    const dealId = await addDeal(staff, { ...parties, buyerId });
    await phones.meet(phones[first], phones[second]);
    expect(await findRow(owner.db, dealsTable, dealId)).toMatchObject({ dealNo: 2, buyerId });
    expect(await findRow(owner.db, contactsTable, buyerId)).toMatchObject({
      deleted: false,
      archived: true,
    });
  },
);

test('a dismissed notice stays dismissed', async () => {
  const { owner, staff, edit, meet } = await twoPhones();
  await edit(owner, { notes: 'Mine' });
  await edit(staff, { notes: 'Theirs' });
  await meet(owner, staff);
  await dismissNotices(
    owner,
    (await openNotices(owner)).map(({ id }) => id),
  );
  expect(await meet(owner, staff)).toMatchObject({ notes: 'Theirs', told: [] });
});
