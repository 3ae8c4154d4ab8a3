import type { Clock } from '@dealbook/book/ports/clock';
import type { WorkspaceClient } from '@dealbook/book/ports/sync-client';
import { ServiceError } from '@dealbook/domain/wire/errors';
import { INVITE_LIFETIME_MS } from '@dealbook/domain/wire/workspaces';
import { addStaff, insertInitialRows, removeMember } from '@dealbook/domain/workspaces/founding';
import { membersTable } from '@dealbook/domain/workspaces/member';
import type { Membership } from '@dealbook/domain/workspaces/workspace';
import { createMemoryBook } from './memory-book';
import { memberOf, type Hosted, type MemoryServer } from './memory-server';

export function memoryWorkspaces(
  server: MemoryServer,
  clock: Clock,
  newId: () => string,
): WorkspaceClient {
  const { hosted, deleted, access, handle } = server;
  const invites = new Map<string, { workspaceId: string; expiresAt: number }>();

  const homeOf = (userId: string): Hosted | undefined =>
    [...hosted.values()].find((found) => memberOf(found, userId)?.status === 'active');
  const membershipIn = ({ workspace }: Hosted, userId: string): Membership =>
    access({ userId, workspaceId: workspace.id }).membership;

  return {
    membership: (userId) =>
      handle(() => {
        const home = homeOf(userId);
        return home ? membershipIn(home, userId) : null;
      }),
    createWorkspace: (userId, { name, ownerRole, ...owner }) =>
      handle(async () => {
        if (homeOf(userId)) throw new ServiceError('already_in_workspace');
        const workspace = {
          id: newId(),
          name,
          ownerUserId: userId,
          ownerRole,
          createdAt: clock.now(),
        };
        const home = { workspace, book: createMemoryBook() };
        hosted.set(workspace.id, home);
        await insertInitialRows(home.book, workspace, owner, () => newId());
        return membershipIn(home, userId);
      }),
    createInvite: (scope) =>
      handle(() => {
        access(scope, 'owner');
        const invite = {
          code: newId().slice(-6).toUpperCase(),
          expiresAt: clock.now() + INVITE_LIFETIME_MS,
        };
        invites.set(invite.code, { ...invite, workspaceId: scope.workspaceId });
        return invite;
      }),
    redeemInvite: (userId, { code, workspaceId, ...person }) =>
      handle(async () => {
        if (homeOf(userId)) throw new ServiceError('already_in_workspace');
        const invite = invites.get(code.toUpperCase());
        const home = invite && invite.expiresAt > clock.now() && hosted.get(invite.workspaceId);
        if (!home || (workspaceId && workspaceId !== home.workspace.id)) {
          throw new ServiceError('invite_not_valid');
        }
        invites.delete(code.toUpperCase());
        const id = memberOf(home, userId)?.id ?? newId();
        await addStaff(home.book, { id, userId, ...person }, clock.now());
        return membershipIn(home, userId);
      }),
    removeMember: (scope, memberId) =>
      handle(async () => {
        const { book } = access(scope, 'owner');
        const member = book.all(membersTable).find(({ id }) => id === memberId);
        if (member?.role !== 'staff') throw new ServiceError(member ? 'not_allowed' : 'not_found');
        await removeMember(book, member, clock.now());
      }),
    deleteWorkspace: (scope) =>
      handle(() => {
        access(scope, 'owner');
        hosted.delete(scope.workspaceId);
        deleted.add(scope.workspaceId);
      }),
    deleteAccount: (userId) =>
      handle(async () => {
        if (homeOf(userId)?.workspace.ownerUserId === userId) throw new ServiceError('not_allowed');
        for (const found of hosted.values()) {
          const member = memberOf(found, userId);
          if (member) await removeMember(found.book, { ...member, phone: null }, clock.now());
        }
      }),
    // This server is never restored from a backup, so it has nothing to recover.
    recoverAccount: () => Promise.reject(new ServiceError('not_allowed')),
    recoverWorkspace: () => Promise.reject(new ServiceError('not_allowed')),
    isErased: ({ userId, workspaceId }) =>
      handle(() => {
        const home = hosted.get(workspaceId);
        return home ? memberOf(home, userId)?.phone === null : deleted.has(workspaceId);
      }),
  };
}
