import type { SyncedRow, SyncedTable } from '@dealbook/domain/sync/synced-table';
import { syncedTables } from '@dealbook/domain/sync/tables';
import { blankRow } from '@dealbook/domain/sync/values';
import type { Change } from '@dealbook/domain/wire/sync';
import type { BookTransaction } from '../store/derivation';
import { eraseRows, rewriteRows, writeRows } from '../store/write-rows';
import { queuedChanges } from './pending-changes';
import { dropServerCopies, keepServerCopies, readServerCopies } from './server-copies';

/** The row as the user sees it once the change is laid over it. */
export function withChange(
  table: SyncedTable,
  row: SyncedRow | undefined,
  change: Change,
  userId: string,
): SyncedRow {
  const under = row ?? blankRow(table, change, userId);
  const deleted = under.deleted || change.op === 'delete';
  return { ...under, deleted, ...change.values, version: under.version, updatedAt: change.at };
}

/** Shows rows that have or just had queued changes: the server's copy with the queue laid over it. */
async function layOver(
  transaction: BookTransaction,
  table: SyncedTable,
  ids: readonly string[],
  arrived: readonly SyncedRow[],
): Promise<void> {
  if (ids.length === 0) return;
  const { db, membership } = transaction;
  const copies = await readServerCopies(db, table, ids);
  for (const row of arrived) {
    if (row.version > (copies.get(row.id)?.version ?? 0)) copies.set(row.id, row);
  }

  const shown = new Map(copies);
  const stillQueued = new Set<string>();
  for (const { change, refusal } of await queuedChanges(db, ids)) {
    const { rowId, op } = change;
    if (change.table !== table.name) continue;
    stillQueued.add(rowId);
    // A refused edit must not pass for what was agreed, but a refused new row has no other form.
    if (refusal && copies.has(rowId)) continue;
    if (shown.has(rowId) || op === 'create' || op === 'offer') {
      shown.set(rowId, withChange(table, shown.get(rowId), change, membership.userId));
    }
  }

  await dropServerCopies(db, table, ids);
  await keepServerCopies(
    db,
    table,
    [...copies.values()].filter(({ id }) => stillQueued.has(id)),
  );
  await rewriteRows(transaction, table, [...shown.values()]);
  await eraseRows(
    transaction,
    table,
    ids.filter((id) => !shown.has(id)),
  );
}

/** Call once changes have left the queue or been refused, with the server's row where it sent one. */
export async function showSettled(
  transaction: BookTransaction,
  settled: readonly { change: Change; row?: SyncedRow | null }[],
): Promise<void> {
  for (const table of syncedTables) {
    const own = settled.filter(({ change }) => change.table === table.name);
    const ids = own.map(({ change }) => change.rowId);
    await layOver(
      transaction,
      table,
      ids,
      own.flatMap(({ row }) => row ?? []),
    );
  }
}

/** Stores pulled rows without hiding the changes that are still queued. */
export async function showPulled(
  transaction: BookTransaction,
  table: SyncedTable,
  rows: readonly SyncedRow[],
): Promise<void> {
  const queue = await queuedChanges(
    transaction.db,
    rows.map(({ id }) => id),
  );
  const queued = new Set(
    queue.flatMap(({ change }) => (change.table === table.name ? change.rowId : [])),
  );
  await writeRows(
    transaction,
    table,
    rows.filter(({ id }) => !queued.has(id)),
  );
  await layOver(
    transaction,
    table,
    [...queued],
    rows.filter(({ id }) => queued.has(id)),
  );
}
