import { idSchema } from '@dealbook/domain/text/fields';
import { DONE, doneSchema } from '@dealbook/domain/wire/auth';
import {
  accountRecoverySchema,
  inviteRedemptionSchema,
  inviteSchema,
  membershipReplySchema,
  newWorkspaceSchema,
  tombstoneReplySchema,
  workspaceRecoverySchema,
} from '@dealbook/domain/wire/workspaces';
import { membershipSchema } from '@dealbook/domain/workspaces/workspace';
import type { FastifyPluginAsyncZod, FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { spendAttempt } from '../auth/rate-limiter';
import { requireSession, sessionOf } from '../auth/session';
import type { ServerContext } from '../context';
import { createWorkspace } from './create-workspace';
import { deleteAccount, deleteWorkspace, removeStaff } from './departures';
import { createInvite, inviteLimits, redeemInvite } from './invites';
import {
  findMembership,
  hasDeletedAccount,
  isWorkspaceDeleted,
  scopeOf,
  workspaceParams as params,
} from './membership';
import { recoverAccount, recoverWorkspace } from './recovery';

const schemas = {
  membership: {
    summary: 'Find the workspace that this account is in',
    response: { 200: membershipReplySchema },
  },
  create: {
    summary: 'Create a workspace',
    body: newWorkspaceSchema,
    response: { 200: membershipSchema },
  },
  redeem: {
    summary: 'Join a workspace as staff',
    body: inviteRedemptionSchema,
    response: { 200: membershipSchema },
  },
  invite: { summary: 'Make an invite code (owner)', params, response: { 200: inviteSchema } },
  remove: {
    summary: 'Remove a staff member (owner)',
    params: params.extend({ memberId: idSchema }),
    response: { 200: doneSchema },
  },
  delete: {
    summary: 'Delete the workspace and its owner’s account (owner)',
    params,
    response: { 200: doneSchema },
  },
  leave: { summary: 'Delete an account that owns no workspace', response: { 200: doneSchema } },
  recoverAccount: {
    summary: 'Take back the user id that a restore from backup lost',
    body: accountRecoverySchema,
    response: { 200: doneSchema },
  },
  recoverWorkspace: {
    summary: 'Recreate a workspace that a restore from backup lost (owner)',
    body: workspaceRecoverySchema,
    response: { 200: doneSchema },
  },
  tombstone: {
    summary: 'Ask whether a workspace was deleted, or one member’s account',
    params,
    querystring: z.object({ userId: idSchema.optional() }),
    response: { 200: tombstoneReplySchema },
  },
};

export const workspaceRoutes: FastifyPluginAsyncZod<{ context: ServerContext }> = async (
  app,
  { context },
) => {
  // Open to anyone, since a user's other devices lose their tokens with the account.
  app.get(
    '/v1/workspaces/:workspaceId/deleted',
    { schema: schemas.tombstone },
    async ({ params: { workspaceId }, query: { userId } }) => ({
      deleted:
        (await isWorkspaceDeleted(context.db, workspaceId)) ||
        (userId !== undefined && (await hasDeletedAccount(context.db, { userId, workspaceId }))),
    }),
  );

  await app.register(signedInRoutes, { context });
};

const signedInRoutes: FastifyPluginCallbackZod<{ context: ServerContext }> = (
  app,
  { context },
  done,
) => {
  requireSession(app, context);

  app.get('/v1/membership', { schema: schemas.membership }, async (request) => ({
    membership: await findMembership(context.db, sessionOf(request).userId),
  }));

  app.post('/v1/workspaces', { schema: schemas.create }, (request) =>
    createWorkspace(context, sessionOf(request).userId, request.body),
  );

  app.post('/v1/workspaces/redeem_invite', { schema: schemas.redeem }, async (request) => {
    const { userId } = sessionOf(request);
    await spendAttempt(context, inviteLimits.guessesByUser, userId);
    await spendAttempt(context, inviteLimits.guessesByIp, request.ip);
    return redeemInvite(context, userId, request.body);
  });

  app.post('/v1/workspaces/:workspaceId/invites', { schema: schemas.invite }, async (request) => {
    await spendAttempt(context, inviteLimits.madeByUser, sessionOf(request).userId);
    return createInvite(context, scopeOf(request));
  });

  app.delete(
    '/v1/workspaces/:workspaceId/members/:memberId',
    { schema: schemas.remove },
    (request) => removeStaff(context, scopeOf(request), request.params.memberId).then(() => DONE),
  );

  app.post(
    '/v1/workspaces/:workspaceId/delete_workspace',
    { schema: schemas.delete },
    async (request) => {
      await deleteWorkspace(context, scopeOf(request));
      // A restore from backup loses the tombstone. The operator reinserts it from this line.
      request.log.info({ workspaceId: request.params.workspaceId }, 'workspace deleted');
      return DONE;
    },
  );

  app.delete('/v1/account', { schema: schemas.leave }, (request) =>
    deleteAccount(context, sessionOf(request).userId).then(() => DONE),
  );

  app.post('/v1/account/recover', { schema: schemas.recoverAccount }, (request) =>
    recoverAccount(context, sessionOf(request).userId, request.body.lostUserId).then(() => DONE),
  );

  app.post('/v1/workspaces/recover', { schema: schemas.recoverWorkspace }, (request) =>
    recoverWorkspace(context, sessionOf(request).userId, request.body).then(() => DONE),
  );

  done();
};
