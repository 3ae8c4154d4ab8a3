import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { CodeDelivery } from './auth/code-delivery';
import { limitSignedInRequests } from './auth/request-limit';
import { authRoutes } from './auth/routes';
import type { SocialContext } from './auth/social/flow';
import { socialRoutes } from './auth/social/routes';
import { billRoutes } from './bills/routes';
import { MINUTE } from './clock';
import { confirmationRoutes } from './confirmations/routes';
import type { ServerContext } from './context';
import { historyRoutes } from './history/routes';
import { answerError, notFound } from './http/errors';
import { requireFormat } from './http/format';
import { serveOpenApi } from './http/openapi';
import { drainOnClose } from './operating/drain';
import { serveHealth } from './operating/health';
import { logRequests } from './operating/logger';
import { eventRoutes, syncRoutes } from './sync/routes';
import { serveAccountDeletionPage } from './web/account-deletion';
import { serveBrowserApp } from './web/browser-app';
import { addSecurityHeaders } from './web/security-headers';
import { workspaceRoutes } from './workspaces/routes';

/** A route that takes more, such as a push, sets its own limit. */
const MAX_BODY_BYTES = 64 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4096;

export interface ServerParts extends SocialContext {
  codeDelivery: CodeDelivery;
  /** The folder of the browser app's export. */
  webRoot?: string;
  /** Addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  tls?: { cert: string; key: string };
}

export async function buildServer(parts: ServerParts): Promise<FastifyInstance> {
  const { db, databaseUrl, clock, keys } = parts;
  const context: ServerContext = { db, databaseUrl, clock, keys };
  const app = await createApp(parts);

  await serveOpenApi(app, parts.publicUrl);
  serveHealth(app, db);
  serveAccountDeletionPage(app, parts.webOrigin);
  if (parts.webRoot === undefined) app.setNotFoundHandler(notFound);
  else await serveBrowserApp(app, parts.webRoot);

  await app.register(socialRoutes, { context: parts });
  await app.register(authRoutes, { context, codeDelivery: parts.codeDelivery });
  await app.register(workspaceRoutes, { context });
  await app.register(syncRoutes, { context });
  await app.register(eventRoutes, { context });
  await app.register(historyRoutes, { context });
  await app.register(confirmationRoutes, { context });
  await app.register(billRoutes, { context });

  return app;
}

/** What every route has in common. */
async function createApp(parts: ServerParts): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: parts.logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
    requestTimeout: MINUTE,
    trustProxy: parts.trustedProxies,
    https: parts.tls ?? null,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  logRequests(app);
  drainOnClose(app);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 4 } },
  });
  await addSecurityHeaders(app, parts.publicUrl, parts.webOrigin);
  await limitSignedInRequests(app);
  requireFormat(app);
  return app;
}
