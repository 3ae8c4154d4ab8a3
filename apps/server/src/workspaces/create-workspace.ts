import type { NewWorkspace } from '@dealbook/domain/wire/workspaces';
import { insertInitialRows, type OwnerDetails } from '@dealbook/domain/workspaces/founding';
import type { Membership, Workspace } from '@dealbook/domain/workspaces/workspace';
import type { Keys } from '../auth/keys';
import { createSignedId, deriveId, isSignedId } from '../auth/signed-ids';
import type { ServerContext } from '../context';
import { createHead } from '../sync/heads';
import { withLockedBook } from '../sync/locked-book';
import { requireNoMembership, withLockedAccount } from './membership';

export function createWorkspace(
  context: ServerContext,
  userId: string,
  { name, ownerRole, ...owner }: NewWorkspace,
): Promise<Membership> {
  return withLockedAccount(context, userId, async (locked) => {
    const fields = { name, ownerRole, ownerUserId: userId, createdAt: locked.clock.now() };
    const workspace = { id: createSignedId(locked.keys, formatClaim(fields)), ...fields };
    await insertWorkspace(locked, workspace, owner);
    return { workspace, userId, role: 'owner' };
  });
}

/** Whether `createWorkspace` returned exactly these fields, whatever the database holds now. */
export function wasWorkspaceIssued(keys: Keys, workspace: Workspace): boolean {
  return isSignedId(keys, workspace.id, formatClaim(workspace));
}

function formatClaim({ name, ownerRole, ownerUserId, createdAt }: Omit<Workspace, 'id'>): string {
  return JSON.stringify(['workspace', name, ownerRole, ownerUserId, createdAt]);
}

/** `locked` must hold the lock on the owner's account. */
export async function insertWorkspace(
  locked: ServerContext,
  workspace: Workspace,
  owner: OwnerDetails,
): Promise<void> {
  const { db, keys } = locked;
  const workspaceId = workspace.id;
  await requireNoMembership(db, workspace.ownerUserId);
  await db.insertInto('workspaces').values(workspace).execute();
  await db
    .insertInto('counters')
    .values({ workspaceId, ...createHead(locked, workspaceId, 0) })
    .execute();
  // Derived, so that the initial rows of a recovered workspace match the copies on its devices.
  const getRowId = (key: string): string => deriveId(keys, `row ${workspaceId} ${key}`);
  await withLockedBook(locked, workspaceId, (book) =>
    insertInitialRows(book, workspace, owner, getRowId),
  );
}
