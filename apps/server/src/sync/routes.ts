import { constants as zlib } from 'node:zlib';
import {
  MAX_PUSH_BYTES,
  pullReplySchema,
  pullRequestSchema,
  pushReplySchema,
  pushRequestSchema,
  restoreReplySchema,
  restoreRequestSchema,
  type Head,
} from '@dealbook/domain/wire/sync';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod, FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { requireSession } from '../auth/session';
import type { ServerContext } from '../context';
import { notFound } from '../http/errors';
import { scopeOf, workspaceParams as params, type Scope } from '../workspaces/membership';
import { startChangeFeed } from './change-feed';
import { pull } from './pull';
import { push } from './push';
import { restore } from './restore';
import { serveEvents } from './socket';
import { replaceStaleRemovalError } from './stale-removal';

type SyncRequest = FastifyRequest<{ Params: { workspaceId: string }; Body: { head: Head | null } }>;

const schemas = {
  push: {
    summary: 'Apply a batch of changes, in order',
    params,
    body: pushRequestSchema,
    response: { 200: pushReplySchema },
  },
  pull: {
    summary: 'Read the rows that changed after a cursor',
    params,
    body: pullRequestSchema,
    response: { 200: pullReplySchema },
  },
  restore: {
    summary: 'Read a page of the whole book',
    params,
    body: restoreRequestSchema,
    response: { 200: restoreReplySchema },
  },
  events: { summary: 'A WebSocket of change events, which takes its token in its first message' },
};

/** On column-wise pages, quality 2 takes half the time of quality 4 for 1% more bytes. */
const pageCompression = { brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 2 } } };

export const syncRoutes: FastifyPluginCallbackZod<{ context: ServerContext }> = (
  app,
  { context },
  done,
) => {
  requireSession(app, context);

  async function handleRequest<Reply>(
    request: SyncRequest,
    handler: (scope: Scope) => Promise<Reply>,
  ): Promise<Reply> {
    const scope = scopeOf(request);
    try {
      return await handler(scope);
    } catch (error) {
      throw await replaceStaleRemovalError(context, scope, request.body.head, error);
    }
  }

  app.post(
    '/v1/workspaces/:workspaceId/push',
    { schema: schemas.push, bodyLimit: MAX_PUSH_BYTES },
    (request) => handleRequest(request, (scope) => push(context, scope, request.body)),
  );

  app.post(
    '/v1/workspaces/:workspaceId/pull',
    { schema: schemas.pull, compress: pageCompression },
    (request) => handleRequest(request, (scope) => pull(context.db, scope, request.body)),
  );

  app.post(
    '/v1/workspaces/:workspaceId/restore',
    { schema: schemas.restore, compress: pageCompression },
    (request) => handleRequest(request, (scope) => restore(context.db, scope, request.body)),
  );

  done();
};

export const eventRoutes: FastifyPluginAsyncZod<{ context: ServerContext }> = async (
  app,
  { context },
) => {
  const feed = await startChangeFeed(context.databaseUrl, app.log);
  app.addHook('onClose', feed.stop);

  app.route({
    method: 'GET',
    url: '/v1/events',
    schema: schemas.events,
    handler: notFound,
    wsHandler: (socket, { log }) => {
      serveEvents(context, feed, socket, log);
    },
  });
};
