import { ServiceError } from '@dealbook/domain/wire/errors';
import { sql } from 'kysely';
import type { ServerContext } from '../context';

export interface RateLimit {
  name: string;
  attempts: number;
  windowMs: number;
}

/**
 * Counts one attempt by `subject`, and fails with `rate_limited` if it is one too many. It is one
 * statement, so parallel attempts on any instance each count. Call it outside any transaction.
 */
export async function spendAttempt(
  { db, clock, keys }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const lapsed = sql`"rateLimits"."expiresAt" <= ${now}`;
  const { attempts } = await db
    .insertInto('rateLimits')
    .values({
      key: keys.hash(`limit ${limit.name}`, subject),
      attempts: 1,
      expiresAt: now + limit.windowMs,
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attempts: sql`case when ${lapsed} then 1 else "rateLimits".attempts + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded."expiresAt" else "rateLimits"."expiresAt" end`,
      }),
    )
    .returning('attempts')
    .executeTakeFirstOrThrow();

  if (attempts > limit.attempts) {
    throw new ServiceError('rate_limited', 'Too many attempts. Try again later.');
  }
}
