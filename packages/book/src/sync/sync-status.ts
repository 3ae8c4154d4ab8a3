import { errorCode } from '@dealbook/domain/wire/errors';
import { countQueue, type QueueCounts } from '../queue/pending-changes';
import type { BookDb } from '../store/schema';
import { readSyncState, type RestoreProgress } from './sync-state';

interface StoredStatus extends QueueCounts {
  /** Null once the whole book is on this device. The total is zero until the first page arrives. */
  restore: RestoreProgress | null;
}

export interface SyncStatus extends StoredStatus {
  /** `not_member`: the server was restored from a backup that predates this membership. */
  trouble: 'offline' | 'update_required' | 'not_member' | 'storage' | null;
  /** When this run of the app was last level with the server. */
  syncedAt: number | null;
}

export async function readStoredStatus(db: BookDb): Promise<StoredStatus> {
  const { cursor, restore } = await readSyncState(db);
  const { done = 0, total = 0 } = restore ?? {};
  return { ...(await countQueue(db)), restore: cursor === null ? { done, total } : null };
}

export function classifySyncError(error: unknown): SyncStatus['trouble'] {
  const code = errorCode(error);
  if (code === undefined) return 'storage';
  return code === 'update_required' || code === 'not_member' ? code : 'offline';
}

/** The changes that only this device holds, refused ones included. */
export async function countUnsent(db: BookDb): Promise<number> {
  const { pending, refused } = await countQueue(db);
  return pending + refused;
}
