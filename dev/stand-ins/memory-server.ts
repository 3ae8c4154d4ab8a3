import type { Scope, SyncListener } from '@dealbook/book/ports/sync-client';
import { readableTables } from '@dealbook/domain/sync/tables';
import { ServiceError } from '@dealbook/domain/wire/errors';
import { membersTable, type Member } from '@dealbook/domain/workspaces/member';
import type { Membership, Workspace } from '@dealbook/domain/workspaces/workspace';
import { Mutex } from 'async-mutex';
import type { MemoryBook } from './memory-book';

export interface Hosted {
  workspace: Workspace;
  book: MemoryBook;
}

interface Access {
  book: MemoryBook;
  membership: Membership;
}

/** What PostgreSQL and the socket are to the real server. */
export interface MemoryServer {
  hosted: Map<string, Hosted>;
  deleted: Set<string>;
  listeners: Map<SyncListener, { scope: Scope; version: number }>;
  /** Fails as the real server does when the user may not come in. */
  access: (scope: Scope, needs?: 'owner') => Access;
  /** Runs one request at a time, then tells the listeners what it changed. */
  handle: <Reply>(request: () => Reply | Promise<Reply>) => Promise<Reply>;
}

export function memberOf({ book }: Pick<Hosted, 'book'>, userId: string): Member | undefined {
  return book.all(membersTable).find((member) => member.userId === userId);
}

export function createMemoryServer(): MemoryServer {
  const hosted: MemoryServer['hosted'] = new Map();
  const deleted = new Set<string>();
  const listeners: MemoryServer['listeners'] = new Map();
  const turn = new Mutex();

  function access({ userId, workspaceId }: Scope, needs?: 'owner'): Access {
    if (deleted.has(workspaceId)) throw new ServiceError('workspace_deleted');
    const found = hosted.get(workspaceId);
    const member = found && memberOf(found, userId);
    if (member?.status === 'removed') throw new ServiceError('member_removed');
    if (!found || !member) throw new ServiceError('not_member');
    if (needs && member.role !== needs) throw new ServiceError('not_allowed');
    return {
      book: found.book,
      membership: { workspace: found.workspace, userId, role: member.role },
    };
  }

  function announce(): void {
    for (const [listener, heard] of listeners) {
      const found = hosted.get(heard.scope.workspaceId);
      const member = found && memberOf(found, heard.scope.userId);
      if (!found || member?.status !== 'active') {
        listeners.delete(listener);
        listener.onClose();
        continue;
      }
      const tables = readableTables(member.role)
        .filter((table) => found.book.all(table).some(({ version }) => version > heard.version))
        .map(({ name }) => name);
      heard.version = found.book.version();
      if (tables.length > 0) listener.onEvent({ type: 'change', tables, version: heard.version });
    }
  }

  return {
    hosted,
    deleted,
    listeners,
    access,
    handle: (request) => turn.runExclusive(request).finally(announce),
  };
}
