import { fromStored } from '@dealbook/book/store/stored-row';
import { fieldsOf } from '@dealbook/domain/sync/synced-table';
import { readableTables } from '@dealbook/domain/sync/tables';
import { expect } from 'vitest';

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

/** Read straight from PostgreSQL, so that a fault in pulling cannot hide itself. */
export function serverRows(server, workspaceId, table) {
  return server.db
    .selectFrom(table.name)
    .select(fieldsOf(table))
    .where('workspaceId', '=', workspaceId)
    .execute();
}

export async function expectLevel(server, book) {
  for (const table of readableTables(book.membership.role)) {
    const stored = await book.db.selectFrom(table.name).selectAll().execute();
    const onServer = await serverRows(server, book.scope.workspaceId, table);
    expect(byId(stored.map((row) => fromStored(table, row))), table.name).toEqual(byId(onServer));
  }
}
