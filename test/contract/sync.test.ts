import { nextToSend } from '@dealbook/book/queue/pending-changes';
import { findRow } from '@dealbook/book/store/read-rows';
import { readSyncState } from '@dealbook/book/sync/sync-state';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addDeal, addParties, chanaDeal } from '../support/entries';
import { describeContract } from './backends';

async function pushQueued({ client, scope, db, deviceId, clock }) {
  const changes = await nextToSend(db, 100);
  return (
    await client.push(scope, { deviceId, now: clock.now(), head: null, lostHead: null, changes })
  ).results;
}

const getColumn = (pages, table, field) =>
  pages.flatMap(({ tables }) => tables.find(({ name }) => name === table)?.columns[field] ?? []);

describeContract(({ ownerBook, staffBook }) => {
  test('a deal reaches another device whole, with its number and its maker', async () => {
    const owner = await ownerBook();
    const fields = {
      ...(await addParties(owner)),
      item: 'तुअर "दाल", \\ 🌾',
      quantityMilli: 1e9,
      unitWeightGrams: 99_999,
      ratePaise: 9_999_999,
      rateUnit: 'per_kg',
      brokerage: { buyer: { basis: 'percent', rateMilli: 500 }, seller: null },
    };
    const id = await addDeal(owner, fields);
    await owner.sync();
    const staff = await staffBook(owner);
    expect(await findRow(staff.db, dealsTable, id)).toMatchObject({
      ...chanaDeal(fields),
      dealNo: 1,
      createdBy: owner.scope.userId,
    });
  });

  test('each change gets its own verdict, and the same one when it is sent again', async () => {
    const staff = await staffBook(await ownerBook());
    const parties = await addParties(staff);
    const deal = await findRow(staff.db, dealsTable, await addDeal(staff, parties));
    await staff.write((writer) => writer.delete(dealsTable, deal));
    await addDeal(staff, { ...parties, buyerId: null });
    await addDeal(staff, { ...parties, buyerId: staff.newId() });
    await addDeal(staff, parties);

    const results = await pushQueued(staff);
    expect(results.slice(2).map(({ refusal, row }) => refusal ?? row.dealNo)).toEqual([
      1,
      'not_allowed',
      'invalid',
      'missing',
      2,
    ]);
    expect(await pushQueued(staff)).toEqual(results);
  });

  test.each([1, 3, 100])(
    'a restore in pages of %i returns every row once, the newest deals first',
    async (limit) => {
      const book = await ownerBook();
      const parties = await addParties(book);
      const dates = ['2026-05-01', '2026-07-01', '2026-04-01', '2026-07-01', '2026-07-01'];
      for (const dealDate of dates) await addDeal(book, { ...parties, dealDate });
      await book.sync();

      const pages = [];
      do {
        const after = pages.at(-1)?.next ?? null;
        pages.push(await book.client.restore(book.scope, { head: null, after, limit }));
      } while (pages.at(-1).next);
      const ids = pages.flatMap(({ tables }) => tables.flatMap(({ columns }) => columns.id));
      expect([pages[0].total, new Set(ids).size]).toEqual([13, 13]);
      expect(getColumn(pages, 'deals', 'dealDate')).toEqual(dates.toSorted().reverse());
      expect(getColumn(pages, 'contacts', 'categories')).toEqual(
        Array(2).fill(['buyer', 'seller']),
      );
    },
  );

  test('a pull returns each row after the cursor once, in pages up to the head', async () => {
    const book = await ownerBook();
    const parties = await addParties(book);
    await book.sync();
    const { head } = await readSyncState(book.db);
    for (let count = 0; count < 5; count++) await addDeal(book, parties);
    await book.sync();

    const first = await book.client.pull(book.scope, { head, cursor: head.version, limit: 3 });
    const second = await book.client.pull(book.scope, { head, cursor: first.cursor, limit: 3 });
    expect(first.tables.map(({ name }) => name)).toEqual(['deals']);
    expect(getColumn([first, second], 'deals', 'dealNo').sort()).toEqual([1, 2, 3, 4, 5]);
    expect(second.cursor).toBe(second.head.version);
  });

  test('a listener hears of its own workspace alone, until that is deleted', async () => {
    const [owner, stranger] = [await ownerBook(), await ownerBook()];
    const staff = await staffBook(owner);
    const events = [];
    onTestFinished(
      staff.client.listen(staff.scope, {
        onEvent: (event) => events.push(event),
        onClose: () => events.push('closed'),
      }),
    );
    const untilHeard = (count) => vi.waitFor(() => expect(events).toHaveLength(count), 20_000);
    await untilHeard(1);
    for (const book of [stranger, owner]) await addParties(book).then(book.sync);
    await untilHeard(2);
    await owner.client.deleteWorkspace(owner.scope);
    await untilHeard(3);
    expect(events).toEqual([
      { type: 'ready' },
      { type: 'change', tables: ['contacts'], version: 9 },
      'closed',
    ]);
  });
});
