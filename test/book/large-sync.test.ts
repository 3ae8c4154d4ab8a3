import { randomBytes } from 'node:crypto';
import { openBook } from '@dealbook/book/book';
import { listDeals } from '@dealbook/book/deals/list-deals';
import { createLink } from '@dealbook/book/sync/link';
import { syncOnce } from '@dealbook/book/sync/sync-once';
import { readSyncState } from '@dealbook/book/sync/sync-state';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { ServiceError } from '@dealbook/domain/wire/errors';
import { MAX_PAGE_ROWS } from '@dealbook/domain/wire/sync';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openSqlite } from '../../dev/sqlite/sqlite-databases';
import { addDeal, addParties, chanaDeal } from '../support/entries';
import { testBook } from '../support/test-book';

const indexes = ({ db }) =>
  db
    .selectFrom('sqlite_schema')
    .select(['name', 'sql'])
    .where('type', '=', 'index')
    .orderBy('name')
    .execute();

/** A second device, whose restore stopped for good after its first full page, as at a kill. */
async function halfRestored() {
  const owner = await testBook();
  const { client, membership, clock } = owner;
  const parties = await addParties(owner);
  const deals = Array.from({ length: MAX_PAGE_ROWS + 600 }, (_, index) =>
    chanaDeal({ ...parties, ...(index % 1000 === 999 && { item: 'Tur', quality: 'Lemon' }) }),
  );
  await owner.write((writer) => writer.createAll(dealsTable, deals));
  await owner.sync();

  const book = await openBook({ database: openSqlite(':memory:'), membership, clock, randomBytes });
  onTestFinished(book.close);
  let pages = 0;
  const restore = (...call) =>
    ++pages > 2 ? new Promise(() => undefined) : client.restore(...call);
  void syncOnce(createLink(book, { ...client, restore }));
  await vi.waitUntil(
    async () => (await readSyncState(book.db)).restore?.done > MAX_PAGE_ROWS,
    50_000,
  );
  expect((await indexes(book)).length).toBeLessThan((await indexes(owner)).length);
  return { owner, book, client, parties };
}

test('searches are right in the midst of a large restore, and it ends with every index', async () => {
  const { owner, book, client, parties } = await halfRestored();
  const searches = ['tur', 'lemon malwa', '#3000'].map((search) => ({ search }));
  for (const filter of [...searches, { item: 'Tur' }, { contactId: parties.buyerId }]) {
    const found = await listDeals(book, filter);
    expect(found.deals).not.toEqual([]);
    expect(found).toEqual(await listDeals(owner, filter));
  }
  await syncOnce(createLink(book, client));
  expect(await indexes(book)).toEqual(await indexes(owner));
});

test('a large restore that cannot go on gets its indexes back meanwhile', async () => {
  const { owner, book, client } = await halfRestored();
  const restore = () => Promise.reject(new ServiceError('unreachable'));
  await expect(syncOnce(createLink(book, { ...client, restore }))).rejects.toThrow(ServiceError);
  expect(await indexes(book)).toEqual(await indexes(owner));
});

test("a device does not pull back what it pushed, yet misses nobody else's deal", async () => {
  const owner = await testBook();
  const parties = await addParties(owner);
  const pull = vi.spyOn(owner.client, 'pull');
  await owner.sync();
  expect(pull.mock.settledResults.map(({ value }) => value.tables)).toEqual([[]]);

  const staff = await owner.staffBook();
  await owner.sync();
  await addDeal(staff, parties);
  await staff.sync();
  await addDeal(owner, parties);
  await owner.sync();
  expect((await listDeals(owner, {})).deals).toHaveLength(2);
});
