import { randomUUID } from 'node:crypto';
import type { NewWorkspace } from '@dealbook/domain/wire/workspaces';
import { foundBook } from '@dealbook/domain/workspaces/founding';
import type { Membership } from '@dealbook/domain/workspaces/workspace';
import type { ServerContext } from '../context';
import { newHead } from '../sync/heads';
import { withLockedBook } from '../sync/locked-book';
import { requireNoMembership, withLockedAccount } from './membership';

export function createWorkspace(
  context: ServerContext,
  userId: string,
  { name, ownerRole, ...owner }: NewWorkspace,
): Promise<Membership> {
  return withLockedAccount(context, userId, async (locked) => {
    const { db, clock, keys } = locked;
    await requireNoMembership(db, userId);
    const id = randomUUID();
    const workspace = { id, name, ownerRole, ownerUserId: userId, createdAt: clock.now() };
    await db.insertInto('workspaces').values(workspace).execute();
    await db
      .insertInto('counters')
      .values({ workspaceId: id, ...newHead(keys, id, 0) })
      .execute();
    await withLockedBook(locked, id, (book) => foundBook(book, workspace, owner, randomUUID));
    return { workspace, userId, role: 'owner' };
  });
}
