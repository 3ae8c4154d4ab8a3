import { ServiceError } from '@dealbook/domain/wire/errors';
import type { WorkspaceRecovery } from '@dealbook/domain/wire/workspaces';
import { wasUserIdIssuedTo } from '../auth/users';
import type { ServerContext } from '../context';
import { insertWorkspace, wasWorkspaceIssued } from './create-workspace';
import { leaveWorkspaces } from './departures';
import { isWorkspaceDeleted, requireNoMembership, withLockedAccount } from './membership';

/**
 * Replaces the id of account `userId` with `lostUserId`, the id that it had before the database
 * was restored from a backup. Its refresh tokens stay valid and yield the recovered id.
 */
export function recoverAccount(
  context: ServerContext,
  userId: string,
  lostUserId: string,
): Promise<void> {
  return withLockedAccount(context, userId, async (locked) => {
    const { db } = locked;
    // A deleted account leaves member rows without a user row. A lost account leaves neither.
    const existingRow = await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', lostUserId)
      .union(db.selectFrom('members').select('id').where('userId', '=', lostUserId))
      .executeTakeFirst();
    if (existingRow || !(await wasUserIdIssuedTo(locked, lostUserId, userId))) {
      throw new ServiceError('not_allowed', 'lostUserId is not a lost id of this account.');
    }
    await requireNoMembership(db, userId);
    await leaveWorkspaces(locked, userId);
    await db.updateTable('users').set({ id: lostUserId }).where('id', '=', userId).execute();
  });
}

/** Recreates a workspace that a restore from backup lost. Its devices then offer their rows. */
export function recoverWorkspace(
  context: ServerContext,
  userId: string,
  { workspace, ...owner }: WorkspaceRecovery,
): Promise<void> {
  return withLockedAccount(context, userId, async (locked) => {
    if (workspace.ownerUserId !== userId || !wasWorkspaceIssued(locked.keys, workspace)) {
      throw new ServiceError('not_allowed', 'This account did not create this workspace.');
    }
    if (await isWorkspaceDeleted(locked.db, workspace.id)) {
      throw new ServiceError('workspace_deleted', 'This workspace was deleted.');
    }
    await insertWorkspace(locked, workspace, owner);
  });
}
