import type { Clock } from '@dealbook/book/ports/clock';
import type { Scope, SyncClient, SyncListener } from '@dealbook/book/ports/sync-client';
import { cancelBill, issueBills } from '@dealbook/domain/bills/issue';
import { applyPush } from '@dealbook/domain/sync/apply-push';
import { may } from '@dealbook/domain/sync/synced-table';
import { tableNamed } from '@dealbook/domain/sync/tables';
import { HEARTBEAT_MS } from '@dealbook/domain/wire/sync';
import { v7 as uuidV7 } from 'uuid';
import { headOf, pullPage, restorePage } from './memory-pages';
import { createMemoryServer, type MemoryServer } from './memory-server';
import { memoryWorkspaces } from './memory-workspaces';

function listen(
  { listeners, access, handle }: MemoryServer,
  clock: Clock,
  scope: Scope,
  listener: SyncListener,
): () => void {
  let closed = false;
  let cancelHeartbeat: (() => void) | undefined;

  function send(type: 'ready' | 'heartbeat'): void {
    if (!listeners.has(listener)) return;
    cancelHeartbeat = clock.after(HEARTBEAT_MS, () => {
      send('heartbeat');
    });
    listener.onEvent({ type });
  }

  handle(() => {
    if (!closed) listeners.set(listener, { scope, version: access(scope).book.version() });
    send('ready');
  }).catch(listener.onClose);
  return () => {
    closed = true;
    listeners.delete(listener);
    cancelHeartbeat?.();
  };
}

/** The shared database with no server: tables in memory, under the server's own merge. */
export function createMemorySyncClient(clock: Clock, newId: () => string = uuidV7): SyncClient {
  const server = createMemoryServer();
  const { access, handle } = server;

  return {
    ...memoryWorkspaces(server, clock, newId),
    push: (scope, request) =>
      handle(async () => {
        const { book, membership } = access(scope);
        const results = await applyPush(book, request, {
          membership,
          now: clock.now(),
          newId,
          rewoundFrom: null,
        });
        return { head: headOf(book), results };
      }),
    pull: (scope, request) =>
      handle(() => {
        const { book, membership } = access(scope);
        return pullPage(book, membership.role, request);
      }),
    restore: (scope, request) =>
      handle(() => {
        const { book, membership } = access(scope);
        return restorePage(book, membership.role, request);
      }),
    readHistory: (scope, rowIds) =>
      handle(() => {
        const { book, membership } = access(scope);
        return book
          .entries()
          .filter(({ subjectId, verdict }) => rowIds.includes(subjectId) && verdict !== 'refused')
          .filter(({ tableName }) => may(membership.role, 'read', tableNamed(tableName)));
      }),
    issueBills: (scope, { orders }) =>
      handle(() => {
        const { book, membership } = access(scope);
        return issueBills(book, orders, { membership, now: clock.now(), newId });
      }),
    cancelBill: (scope, billId) =>
      handle(() => {
        const { book, membership } = access(scope);
        return cancelBill(book, billId, { membership, now: clock.now() });
      }),
    listen: (scope, listener) => listen(server, clock, scope, listener),
  };
}
