import { PERSON } from '../support/people';
import { billOrder, issuedBill } from './bill-order';
import { newRows, pushBody } from './site';

const page = { head: null, limit: 100 };

/**
 * Who may use each route, and a sound request for it. `anyone` needs no sign-in; `account` is about
 * the caller alone; `member` and `owner` are about the workspace in the path.
 */
export const routeRules = {
  'OPTIONS *': { who: 'anyone' },
  'GET /*': { who: 'anyone' },
  'GET /openapi.json': { who: 'anyone' },
  'GET /health': { who: 'anyone' },
  'GET /ready': { who: 'anyone' },
  'GET /account-deletion': { who: 'anyone' },
  'GET /c/*': { who: 'anyone' },
  'POST /c/*': { who: 'anyone', body: () => ({ answer: 'disputed', remark: 'The rate' }) },
  'GET /auth/:provider/callback': { who: 'anyone' },
  'POST /auth/:provider/callback': { who: 'anyone', body: () => ({ state: 'a', code: 'b' }) },
  'GET /v1/auth/social/providers': { who: 'anyone' },
  'POST /v1/auth/social/start': {
    who: 'anyone',
    body: () => ({ provider: 'google', returnUrl: 'dealbook://social-return' }),
  },
  'POST /v1/auth/social/finish': { who: 'anyone', body: () => ({ code: 'a', verifier: 'b' }) },
  'POST /v1/auth/code': {
    who: 'anyone',
    body: ({ owner }) => ({ email: owner.email, language: 'hi' }),
  },
  'POST /v1/auth/verify': {
    who: 'anyone',
    body: ({ owner }) => ({ email: owner.email, code: '123456' }),
  },
  'POST /v1/auth/refresh': { who: 'anyone', body: () => ({ refreshToken: 'a' }) },
  'POST /v1/auth/sign-out': { who: 'anyone', body: () => ({ refreshToken: 'a' }) },
  // The socket takes its token in its first message, and has tests of its own.
  'GET /v1/events': { who: 'anyone' },
  'GET /v1/workspaces/:workspaceId/deleted': { who: 'anyone' },

  'GET /v1/membership': { who: 'account' },
  'DELETE /v1/account': { who: 'account' },
  'POST /v1/workspaces': {
    who: 'account',
    body: () => ({ ...PERSON, name: 'Mill', ownerRole: 'seller' }),
  },
  'POST /v1/workspaces/redeem_invite': {
    who: 'account',
    body: () => ({ ...PERSON, code: 'ABCDEF' }),
  },
  'POST /v1/account/recover': {
    who: 'account',
    body: ({ owner }) => ({ lostUserId: owner.userId }),
  },
  'POST /v1/workspaces/recover': {
    who: 'account',
    body: ({ membership }) => ({ ...PERSON, workspace: membership.workspace }),
  },

  'POST /v1/workspaces/:workspaceId/push': {
    who: 'member',
    body: () => pushBody(Object.values(newRows())),
  },
  'POST /v1/workspaces/:workspaceId/pull': { who: 'member', body: () => ({ ...page, cursor: 0 }) },
  'POST /v1/workspaces/:workspaceId/restore': {
    who: 'member',
    body: ({ rows }) => ({
      ...page,
      after: { table: 'deals', id: rows.deal.rowId, date: '2026-05-01' },
    }),
  },
  'POST /v1/workspaces/:workspaceId/history': {
    who: 'member',
    body: ({ rows }) => ({ rowIds: [rows.deal.rowId] }),
  },

  'POST /v1/workspaces/:workspaceId/bills': { who: 'owner', body: billOrder },
  'POST /v1/workspaces/:workspaceId/bills/:billId/cancel': { who: 'owner' },
  'POST /v1/workspaces/:workspaceId/invites': { who: 'owner' },
  'DELETE /v1/workspaces/:workspaceId/members/:memberId': { who: 'owner' },
  'POST /v1/workspaces/:workspaceId/delete_workspace': { who: 'owner' },
};

/** The route's method, a body, and a sound value for each parameter of its path. */
export async function soundRequest(route, workspace) {
  const [method, pattern] = route.split(' ');
  const known = {
    ':workspaceId': () => workspace.id,
    ':memberId': async () => (await workspace.newStaff()).memberId,
    ':billId': () => issuedBill(workspace),
    ':provider': () => 'google',
    '*': () => 'A'.repeat(16),
  };
  const parameters = {};
  for (const [name] of pattern.matchAll(/:\w+|\*/g)) parameters[name] = await known[name]();
  const pathWith = (values) =>
    `/${pattern.replace(/:\w+|\*/g, (name) => values[name])}`.replace(/^\/+/, '/');
  return { method, parameters, pathWith, body: await routeRules[route].body?.(workspace) };
}
