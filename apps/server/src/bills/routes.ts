import { randomUUID } from 'node:crypto';
import { cancelBill, issueBills } from '@dealbook/domain/bills/issue';
import { idSchema } from '@dealbook/domain/text/fields';
import { DONE, doneSchema } from '@dealbook/domain/wire/auth';
import { issueBillsReplySchema, issueBillsRequestSchema } from '@dealbook/domain/wire/bills';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { requireSession } from '../auth/session';
import type { ServerContext } from '../context';
import { requireKnownHead } from '../sync/heads';
import { withLockedBook } from '../sync/locked-book';
import { requireMembership, scopeOf, workspaceParams } from '../workspaces/membership';

const BILLS = '/v1/workspaces/:workspaceId/bills';

/** A full batch is about 100 kB. */
const MAX_BATCH_BYTES = 128 * 1024;

const schemas = {
  issue: {
    summary: 'Issue a batch of bills, each only if it matches its preview',
    params: workspaceParams,
    body: issueBillsRequestSchema,
    response: { 200: issueBillsReplySchema },
  },
  cancel: {
    summary: 'Cancel a bill, which keeps its number and frees its deals',
    params: workspaceParams.extend({ billId: idSchema }),
    response: { 200: doneSchema },
  },
};

export const billRoutes: FastifyPluginCallbackZod<{ context: ServerContext }> = (
  app,
  { context },
  done,
) => {
  const { clock } = context;
  requireSession(app, context);

  app.post(BILLS, { schema: schemas.issue, bodyLimit: MAX_BATCH_BYTES }, async (request) => {
    const scope = scopeOf(request);
    const { result } = await withLockedBook(context, scope.workspaceId, async (book, trx) => {
      const membership = await requireMembership(trx, scope);
      await requireKnownHead(trx, scope.workspaceId, request.body.head);
      return issueBills(book, request.body.orders, {
        membership,
        now: clock.now(),
        newId: randomUUID,
      });
    });
    return { billIds: result };
  });

  app.post(`${BILLS}/:billId/cancel`, { schema: schemas.cancel }, async (request) => {
    const scope = scopeOf(request);
    await withLockedBook(context, scope.workspaceId, async (book, trx) => {
      const membership = await requireMembership(trx, scope);
      await cancelBill(book, request.params.billId, { membership, now: clock.now() });
    });
    return DONE;
  });

  done();
};
