import { randomUUID } from 'node:crypto';
import { cancelBill, issueBill } from '@dealbook/domain/bills/issue';
import { idSchema } from '@dealbook/domain/text/fields';
import { DONE, doneSchema } from '@dealbook/domain/wire/auth';
import { billOrderSchema, issuedBillSchema } from '@dealbook/domain/wire/bills';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { requireSession } from '../auth/session';
import type { ServerContext } from '../context';
import { requireKnownHead } from '../sync/heads';
import { withLockedBook } from '../sync/locked-book';
import { requireMembership, scopeOf, workspaceParams } from '../workspaces/membership';

const BILLS = '/v1/workspaces/:workspaceId/bills';

const schemas = {
  issue: {
    summary: 'Number and freeze a bill, if it comes out as it was previewed',
    params: workspaceParams,
    body: billOrderSchema,
    response: { 200: issuedBillSchema },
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

  app.post(BILLS, { schema: schemas.issue }, async (request) => {
    const scope = scopeOf(request);
    const { result } = await withLockedBook(context, scope.workspaceId, async (book, trx) => {
      const membership = await requireMembership(trx, scope);
      await requireKnownHead(trx, scope.workspaceId, request.body.head);
      return issueBill(book, request.body, { membership, now: clock.now(), newId: randomUUID });
    });
    return { billId: result };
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
