import { may, type SyncedRow, type SyncedTable } from '@dealbook/domain/sync/synced-table';
import { syncedTables } from '@dealbook/domain/sync/tables';
import type { Change } from '@dealbook/domain/wire/sync';
import { sql } from 'kysely';
import type { Book } from '../book';
import { enqueue, markRefused } from '../queue/pending-changes';
import { readServerCopies } from '../queue/server-copies';
import { fromStored, type Stored } from '../store/stored-row';
import type { Link } from './link';
import { sendBatch } from './push';
import { markRowsStale } from './stale-rows';
import { readSyncState, saveSyncState, type SyncState } from './sync-state';

type Rewind = NonNullable<SyncState['rewind']>;

/** The server was put back on an older backup, so this device may hold rows that it has lost. */
export function beginRewind(book: Book): Promise<void> {
  return book.transact(async ({ db }) => {
    const { head, rewind } = await readSyncState(db);
    const restarted = { lostHead: rewind?.lostHead ?? head, tablesDone: 0, rowsDone: 0 };
    await saveSyncState(db, { head: null, cursor: null, restore: null, rewind: restarted });
  });
}

/**
 * The highest number goes first. That way a row whose number was taken meanwhile is
 * renumbered above all the others instead of taking its neighbour's.
 */
async function nextOffers(
  { book, batches }: Link,
  table: SyncedTable,
  skip: number,
): Promise<Change[]> {
  const { rows } = await sql<Stored<SyncedRow>>`
    select * from ${sql.id(table.name)} where version != 0
    order by ${sql.id(table.numberField ?? 'id')} desc, id
    limit ${batches.size()} offset ${skip}`.execute(book.db);
  const copies = await readServerCopies(
    book.db,
    table,
    rows.map(({ id }) => id),
  );
  return rows.map((stored) => {
    const row = copies.get(stored.id) ?? fromStored(table, stored);
    return {
      id: book.newId(),
      table: table.name,
      rowId: row.id,
      op: 'offer',
      at: row.updatedAt,
      values: { ...row },
      bases: {},
    };
  });
}

async function offerBatch(link: Link, table: SyncedTable, rewind: Rewind): Promise<Rewind> {
  const offers = await nextOffers(link, table, rewind.rowsDone);
  if (offers.length === 0) return { ...rewind, tablesDone: rewind.tablesDone + 1, rowsDone: 0 };
  const { head, answers } = await sendBatch(link, offers);
  const advanced = { ...rewind, rowsDone: rewind.rowsDone + answers.length };
  await link.book.transact(async ({ db }) => {
    for (const { change, refusal, row } of answers) {
      if (!refusal || row) continue;
      // This is the only copy left, so it stays in view as a refused change.
      await enqueue(db, [change]);
      await markRefused(db, change.id, refusal);
    }
    await saveSyncState(db, { head, rewind: advanced });
  });
  return advanced;
}

/** After a rewind, hands every saved row back ahead of the queue. A fresh restore follows. */
export async function offerSavedRows(link: Link): Promise<void> {
  const { book } = link;
  let { rewind } = await readSyncState(book.db);
  if (!rewind) return;
  const { role } = book.membership;
  const tables = syncedTables.filter(
    (table) => may(role, 'create', table) || may(role, 'update', table),
  );
  for (let table = tables[rewind.tablesDone]; table; table = tables[rewind.tablesDone]) {
    rewind = await offerBatch(link, table, rewind);
  }
  await book.transact(async ({ db }) => {
    await markRowsStale(db);
    await saveSyncState(db, { rewind: null });
  });
}
