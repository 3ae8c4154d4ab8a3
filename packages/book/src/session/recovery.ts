import { errorCode } from '@dealbook/domain/wire/errors';
import type { InviteRedemption, Person } from '@dealbook/domain/wire/workspaces';
import type { SyncClient } from '../ports/sync-client';
import type { Sync } from '../sync/sync';
import { readSyncState } from '../sync/sync-state';
import type { OpenState } from './session-state';

export type RecoveryTarget = Pick<OpenState, 'book' | 'sync'>;

/**
 * A sign-in after the server lost the account creates another user id. Moves the account back to
 * the first of `candidateIds` that the server had issued to it, and returns whether there was one.
 */
export async function recoverAccount(
  client: SyncClient,
  userId: string,
  candidateIds: readonly string[],
): Promise<boolean> {
  for (const lostUserId of candidateIds) {
    try {
      await client.recoverAccount(userId, lostUserId);
      return true;
    } catch (error) {
      if (errorCode(error) !== 'not_allowed') throw error;
    }
  }
  return false;
}

/** Recreates the open book's workspace on a server that lost it. Sync then offers every row. */
export async function recoverWorkspace(
  { book, sync }: RecoveryTarget,
  client: SyncClient,
  owner: Person,
): Promise<void> {
  const { userId, workspace } = book.membership;
  await syncAfterRequest(sync, client.recoverWorkspace(userId, { ...owner, workspace }));
}

/** Redeems an invite to the open book's workspace, and keeps the book with its queue. */
export async function rejoinWorkspace(
  { book, sync }: RecoveryTarget,
  client: SyncClient,
  redemption: InviteRedemption,
): Promise<void> {
  const { userId, workspaceId } = book.scope;
  await syncAfterRequest(sync, client.redeemInvite(userId, { ...redemption, workspaceId }));
}

/** Whether the book may hold synced rows that the server has lost and not yet been offered. */
export async function hasUnofferedRows({ book, sync }: RecoveryTarget): Promise<boolean> {
  const { rewind } = await readSyncState(book.db);
  return rewind !== null || sync.status.get().trouble === 'not_member';
}

async function syncAfterRequest(sync: Sync, request: Promise<unknown>): Promise<void> {
  // A request that failed may have committed and lost only its reply.
  await request.finally(sync.wake);
  await sync.syncNow();
}
