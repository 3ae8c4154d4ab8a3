import { idSchema } from '@dealbook/domain/text/fields';
import { ServiceError } from '@dealbook/domain/wire/errors';
import type { Membership } from '@dealbook/domain/workspaces/workspace';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sessionOf, unauthenticated } from '../auth/session';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';

/** Who asks, and about which workspace. */
export interface Scope {
  userId: string;
  workspaceId: string;
}

export const workspaceParams = z.object({ workspaceId: idSchema });

export function scopeOf(request: FastifyRequest<{ Params: { workspaceId: string } }>): Scope {
  return { userId: sessionOf(request).userId, workspaceId: request.params.workspaceId };
}

export async function findMembership(db: Db, userId: string): Promise<Membership | null> {
  const found = await db
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'workspaceId')
    .selectAll('workspaces')
    .select('role')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!found) return null;
  const { role, ...workspace } = found;
  return { workspace, userId, role };
}

/** A device wipes its book on `member_removed` and `workspace_deleted`, so neither is a guess. */
export async function requireMembership(
  db: Db,
  { userId, workspaceId }: Scope,
): Promise<Membership> {
  const membership = await findMembership(db, userId);
  if (membership?.workspace.id === workspaceId) return membership;
  if ((await findRemovalTime(db, { userId, workspaceId })) !== null) {
    throw new ServiceError('member_removed', 'Access removed.');
  }
  throw await createNonMemberError(db, workspaceId);
}

export async function findRemovalTime(
  db: Db,
  { userId, workspaceId }: Scope,
): Promise<number | null> {
  const member = await db
    .selectFrom('members')
    .select('savedAt')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .where('status', '=', 'removed')
    .executeTakeFirst();
  return member?.savedAt ?? null;
}

export function requireOwner({ role }: Membership): void {
  if (role !== 'owner') throw new ServiceError('not_allowed', 'Only the owner may do this.');
}

export async function createNonMemberError(db: Db, workspaceId: string): Promise<ServiceError> {
  return (await isWorkspaceDeleted(db, workspaceId))
    ? new ServiceError('workspace_deleted', 'This workspace was deleted.')
    : new ServiceError('not_member', 'This account is not a member of this workspace.');
}

export async function isWorkspaceDeleted(db: Db, id: string): Promise<boolean> {
  const tombstone = db.selectFrom('deletedWorkspaces').select('id').where('id', '=', id);
  return (await tombstone.executeTakeFirst()) !== undefined;
}

/** Not for an account that was lost with a backup: its devices hold the only copy of its deals. */
export async function hasDeletedAccount(db: Db, { userId, workspaceId }: Scope): Promise<boolean> {
  const leaver = await db
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .where('phone', 'is', null)
    .executeTakeFirst();
  return leaver !== undefined;
}

/**
 * A transaction in which nothing else can make this account join, found or leave a workspace.
 * An account is always locked before any book, so that the two locks cannot deadlock.
 */
export function withLockedAccount<Result>(
  context: ServerContext,
  userId: string,
  work: (locked: ServerContext) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    const account = db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate();
    await account.executeTakeFirstOrThrow(() => unauthenticated());
    return work({ ...context, db });
  });
}

export async function requireNoMembership(db: Db, userId: string): Promise<void> {
  if (await findMembership(db, userId)) {
    throw new ServiceError('already_in_workspace', 'This account is already in a workspace.');
  }
}
