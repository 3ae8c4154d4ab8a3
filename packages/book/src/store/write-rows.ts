import { fieldsOf, type SyncedRow, type SyncedTable } from '@dealbook/domain/sync/synced-table';
import { fieldValue } from '@dealbook/domain/sync/values';
import { sql, type RawBuilder } from 'kysely';
import type { BookTransaction, Derivation } from './derivation';
import { derivations } from './derivations';
import { jsonList, jsonRows } from './json-list';
import { readRows } from './read-rows';

/** Each row's `fields`, followed by its derived columns. */
async function cellsOf(
  transaction: BookTransaction,
  rows: readonly SyncedRow[],
  fields: readonly string[],
  derived: readonly Derivation[],
): Promise<unknown[][]> {
  const cells = rows.map((row) => fields.map((field) => fieldValue(row, field)));
  for (const derivation of derived) {
    (await derivation.compute(rows, transaction)).forEach((values, index) => {
      for (const column of derivation.columns) cells[index]?.push(fieldValue(values, column));
    });
  }
  return cells;
}

function assignments(columns: readonly string[], source: string): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql`${sql.id(column)} = ${sql.id(source, column)}`));
}

async function refreshParents(
  transaction: BookTransaction,
  table: SyncedTable,
  rows: readonly SyncedRow[],
): Promise<void> {
  const { parentField } = table;
  const stale = derivations.filter(({ dependsOn }) => dependsOn?.includes(table));
  const parent = stale[0]?.table;
  if (!parent || parentField === undefined) return;
  const ids = rows.map((row) => String(fieldValue(row, parentField)));
  const cells = await cellsOf(
    transaction,
    await readRows(transaction.db, parent, ids),
    ['id'],
    stale,
  );
  const columns = stale.flatMap((derivation) => derivation.columns);
  await sql`
    update ${sql.id(parent.name)} set ${assignments(columns, 'fresh')}
    from (${jsonRows(['id', ...columns], cells)}) as fresh
    where ${sql.id(parent.name, 'id')} = fresh.id`.execute(transaction.db);
}

/** Never replaces a row with an older version. */
export async function writeRows(
  transaction: BookTransaction,
  table: SyncedTable,
  rows: readonly SyncedRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const derived = derivations.filter((derivation) => derivation.table === table);
  const fields = fieldsOf(table);
  const columns = [...fields, ...derived.flatMap((derivation) => derivation.columns)];
  const updated = columns.filter((column) => column !== 'id');
  await sql`
    insert into ${sql.id(table.name)} (${sql.join(columns.map((column) => sql.id(column)))})
    ${jsonRows(columns, await cellsOf(transaction, rows, fields, derived))}
    on conflict (id) do update set ${assignments(updated, 'excluded')}
    where excluded.version >= version`.execute(transaction.db);
  await refreshParents(transaction, table, rows);
}

/** For rows that the server does not have. A row deleted by a user stays, as a tombstone. */
export async function eraseRows(
  transaction: BookTransaction,
  table: SyncedTable,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const rows = await readRows(transaction.db, table, ids);
  await sql`delete from ${sql.id(table.name)} where id in ${jsonList(ids)}`.execute(transaction.db);
  await refreshParents(transaction, table, rows);
}
