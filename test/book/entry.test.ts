import { deleteContact } from '@dealbook/book/contacts/change-contact';
import { findContact } from '@dealbook/book/contacts/find-contacts';
import { deleteDeal } from '@dealbook/book/deals/change-deal';
import { beginDeal, beginEdit } from '@dealbook/book/entry/begin-deal';
import { createDraftWriter } from '@dealbook/book/entry/draft-writer';
import { listDrafts } from '@dealbook/book/entry/drafts';
import { doubtRate, itemHistory } from '@dealbook/book/entry/item-history';
import { partyChoices, partyFinder } from '@dealbook/book/entry/party-choices';
import { editDeal, recordDeal } from '@dealbook/book/entry/save-deal';
import { readSuggestions } from '@dealbook/book/entry/suggestions';
import { findRow } from '@dealbook/book/store/read-rows';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { beforeEach, describe, expect, it } from 'vitest';
import { addContact, addDeal, addParties, chanaDeal } from '../support/entries';
import { testBook } from '../support/test-book';

let book, parties;

beforeEach(async () => {
  book = await testBook();
  parties = await addParties(book);
});

const entry = (fields = {}) => chanaDeal({ ...parties, ...fields });
const read = (id) => findRow(book.db, dealsTable, id);
const add = async (fields = {}) => read(await addDeal(book, entry(fields)));

describe('the party picker', () => {
  it('offers the latest, then the frequent, then the category, then everyone else', async () => {
    const [once, often, latest] = [
      await addContact(book, 'Once'),
      await addContact(book, 'Regular'),
      await addContact(book, 'Today'),
    ];
    await addContact(book, 'A buyer', { categories: ['buyer'] });
    await addContact(book, 'Archived', { archived: true });
    for (const sellerId of [often, often, often, once, latest]) await add({ sellerId });

    const { rows } = await partyChoices(book, { side: 'seller', search: '' });
    expect(rows.map(({ name }) => name)).toEqual([
      'Today',
      'Regular',
      'Once',
      'Malwa Agro',
      'Shree Ganesh Dal Mill',
      'A buyer',
    ]);
  });

  it.each(['', 'ma', 'dal shree', 'ramesh', '0944', 'mills 11212', 'nobody'])(
    'are the same from memory as from the database for "%s"',
    async (search) => {
      await add({ sellerId: await addContact(book, 'रमेश ट्रेडर्स') });
      await addContact(book, 'Kaveri Mills', { phone: '+919443011212' });
      await addContact(book, 'Mahavir', { archived: true });
      const { rows } = await partyChoices(book, { side: 'seller', search });
      expect((await partyFinder(book, 'seller'))(search)).toEqual(rows.map(({ id }) => id));
    },
  );
});

describe('suggestions', () => {
  it('name each item and term once, and nothing from a deleted deal', async () => {
    await add({ item: 'chana', paymentTerms: '7 DAYS' });
    await add({ item: 'Wheat' });
    await add({ item: 'Chana', paymentTerms: '7 days' });
    await deleteDeal(book, await add({ item: 'Chnaa', deliveryTerms: 'Ex-godwn' }));
    expect(await readSuggestions(book)).toEqual({
      item: ['Chana', 'Wheat'],
      deliveryTerms: [],
      paymentTerms: ['7 days'],
    });
  });

  it("still hold last season's item", async () => {
    await add({ item: 'Mustard', dealDate: '2026-03-01' });
    await book.write((writer) => writer.createAll(dealsTable, Array(450).fill(entry())));
    expect((await readSuggestions(book)).item).toEqual(['Chana', 'Mustard']);
  });

  it('take no rate from a cancelled deal', async () => {
    await add();
    await add({ ratePaise: 58_500, status: 'cancelled' });
    expect((await itemHistory(book, ' CHANA')).deals).toMatchObject([{ ratePaise: 585_000 }]);
    expect(await doubtRate(book, entry({ ratePaise: 58_500 }))).toBe(585_000);
  });

  it("doubt an edited deal's rate only when it changes, and never against itself", async () => {
    const slip = await add({ ratePaise: 58_500 });
    expect(await doubtRate(book, entry(), slip)).toBeNull();
    await add();
    expect(await doubtRate(book, { ...slip, notes: 'Damaged lot' }, slip)).toBeNull();
    expect(await doubtRate(book, { ...slip, ratePaise: 59_000 }, slip)).toBe(585_000);
  });
});

describe('saving', () => {
  it("uses the book's spelling of the item and its quality", async () => {
    await add({ quality: 'Desi' });
    const id = await recordDeal(book, entry({ item: 'CHANA', quality: 'desi' }));
    expect(await read(id)).toMatchObject({ item: 'Chana', quality: 'Desi', status: 'open' });
  });

  it('lets an edit mend that spelling for the deals to come', async () => {
    await add({ item: 'tmt bar' });
    await editDeal(book, await add({ item: 'tmt bar' }), entry({ item: 'TMT bar' }));
    expect(await read(await recordDeal(book, entry({ item: 'Tmt Bar' })))).toMatchObject({
      item: 'TMT bar',
    });
  });
});

async function writeDraft(begun, fields) {
  const draftWriter = createDraftWriter(book, begun);
  await draftWriter.write({ ...begun.fresh, ...fields });
  return { ...begun, draftWriter };
}

const draftDeal = async (origin, fields) => writeDraft(await beginDeal(book, origin), fields);
const draftEdit = async ({ id }, fields) => writeDraft(await beginEdit(book, id), fields);

describe('a half-typed deal', () => {
  it('keeps the last of a burst of keystrokes', async () => {
    const { draftWriter, fresh } = await draftDeal({}, {});
    await Promise.all(['5', '58', '585'].map((rate) => draftWriter.write({ ...fresh, rate })));
    expect((await beginDeal(book, {})).unfinished).toMatchObject({ rate: '585' });
  });

  it('outlives a repeat that is typed and saved meanwhile', async () => {
    await draftDeal({}, { item: 'Moo' });
    const { draftKey } = await draftDeal({ repeat: (await add()).id }, { rate: '5900' });
    await recordDeal(book, entry(), draftKey);
    expect((await beginDeal(book, {})).unfinished).toMatchObject({ item: 'Moo' });
  });

  it('is taken up by New Deal even if it began as a repeat', async () => {
    await draftDeal({ repeat: (await add()).id }, { rate: '59' });
    expect((await beginDeal(book, {})).unfinished).toMatchObject({ item: 'Chana', rate: '59' });
  });

  it('stays when the save fails', async () => {
    const { draftKey } = await draftDeal({}, { item: 'Moo' });
    await expect(recordDeal(book, entry({ ratePaise: 0 }), draftKey)).rejects.toThrow();
    expect(await listDrafts(book)).toHaveLength(1);
  });

  it('goes when the form is emptied, and for good when it is discarded', async () => {
    const { draftWriter, fresh } = await draftDeal({}, { item: 'M' });
    await draftWriter.write(fresh);
    expect(await listDrafts(book)).toEqual([]);

    const lastKeystroke = draftWriter.write({ ...fresh, item: 'Mo' });
    draftWriter.discard();
    await lastKeystroke;
    expect(await listDrafts(book)).toEqual([]);
  });

  it('loses a party that was deleted meanwhile', async () => {
    await draftDeal({}, parties);
    await deleteContact(book, await findContact(book, parties.buyerId));
    expect((await beginDeal(book, {})).unfinished).toMatchObject({ ...parties, buyerId: null });
  });
});

describe('the draft of an edit', () => {
  it('is resumed over the changes that the deal received meanwhile', async () => {
    const deal = await add();
    await draftEdit(deal, { rate: '59' });
    await editDeal(book, deal, entry({ quantityMilli: 400_000 }));
    const begun = await beginEdit(book, deal.id);
    expect(begun?.unfinished).toMatchObject({ rate: '59', quantity: '400' });
  });

  it('is not resumed by New Deal, a repeat or the edit of another deal', async () => {
    const deal = await add();
    await draftEdit(deal, { rate: '59' });
    expect((await beginDeal(book, {})).unfinished).toBeNull();
    expect((await beginDeal(book, { repeat: deal.id })).unfinished).toBeNull();
    expect((await beginEdit(book, (await add()).id))?.unfinished).toBeNull();
  });

  it('is deleted by the save', async () => {
    const deal = await add();
    const { draftKey } = await draftEdit(deal, { rate: '5900' });
    await editDeal(book, deal, entry({ ratePaise: 590_000 }), draftKey);
    expect(await listDrafts(book)).toEqual([]);
  });

  it('is not listed once its deal is deleted', async () => {
    const deal = await add();
    await draftEdit(deal, { rate: '59' });
    await deleteDeal(book, deal);
    expect(await listDrafts(book)).toEqual([]);
  });
});
