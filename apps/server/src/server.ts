import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { CodeDelivery } from './auth/code-delivery';
import { authRoutes } from './auth/routes';
import type { ServerContext } from './context';
import { answerError, notFound } from './http/errors';
import { requireFormat } from './http/format';
import { logRequests } from './operating/logger';

/** A route that takes more, such as a push, sets its own limit. */
const MAX_BODY_BYTES = 64 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4096;

export interface ServerParts extends ServerContext {
  logger: FastifyBaseLogger;
  codeDelivery: CodeDelivery;
}

export async function buildServer(parts: ServerParts): Promise<FastifyInstance> {
  const { db, databaseUrl, clock, keys } = parts;
  const context: ServerContext = { db, databaseUrl, clock, keys };
  const app = Fastify({
    loggerInstance: parts.logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(notFound);
  logRequests(app);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 4 } },
  });
  requireFormat(app);

  await app.register(authRoutes, { context, codeDelivery: parts.codeDelivery });

  return app;
}
