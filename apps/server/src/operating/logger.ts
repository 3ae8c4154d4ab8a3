import type { FastifyInstance, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Level, type LogFn, type Logger } from 'pino';

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  const serializers = { req: describeRequest, err: describeError };
  return pino({ level, serializers, hooks: { logMethod: logWithoutErrorMessage } }, destination);
}

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    request.log.info({ ...describeRequest(request), ...outcome }, 'request');
    done();
  });
}

/** The route's pattern and never the URL, which can hold a code. */
function describeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url ?? null };
}

/** What failed and where. Messages stay out, because drivers quote the data that they refuse. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const facts = Object.entries(error).filter(([key]) =>
    ['code', 'table', 'column', 'constraint', 'responseCode', 'status'].includes(key),
  );
  return {
    type: error.constructor.name,
    ...Object.fromEntries(facts),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+$/gm),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** pino and Fastify make an error's message the line's own when they have no other. */
function logWithoutErrorMessage(this: Logger, args: Parameters<LogFn>, log: LogFn): void {
  const [subject, message]: unknown[] = args;
  const fields = subject instanceof Error ? { err: subject } : subject;
  const error = fields instanceof Object && 'err' in fields ? fields.err : null;
  const quotesError = error instanceof Error && (message ?? error.message) === error.message;
  log.apply(this, quotesError ? [fields, 'failed'] : args);
}
