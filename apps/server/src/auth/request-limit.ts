import { ServiceError } from '@dealbook/domain/wire/errors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { MINUTE } from '../clock';
import { sessionOf } from './session';

/** A busy desk makes a few hundred. */
export const REQUESTS_A_MINUTE = 3000;

/**
 * Sets the limit that `requireSession` applies to each account. It guards against a runaway app and
 * keeps no secret, so each instance counts by itself and a sync costs no extra write.
 */
export async function limitSignedInRequests(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: REQUESTS_A_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: (request) => sessionOf(request).userId,
    errorResponseBuilder: () => new ServiceError('rate_limited', 'Too many requests. Slow down.'),
  });
}
