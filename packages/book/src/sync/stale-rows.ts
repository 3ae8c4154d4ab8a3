import { syncedTables } from '@dealbook/domain/sync/tables';
import { sql } from 'kysely';
import type { BookTransaction } from '../store/derivation';
import type { BookDb } from '../store/schema';
import { eraseRows } from '../store/write-rows';

/** Below every real version, so that whatever the rewound server sends replaces the row. */
const STALE = sql.lit(-1);

/** The rows stay in view while the book is restored over them. */
export async function markRowsStale(db: BookDb): Promise<void> {
  for (const { name } of syncedTables) {
    await sql`update ${sql.id(name)} set version = ${STALE} where version > 0`.execute(db);
  }
  await sql`update serverCopies set row = json_set(row, '$.version', ${STALE})`.execute(db);
}

/** After a restore, a row that is still stale is one that the server does not have. */
export async function eraseStaleRows(transaction: BookTransaction): Promise<void> {
  for (const table of syncedTables) {
    const { rows } = await sql<{ id: string }>`
      select id from ${sql.id(table.name)}
      where version = ${STALE} and id not in (select rowId from pendingChanges)`.execute(
      transaction.db,
    );
    await eraseRows(
      transaction,
      table,
      rows.map(({ id }) => id),
    );
  }
}
