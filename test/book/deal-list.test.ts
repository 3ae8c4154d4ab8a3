import { deleteDeal, setDealStatus } from '@dealbook/book/deals/change-deal';
import { itemChoices, partyChoices } from '@dealbook/book/deals/filter-choices';
import { countDeals } from '@dealbook/book/deals/filtered-deals';
import { isBookEmpty } from '@dealbook/book/deals/is-book-empty';
import { listDeals, type DealCursor } from '@dealbook/book/deals/list-deals';
import { saveSyncState } from '@dealbook/book/sync/sync-state';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { addDays } from '@dealbook/domain/dates/calendar-date';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addContact, addDeal, addParties, chanaDeal } from '../support/entries';
import { manualClock } from '../support/manual-clock';
import { testBook } from '../support/test-book';

async function smallBook() {
  const book = await testBook();
  const malwa = await addContact(book, 'Suresh Jain', { firm: 'Malwa Agro', city: 'Dewas' });
  const ganesh = await addContact(book, 'Shree Ganesh Dal Mill', { archived: true });
  const ramesh = await addContact(book, 'रमेश ट्रेडर्स');
  await addDeal(book, {
    sellerId: malwa,
    buyerId: ganesh,
    quality: 'Desi',
    dealDate: '2026-12-31',
  });
  await addDeal(book, {
    sellerId: ramesh,
    buyerId: malwa,
    item: 'Cotton',
    quality: '29 mm, 8% wet',
  });
  await addDeal(book, { sellerId: ganesh, buyerId: ramesh, item: 'CHANA', reference: 'SB_1042' });
  await book.sync();
  return { book, malwa };
}

async function numbers(book, filter) {
  return (await listDeals(book, filter)).deals.map(({ dealNo }) => dealNo);
}

describe('searching the deals', () => {
  it('finds an item that was first recorded after the previous search', async () => {
    const book = await testBook();
    const parties = await addParties(book);
    expect(await countDeals(book, { search: 'moong' })).toBe(0);

    await addDeal(book, { ...parties, item: 'Moong' });

    expect(await countDeals(book, { search: 'moong' })).toBe(1);
  });

  it.each([
    ['', [3, 2, 1]],
    ['suresh', [2, 1]],
    ['MALWA', [2, 1]],
    ['dewas', [2, 1]],
    ['chana', [3, 1]],
    ['चना', [3, 1]],
    ['desi', [1]],
    ['ramesh', [3, 2]],
    ['રમેશ', [3, 2]],
    ['chana  ramesh', [3]],
    ['malwa, ganesh', [1]],
    ['cotton ganesh', []],
    ['3', [3]],
    ['#1', [1]],
    ['# १', [1]],
    ['#', [3, 2, 1]],
    ['sb_1042', [3]],
    ['1042', [3]],
    ['%', [2]],
    ['_', [3]],
    ['s%2', []],
    ["'; --", []],
    ['9'.repeat(30), []],
  ])('for "%s" finds %j', async (search, found) => {
    const { book } = await smallBook();
    expect(await numbers(book, { search })).toEqual(found);
  });

  it('follows a party to its new name', async () => {
    const { book } = await smallBook();
    const [deal] = (await listDeals(book, { search: '#1' })).deals;
    const { contact } = deal.parties.seller;
    await book.write((writer) => writer.update(contactsTable, contact, { firm: 'Narmada Grains' }));
    expect(await numbers(book, { search: 'narmada' })).toEqual([2, 1]);
    expect(await numbers(book, { search: 'malwa' })).toEqual([]);
  });
});

describe('filtering the deals', () => {
  it('finds those that one member recorded', async () => {
    const { book, malwa } = await smallBook();
    const staff = await book.staffBook();
    await addDeal(staff, { sellerId: malwa, buyerId: await addContact(staff, 'Patel Steel') });
    await staff.sync();
    await book.sync();
    expect(await numbers(book, { createdBy: staff.membership.userId })).toEqual([4]);
    expect(await numbers(book, { createdBy: book.membership.userId })).toEqual([3, 2, 1]);
  });

  it('offers each item once, and archived parties too', async () => {
    const { book } = await smallBook();
    const labels = ({ rows }) => rows.map(({ label }) => label);
    expect(labels(await itemChoices(book, ''))).toEqual(['CHANA', 'Cotton']);
    expect(labels(await partyChoices(book, 'al'))).toEqual(['Malwa Agro', 'Shree Ganesh Dal Mill']);
  });

  it('pages and counts as a plain filter does, for common values and rare ones', async () => {
    const book = await testBook();
    const parties = [];
    for (const name of ['Malwa', 'Ganesh', 'Patel', 'Mehta']) {
      parties.push({ name, id: await addContact(book, name) });
    }
    const rows = Array.from({ length: 2600 }, (_, index) => {
      const [seller, buyer] = [parties[index % 19 ? 0 : 1], parties[index % 13 ? 2 : 3]];
      const entry = chanaDeal({
        dealDate: addDays('2026-12-01', (index * 7) % 30),
        item: index % 11 ? 'Chana' : 'Wheat',
        status: index % 17 ? 'delivered' : 'open',
        sellerId: seller.id,
        buyerId: buyer.id,
      });
      return { ...entry, index, words: [entry.item, seller.name, buyer.name] };
    });
    const ids = await book.write((writer) => writer.createAll(dealsTable, rows));
    rows.sort(
      (one, other) => other.dealDate.localeCompare(one.dealDate) || other.index - one.index,
    );

    const day = fc.nat(30).map((days) => addDays('2026-12-01', days));
    const filters = fc.record(
      {
        search: fc.constantFrom('Malwa', 'Mehta', 'Chana Patel', 'Wheat Malwa'),
        from: day,
        to: day,
        statuses: fc.subarray(['open', 'delivered'], { minLength: 1 }),
        contactId: fc.constantFrom(...parties.map(({ id }) => id)),
        item: fc.constantFrom('Chana', 'Wheat'),
      },
      { requiredKeys: [] },
    );
    const passes = (row, { search, from, to, statuses, contactId, item }) =>
      (!search || search.split(' ').every((word) => row.words.includes(word))) &&
      (!from || row.dealDate >= from) &&
      (!to || row.dealDate <= to) &&
      (!statuses || statuses.includes(row.status)) &&
      (!contactId || [row.sellerId, row.buyerId].includes(contactId)) &&
      (!item || row.item === item);

    const property = fc.asyncProperty(filters, async (filter) => {
      const expected = rows.filter((row) => passes(row, filter)).map(({ index }) => ids[index]);
      const first = await listDeals(book, filter, { limit: 50 });
      const second =
        first.next && (await listDeals(book, filter, { limit: 50, after: first.next }));
      const listed = [...first.deals, ...(second?.deals ?? [])].map(({ id }) => id);
      expect(listed).toEqual(expected.slice(0, 100));
      expect(await countDeals(book, filter)).toBe(expected.length);
      expect(await countDeals(book, filter, 10)).toBe(Math.min(expected.length, 10));
    });
    await fc.assert(property, {
      numRuns: 60,
      examples: [[{}], [{ search: 'Chana Patel' }], [{ item: 'Wheat' }]],
    });
  });
});

describe('changing a deal', () => {
  it('takes an open deal to delivered through confirmed', async () => {
    const { book } = await smallBook();
    const [deal] = (await listDeals(book, {})).deals;
    await setDealStatus(book, deal, 'delivered');
    await book.sync();
    expect(await numbers(await book.staffBook(), { statuses: ['delivered'] })).toEqual([3]);
  });

  it('hides a deleted deal from lists, searches, counts and choices', async () => {
    const { book } = await smallBook();
    const [cotton] = (await listDeals(book, { item: 'cotton' })).deals;
    await deleteDeal(book, cotton);
    expect(await numbers(book, {})).toEqual([3, 1]);
    expect(await numbers(book, { search: '#2' })).toEqual([]);
    expect(await countDeals(book, {})).toBe(2);
    expect((await itemChoices(book, 'cotton')).rows).toEqual([]);
  });
});

describe('the order within a day', () => {
  /** Deal #2 is recorded first, on a device that syncs last. Two more deals have no number yet. */
  async function createLateSyncedBook() {
    const clock = manualClock();
    const book = await testBook({ clock });
    const parties = await addParties(book);
    await book.sync();
    const staffBook = await book.staffBook();
    await addDeal(staffBook, { ...parties, item: 'Second' });
    await clock.advance(60_000);
    await addDeal(book, { ...parties, item: 'First' });
    for (const device of [book, staffBook, book]) await device.sync();
    await addDeal(book, { ...parties, item: 'Third' });
    await addDeal(book, { ...parties, item: 'Fourth' });
    return book;
  }

  it('is by descending number, with unnumbered deals first', async () => {
    expect(await numbers(await createLateSyncedBook(), {})).toEqual([null, null, 2, 1]);
  });

  it('holds across pages', async () => {
    const book = await createLateSyncedBook();
    const items: string[] = [];
    let after: DealCursor | null = null;
    for (let pageIndex = 0; pageIndex < 4; pageIndex += 1) {
      const { deals, next } = await listDeals(book, {}, { after, limit: 1 });
      items.push(...deals.map(({ item }) => item));
      after = next;
    }
    expect(items).toEqual(['Fourth', 'Third', 'Second', 'First']);
  });
});

describe('a book without deals', () => {
  it('is empty once it has been restored', async () => {
    expect(await isBookEmpty(await testBook())).toBe(true);
  });

  it('is not empty before its restore has finished', async () => {
    const book = await testBook();
    await saveSyncState(book.db, { cursor: null });

    expect(await isBookEmpty(book)).toBe(false);
  });
});
