import { readableTables } from '@dealbook/domain/sync/tables';
import {
  historyReplySchema,
  historyRequestSchema,
  type LoggedChange,
} from '@dealbook/domain/wire/history';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { requireSession } from '../auth/session';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { requireMembership, scopeOf, workspaceParams, type Scope } from '../workspaces/membership';

const schema = {
  summary: 'Read the changes to some rows and to their child rows',
  params: workspaceParams,
  body: historyRequestSchema,
  response: { 200: historyReplySchema },
};

async function readHistory(db: Db, scope: Scope, rowIds: string[]): Promise<LoggedChange[]> {
  const { role } = await requireMembership(db, scope);
  const readable = readableTables(role).map(({ name }) => name);
  return db
    .selectFrom('changes')
    .selectAll()
    .where('workspaceId', '=', scope.workspaceId)
    .where('subjectId', 'in', rowIds)
    .where('tableName', 'in', readable)
    .where('verdict', '!=', 'refused')
    .orderBy('position')
    .execute();
}

export const historyRoutes: FastifyPluginCallbackZod<{ context: ServerContext }> = (
  app,
  { context },
  done,
) => {
  requireSession(app, context);
  app.post('/v1/workspaces/:workspaceId/history', { schema }, async (request) => ({
    changes: await readHistory(context.db, scopeOf(request), request.body.rowIds),
  }));
  done();
};
