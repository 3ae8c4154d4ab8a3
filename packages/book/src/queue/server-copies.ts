import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { sql } from 'kysely';
import { jsonList, jsonRows } from '../store/json-list';
import type { BookDb } from '../store/schema';

/** Keeps each row as the server's copy, unless one is kept already. */
export async function keepServerCopies(
  db: BookDb,
  table: SyncedTable,
  rows: readonly SyncedRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const copies = rows.map((row) => [table.name, row.id, row]);
  await sql`
    insert into serverCopies (tableName, rowId, row)
    ${jsonRows(['tableName', 'rowId', 'row'], copies)}
    on conflict do nothing`.execute(db);
}

export async function readServerCopies(
  db: BookDb,
  table: SyncedTable,
  ids: readonly string[],
): Promise<Map<string, SyncedRow>> {
  const copies = await db
    .selectFrom('serverCopies')
    .select(['rowId', 'row'])
    .where('tableName', '=', table.name)
    .where('rowId', 'in', jsonList(ids))
    .execute();
  return new Map(copies.map(({ rowId, row }) => [rowId, JSON.parse(row) as SyncedRow]));
}

export async function dropServerCopies(
  db: BookDb,
  table: SyncedTable,
  ids: readonly string[],
): Promise<void> {
  await db
    .deleteFrom('serverCopies')
    .where('tableName', '=', table.name)
    .where('rowId', 'in', jsonList(ids))
    .execute();
}
