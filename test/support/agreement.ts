import { derivations } from '@dealbook/book/store/derivations';
import { fromStored } from '@dealbook/book/store/stored-row';
import { fieldsOf, may } from '@dealbook/domain/sync/synced-table';
import { syncedTables } from '@dealbook/domain/sync/tables';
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

/** Whatever order rows and their children came in, the computed columns must be up to date. */
async function expectFreshColumns(book, table, stored, rows) {
  const asStored = (value) => (typeof value === 'boolean' ? Number(value) : value);
  for (const { columns, compute } of derivations.filter((derived) => derived.table === table)) {
    const cells = (row) => columns.map((column) => [column, asStored(row[column])]);
    expect(stored.map(cells)).toEqual((await compute(rows, book)).map(cells));
  }
}

export async function expectLevel(server, book) {
  for (const table of syncedTables) {
    const stored = await book.db.selectFrom(table.name).selectAll().execute();
    const rows = stored.map((row) => fromStored(table, row));
    const onServer = await serverRows(server, book.scope.workspaceId, table);
    expect(byId(rows), table.name).toEqual(
      may(book.membership.role, 'read', table) ? byId(onServer) : {},
    );
    await expectFreshColumns(book, table, stored, rows);
  }
}
