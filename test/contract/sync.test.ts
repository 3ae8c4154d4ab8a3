import { nextToSend } from '@dealbook/book/queue/pending-changes';
import { findRow } from '@dealbook/book/store/read-rows';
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

const dealColumn = (pages, field) =>
  pages.flatMap(({ tables }) => tables.find(({ name }) => name === 'deals')?.columns[field] ?? []);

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

  test('pages bring each deal once: a restore newest first, a pull up to the head', async () => {
    const book = await ownerBook();
    const { client, scope } = book;
    const parties = await addParties(book);
    const dates = ['2026-05-01', '2026-07-01', '2026-04-01', '2026-07-01', '2026-06-01'];
    for (const dealDate of dates) await addDeal(book, { ...parties, dealDate });
    await book.sync();

    const restored = [];
    do
      restored.push(
        await client.restore(scope, { head: null, after: restored.at(-1)?.next ?? null, limit: 3 }),
      );
    while (restored.at(-1).next);
    expect(restored[0].total).toBe(13);
    expect(dealColumn(restored, 'dealDate')).toEqual(dates.toSorted().reverse());

    const pulled = [];
    do
      pulled.push(
        await client.pull(scope, { head: null, cursor: pulled.at(-1)?.cursor ?? 0, limit: 3 }),
      );
    while (pulled.at(-1).cursor < pulled.at(-1).head.version);
    expect(dealColumn(pulled, 'dealNo').sort()).toEqual([1, 2, 3, 4, 5]);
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
