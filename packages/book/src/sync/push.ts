import type { SyncedRow } from '@dealbook/domain/sync/synced-table';
import { errorCode, ServiceError } from '@dealbook/domain/wire/errors';
import { MAX_PUSH_BYTES, type Change, type Head, type Refusal } from '@dealbook/domain/wire/sync';
import { showSettled } from '../queue/overlay';
import { countFailedAttempt, dequeue, markRefused, nextToSend } from '../queue/pending-changes';
import type { Link } from './link';
import { readSyncState, saveSyncState } from './sync-state';

interface Answered {
  head: Head | null;
  answers: { change: Change; refusal: Refusal | null; row: SyncedRow | null }[];
}

/** A UTF-16 unit is at most three bytes of UTF-8; the rest is room for the envelope. */
const MOST_CHARACTERS = MAX_PUSH_BYTES / 4;

function fittingOneRequest(changes: readonly Change[]): Change[] {
  let characters = 0;
  return changes.filter((change, index) => {
    characters += JSON.stringify(change).length;
    return index === 0 || characters <= MOST_CHARACTERS;
  });
}

/** Sends as many of the changes as fit in one request. */
export async function sendBatch(
  { book, client, batches }: Link,
  waiting: readonly Change[],
): Promise<Answered> {
  const changes = fittingOneRequest(waiting);
  const { head, rewind } = await readSyncState(book.db);
  const request = {
    deviceId: book.deviceId,
    now: book.clock.now(),
    head,
    lostHead: rewind?.lostHead ?? null,
    changes,
  };
  const reply = await batches.measure(
    () => client.push(book.scope, request),
    () => changes.length,
  );
  const answers = changes.map((change, index) => {
    const result = reply.results[index];
    if (result?.changeId !== change.id) throw new ServiceError('server_fault');
    return { change, refusal: result.refusal, row: result.row as SyncedRow | null };
  });
  return { head: reply.head, answers };
}

async function sendQueued(link: Link, changes: readonly Change[]): Promise<Answered> {
  const { db } = link.book;
  try {
    return await sendBatch(link, changes);
  } catch (error) {
    await countFailedAttempt(
      db,
      changes.map(({ id }) => id),
    );
    if (errorCode(error) !== 'not_allowed') throw error;
    const { head } = await readSyncState(db);
    return {
      head,
      answers: changes.map((change) => ({ change, refusal: 'not_allowed', row: null })),
    };
  }
}

/** If the reply holds every row that was written since the cursor, none need be pulled back. */
function cursorAfter({ head, answers }: Answered, cursor: number | null): number | null {
  if (cursor === null || head === null) return cursor;
  const versions = answers.map(({ row }) => row?.version ?? 0);
  const fresh = new Set(versions.filter((version) => version > cursor));
  return cursor + fresh.size === head.version ? head.version : cursor;
}

export async function pushQueue(link: Link): Promise<void> {
  const { book, batches } = link;
  for (;;) {
    const changes = await nextToSend(book.db, batches.size());
    if (changes.length === 0) return;
    const { head, answers } = await sendQueued(link, changes);
    await book.transact(async (transaction) => {
      const { db } = transaction;
      await dequeue(
        db,
        answers.flatMap(({ change, refusal }) => (refusal ? [] : change.id)),
      );
      for (const { change, refusal } of answers) {
        if (refusal) await markRefused(db, change.id, refusal);
      }
      await showSettled(transaction, answers);
      const { cursor } = await readSyncState(db);
      await saveSyncState(db, { head, cursor: cursorAfter({ head, answers }, cursor) });
    });
  }
}
