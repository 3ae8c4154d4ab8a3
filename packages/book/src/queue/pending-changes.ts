import type { Change, Refusal } from '@dealbook/domain/wire/sync';
import { sql } from 'kysely';
import { isAmong, jsonList, jsonRows } from '../store/json-list';
import type { BookDb } from '../store/schema';

export interface PendingChange {
  change: Change;
  /** A refused change is not sent again. It waits for the user to retry or discard it. */
  refusal: Refusal | null;
}

export interface QueueCounts {
  pending: number;
  refused: number;
}

function parsed(rows: { payload: string; refusal: Refusal | null }[]): PendingChange[] {
  return rows.map(({ payload, refusal }) => ({ change: JSON.parse(payload) as Change, refusal }));
}

export async function enqueue(db: BookDb, changes: readonly Change[]): Promise<void> {
  const rows = changes.map((change) => [change.id, change.table, change.rowId, change]);
  await sql`
    insert into pendingChanges (id, tableName, rowId, payload)
    ${jsonRows(['id', 'tableName', 'rowId', 'payload'], rows)}`.execute(db);
}

export async function dequeue(db: BookDb, changeIds: readonly string[]): Promise<void> {
  await db.deleteFrom('pendingChanges').where('id', 'in', jsonList(changeIds)).execute();
}

export async function markRefused(db: BookDb, changeId: string, refusal: Refusal): Promise<void> {
  await db.updateTable('pendingChanges').set({ refusal }).where('id', '=', changeId).execute();
}

export async function countFailedAttempt(db: BookDb, changeIds: readonly string[]): Promise<void> {
  await db
    .updateTable('pendingChanges')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where('id', 'in', jsonList(changeIds))
    .execute();
}

/** The queue in order: all of it, or the changes to some rows. */
export async function queuedChanges(
  db: BookDb,
  rowIds?: readonly string[],
): Promise<PendingChange[]> {
  const all = db.selectFrom('pendingChanges').select(['payload', 'refusal']).orderBy('position');
  const chosen = rowIds ? all.where(isAmong('pendingChanges', 'rowId', rowIds)) : all;
  return parsed(await chosen.execute());
}

export async function refusedChanges(db: BookDb): Promise<PendingChange[]> {
  const query = db.selectFrom('pendingChanges').select(['payload', 'refusal']);
  return parsed(await query.where('refusal', 'is not', null).orderBy('position').execute());
}

export async function nextToSend(db: BookDb, limit: number): Promise<Change[]> {
  const query = db.selectFrom('pendingChanges').select(['payload', 'refusal']);
  const rows = await query.where('refusal', 'is', null).orderBy('position').limit(limit).execute();
  return parsed(rows).map(({ change }) => change);
}

export async function countQueue(db: BookDb): Promise<QueueCounts> {
  const count = db
    .selectFrom('pendingChanges')
    .select((eb) => eb.fn.countAll<number>().as('count'));
  const { all, refused } = await db
    .selectNoFrom([count.as('all'), count.where('refusal', 'is not', null).as('refused')])
    .$narrowType<{ all: number; refused: number }>()
    .executeTakeFirstOrThrow();
  return { pending: all - refused, refused };
}
