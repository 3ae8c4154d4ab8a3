import { findTable } from '@dealbook/domain/sync/tables';
import { referencesIn } from '@dealbook/domain/sync/values';
import type { Change } from '@dealbook/domain/wire/sync';
import type { Book } from '../book';
import type { BookDb } from '../store/schema';
import { showSettled } from './overlay';
import { dequeue, enqueue, queuedChanges } from './pending-changes';

function rowsNeededBy(change: Change): string[] {
  const table = findTable(change.table);
  return [change.rowId, ...(table ? referencesIn(table, change.values) : []).map(({ id }) => id)];
}

/** Takes a refused change out of the queue, with the later ones that need a row that it makes. */
async function takeWithDependants(db: BookDb, changeId: string): Promise<Change[]> {
  const taken: Change[] = [];
  const madeRows = new Set<string>();
  for (const { change, refusal } of await queuedChanges(db)) {
    const isChosen = change.id === changeId && refusal !== null;
    if (!isChosen && !rowsNeededBy(change).some((id) => madeRows.has(id))) continue;
    taken.push(change);
    if (change.op === 'create' || change.op === 'offer') madeRows.add(change.rowId);
  }
  await dequeue(
    db,
    taken.map(({ id }) => id),
  );
  return taken;
}

/** They go under new ids, because the server would give the old ones their first verdicts again. */
export function retryRefused(book: Book, changeId: string): Promise<void> {
  return book.write(async (writer) => {
    const changes = await takeWithDependants(writer.db, changeId);
    await enqueue(
      writer.db,
      changes.map((change) => ({ ...change, id: book.newId() })),
    );
    await showSettled(
      writer,
      changes.map((change) => ({ change })),
    );
  });
}

export function discardRefused(book: Book, changeId: string): Promise<void> {
  return book.transact(async (transaction) => {
    const changes = await takeWithDependants(transaction.db, changeId);
    await showSettled(
      transaction,
      changes.map((change) => ({ change })),
    );
  });
}
