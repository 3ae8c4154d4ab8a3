import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { sql } from 'kysely';
import { isAmong } from './json-list';
import type { BookDb } from './schema';
import { fromStored, type Stored } from './stored-row';

/** The rows, deleted ones too, whose `field` is one of `ids`, in the order of their own ids. */
export async function readRows<Row extends SyncedRow>(
  db: BookDb,
  table: SyncedTable<Row, object>,
  ids: readonly string[],
  field: keyof Row & string = 'id',
): Promise<Row[]> {
  const { rows } = await sql<Stored<Row>>`
    select * from ${sql.id(table.name)} where ${isAmong(table.name, field, ids)}
    order by id`.execute(db);
  return rows.map((row) => fromStored(table, row));
}

export async function findRow<Row extends SyncedRow>(
  db: BookDb,
  table: SyncedTable<Row, object>,
  id: string,
): Promise<Row | null> {
  return (await readRows(db, table, [id]))[0] ?? null;
}
