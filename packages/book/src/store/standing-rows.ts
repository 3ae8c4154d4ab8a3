import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { sql } from 'kysely';
import type { BookDb } from './schema';
import { fromStored, type Stored } from './stored-row';

/** The whole table but for its deleted rows, ordered by id. */
export async function standingRows<Row extends SyncedRow>(
  db: BookDb,
  table: SyncedTable<Row, object>,
): Promise<Row[]> {
  const { rows } = await sql<Stored<Row>>`
    select * from ${sql.id(table.name)} where deleted = 0 order by id`.execute(db);
  return rows.map((row) => fromStored(table, row));
}
