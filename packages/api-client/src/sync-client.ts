import type { Scope, SyncClient } from '@dealbook/book/ports/sync-client';
import { doneSchema } from '@dealbook/domain/wire/auth';
import { issueBillsReplySchema } from '@dealbook/domain/wire/bills';
import { historyReplySchema } from '@dealbook/domain/wire/history';
import { pullReplySchema, pushReplySchema, restoreReplySchema } from '@dealbook/domain/wire/sync';
import {
  inviteSchema,
  membershipReplySchema,
  tombstoneReplySchema,
} from '@dealbook/domain/wire/workspaces';
import { membershipSchema } from '@dealbook/domain/workspaces/workspace';
import type { z } from 'zod';
import { listenForEvents, type EventConnection } from './events';
import { authorised, createHttp, type Connection, type Http } from './http';

export function createHttpSyncClient(connection: Connection & EventConnection): SyncClient {
  const http = createHttp(connection);
  const asUser = (userId: string): Http => authorised(http, connection.auth, userId);

  function post<Reply>(
    { userId, workspaceId }: Scope,
    action: string,
    reply: z.ZodType<Reply>,
    body?: unknown,
  ): Promise<Reply> {
    const path = `/v1/workspaces/${workspaceId}/${action}`;
    return asUser(userId)({ method: 'POST', path, body, reply });
  }

  return {
    async membership(userId) {
      const reply = membershipReplySchema;
      return (await asUser(userId)({ method: 'GET', path: '/v1/membership', reply })).membership;
    },
    createWorkspace: (userId, body) =>
      asUser(userId)({ method: 'POST', path: '/v1/workspaces', body, reply: membershipSchema }),
    redeemInvite(userId, body) {
      const path = '/v1/workspaces/redeem_invite';
      return asUser(userId)({ method: 'POST', path, body, reply: membershipSchema });
    },
    createInvite: (scope) => post(scope, 'invites', inviteSchema),
    async removeMember({ userId, workspaceId }, memberId) {
      const path = `/v1/workspaces/${workspaceId}/members/${memberId}`;
      await asUser(userId)({ method: 'DELETE', path, reply: doneSchema });
    },
    async deleteWorkspace(scope) {
      await post(scope, 'delete_workspace', doneSchema);
    },
    async deleteAccount(userId) {
      await asUser(userId)({ method: 'DELETE', path: '/v1/account', reply: doneSchema });
    },
    async recoverAccount(userId, lostUserId) {
      const path = '/v1/account/recover';
      await asUser(userId)({ method: 'POST', path, body: { lostUserId }, reply: doneSchema });
    },
    async recoverWorkspace(userId, body) {
      const path = '/v1/workspaces/recover';
      await asUser(userId)({ method: 'POST', path, body, reply: doneSchema });
    },
    async isErased({ userId, workspaceId }) {
      const path = `/v1/workspaces/${workspaceId}/deleted?userId=${userId}`;
      return (await http({ method: 'GET', path, reply: tombstoneReplySchema })).deleted;
    },

    push: (scope, request) => post(scope, 'push', pushReplySchema, request),
    pull: (scope, request) => post(scope, 'pull', pullReplySchema, request),
    restore: (scope, request) => post(scope, 'restore', restoreReplySchema, request),
    readHistory: async (scope, rowIds) =>
      (await post(scope, 'history', historyReplySchema, { rowIds })).changes,
    issueBills: async (scope, request) =>
      (await post(scope, 'bills', issueBillsReplySchema, request)).billIds,
    async cancelBill(scope, billId) {
      await post(scope, `bills/${encodeURIComponent(billId)}/cancel`, doneSchema);
    },
    listen: (scope, listener) => listenForEvents(connection, scope, listener),
  };
}
