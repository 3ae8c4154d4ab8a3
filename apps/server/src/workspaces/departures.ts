import { ServiceError } from '@dealbook/domain/wire/errors';
import { removeMember } from '@dealbook/domain/workspaces/founding';
import { membersTable } from '@dealbook/domain/workspaces/member';
import { deleteUser } from '../auth/users';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { announcement } from '../sync/change-feed';
import { withLockedBook } from '../sync/locked-book';
import {
  findMembership,
  requireMembership,
  requireOwner,
  withLockedAccount,
  type Scope,
} from './membership';

export async function removeStaff(
  context: ServerContext,
  scope: Scope,
  memberId: string,
): Promise<void> {
  await withLockedBook(context, scope.workspaceId, async (book, trx) => {
    requireOwner(await requireMembership(trx, scope));
    const member = (await book.rows(membersTable, [memberId]))[0]?.row;
    if (!member) throw new ServiceError('not_found', 'There is no such member.');
    if (member.role === 'owner')
      throw new ServiceError('not_allowed', 'The owner cannot be removed.');
    if (member.status === 'active') await removeMember(book, member, context.clock.now());
  });
}

/** The owner's account goes with the workspace. */
export function deleteWorkspace(context: ServerContext, scope: Scope): Promise<void> {
  return withLockedAccount(context, scope.userId, async (locked) => {
    requireOwner(await requireMembership(locked.db, scope));
    await eraseAccount(locked, scope.userId);
  });
}

export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return withLockedAccount(context, userId, async (locked) => {
    if ((await findMembership(locked.db, userId))?.role === 'owner') {
      throw new ServiceError('not_allowed', 'An owner leaves by deleting the workspace.');
    }
    await eraseAccount(locked, userId);
  });
}

async function eraseAccount(locked: ServerContext, userId: string): Promise<void> {
  await leaveWorkspaces(locked, userId);
  await deleteUser(locked.db, userId);
}

/** Deletes the workspace that `userId` owns, and clears the phone in each of its staff rows. */
export async function leaveWorkspaces(locked: ServerContext, userId: string): Promise<void> {
  const { db, clock } = locked;
  // Locked in one order, so that two users who leave the same workspaces cannot deadlock.
  const memberships = await db
    .selectFrom('counters')
    .innerJoin('members', 'members.workspaceId', 'counters.workspaceId')
    .select(['counters.workspaceId', 'counters.version', 'members.id as memberId', 'role'])
    .where('userId', '=', userId)
    .orderBy('counters.workspaceId')
    .forUpdate('counters')
    .execute();

  for (const { workspaceId, version, memberId, role } of memberships) {
    if (role === 'owner') {
      await eraseWorkspace(db, workspaceId, version);
      continue;
    }
    await withLockedBook(locked, workspaceId, async (book) => {
      for (const { row } of await book.rows(membersTable, [memberId])) {
        await removeMember(book, { ...row, phone: null }, clock.now());
      }
    });
  }
}

async function eraseWorkspace(trx: Db, id: string, version: number): Promise<void> {
  await trx.deleteFrom('workspaces').where('id', '=', id).execute();
  await trx.insertInto('deletedWorkspaces').values({ id }).execute();
  // News of the members makes every open socket check its own membership, and so close.
  const commit = { workspaceId: id, tables: [membersTable.name], version };
  await trx.selectNoFrom(announcement(commit).as('sent')).execute();
}
