import { ServiceError } from '@dealbook/domain/wire/errors';
import { FORMAT_HEADER, FORMAT_VERSION } from '@dealbook/domain/wire/format';
import type { FastifyInstance } from 'fastify';

const OLDEST_FORMAT = 1;

export function checkFormat(format: number): void {
  if (!Number.isInteger(format) || format < OLDEST_FORMAT) {
    throw new ServiceError(
      'update_required',
      `Update the app: ${FORMAT_HEADER} must be ${OLDEST_FORMAT} or later.`,
    );
  }
  // Accepting a newer app's changes would silently drop the fields that this server lacks.
  if (format > FORMAT_VERSION) {
    throw new ServiceError('unavailable', 'The server is older than the app.');
  }
}

/** A browser cannot give a socket headers, so the socket names its format in its hello. */
export function requireFormat(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.url?.startsWith('/v1/') && !request.ws) {
      void reply.header('cache-control', 'no-store');
      checkFormat(Number(request.headers[FORMAT_HEADER]));
    }
    done();
  });
}
