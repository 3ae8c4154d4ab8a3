import { fieldsOf, type SyncedRow, type SyncedTable } from '@dealbook/domain/sync/synced-table';
import { fieldValue } from '@dealbook/domain/sync/values';
import { sql } from 'kysely';
import {
  executeInBatches,
  formatAssignments,
  formatColumnList,
  type Layout,
} from './bulk-statement';
import type { BookTransaction } from './derivation';
import { derivations } from './derivations';
import { jsonList } from './json-list';
import { readRows } from './read-rows';
import { fromStored, type Stored } from './stored-row';

function getFullLayout(table: SyncedTable): Layout {
  const derived = derivations.filter((derivation) => derivation.table === table);
  return { fields: fieldsOf(table), derived };
}

async function refreshParents(
  transaction: BookTransaction,
  table: SyncedTable,
  rows: readonly SyncedRow[],
): Promise<void> {
  const { parentField } = table;
  const dependents = derivations.filter(({ dependsOn }) => dependsOn?.includes(table));
  const parent = dependents[0]?.table;
  if (!parent || parentField === undefined || rows.length === 0) return;
  const parentIds = rows.map((row) => String(fieldValue(row, parentField)));
  const conditions = dependents.map(({ refreshCondition }) => refreshCondition ?? sql`true`);
  const { rows: parentRows } = await sql<Stored<SyncedRow>>`
    select * from ${sql.id(parent.name)}
    where id in ${jsonList(parentIds)} and (${sql.join(conditions, sql` or `)})`.execute(
    transaction.db,
  );
  await executeInBatches(
    transaction,
    parentRows.map((row) => fromStored(parent, row)),
    { fields: ['id'], derived: dependents },
    (columns, values) => `
      with computed (${formatColumnList(columns)}) as (${values})
      update "${parent.name}" as parent set ${formatAssignments(columns, 'computed')}
      from computed where parent.id = computed.id
        and (${formatColumnList(columns, 'parent.')}) is not (${formatColumnList(columns, 'computed.')})`,
  );
}

/** Never replaces a row with an older version. */
export async function writeRows(
  transaction: BookTransaction,
  table: SyncedTable,
  rows: readonly SyncedRow[],
): Promise<void> {
  await executeInBatches(
    transaction,
    rows,
    getFullLayout(table),
    (columns, values) => `
      insert into "${table.name}" (${formatColumnList(columns)}) ${values}
      on conflict (id) do update set ${formatAssignments(columns, 'excluded')}
      where excluded.version >= version`,
  );
  await refreshParents(transaction, table, rows);
}

/**
 * As `writeRows`, for rows that mostly differ from the stored ones only in what the server sets.
 * SQLite rewrites the index entry of every column that is assigned, whether or not it changes.
 */
export async function rewriteRows(
  transaction: BookTransaction,
  table: SyncedTable,
  rows: readonly SyncedRow[],
): Promise<void> {
  const layout = getFullLayout(table);
  const serverColumns = ['version', 'updatedAt', 'savedAt'].concat(
    table.numberField ?? [],
    layout.derived.flatMap(({ numberColumns = [] }) => numberColumns),
  );
  const writtenIds = await executeInBatches(transaction, rows, layout, (columns, values) => {
    const otherColumns = columns.filter((column) => !serverColumns.includes(column));
    return `
      insert into "${table.name}" (${formatColumnList(columns)}) ${values}
      on conflict (id) do update set ${formatAssignments(serverColumns, 'excluded')}
      where excluded.version >= version
        and (${formatColumnList(otherColumns)}) is (${formatColumnList(otherColumns, 'excluded.')})
      returning id`;
  });
  const writtenRows = rows.filter(({ id }) => writtenIds.has(id));
  const remainingRows = rows.filter(({ id }) => !writtenIds.has(id));
  await refreshParents(transaction, table, writtenRows);
  await writeRows(transaction, table, remainingRows);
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
