import { findTable } from '@dealbook/domain/sync/tables';
import { referencesIn } from '@dealbook/domain/sync/values';
import type { Change } from '@dealbook/domain/wire/sync';
import type { BookTransaction } from '../store/derivation';
import type { BookDb } from '../store/schema';
import { showSettled } from './overlay';
import { dequeue, enqueue, queuedChanges } from './pending-changes';

function makesRow({ op }: Change): boolean {
  return op === 'create' || op === 'offer';
}

function rowsNeededBy(change: Change): string[] {
  const table = findTable(change.table);
  return [change.rowId, ...(table ? referencesIn(table, change.values) : []).map(({ id }) => id)];
}

/** Takes a refused change out of the queue, with the later ones that need a row that it makes. */
export async function takeWithDependants(db: BookDb, changeId: string): Promise<Change[]> {
  const taken: Change[] = [];
  const madeRows = new Set<string>();
  for (const { change, refusal } of await queuedChanges(db)) {
    const isChosen = change.id === changeId && refusal !== null;
    if (!isChosen && !rowsNeededBy(change).some((id) => madeRows.has(id))) continue;
    taken.push(change);
    if (makesRow(change)) madeRows.add(change.rowId);
  }
  await dequeue(
    db,
    taken.map(({ id }) => id),
  );
  return taken;
}

/** The server judges a new row before any edit of it, so a correction has to be part of the row. */
function withEditsInNewRows(changes: readonly Change[]): Change[] {
  const makers = new Map<string, Change>();
  return changes.flatMap((change) => {
    const maker = change.op === 'update' && makers.get(change.rowId);
    if (maker) {
      maker.at = change.at;
      maker.values = { ...maker.values, ...change.values };
      return [];
    }
    const copy = { ...change };
    if (makesRow(copy)) makers.set(copy.rowId, copy);
    return copy;
  });
}

/** They go under new ids, because the server would give the old ones their first verdicts again. */
export async function requeueRefused(
  transaction: BookTransaction,
  changeId: string,
  newId: () => string,
): Promise<void> {
  const changes = withEditsInNewRows(await takeWithDependants(transaction.db, changeId));
  await enqueue(
    transaction.db,
    changes.map((change) => ({ ...change, id: newId() })),
  );
  await showSettled(
    transaction,
    changes.map((change) => ({ change })),
  );
}

/** Requeues the creation of each of `rowIds` that the server has refused to create. */
export async function requeueRefusedRows(
  transaction: BookTransaction,
  rowIds: readonly string[],
  newId: () => string,
): Promise<void> {
  for (const { change, refusal } of await queuedChanges(transaction.db, rowIds)) {
    if (refusal !== null && makesRow(change)) await requeueRefused(transaction, change.id, newId);
  }
}
