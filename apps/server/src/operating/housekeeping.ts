import type { SocialContext } from '../auth/social/flow';
import { revokeQueuedTokens } from '../auth/social/revocations';
import { MINUTE } from '../clock';

const INTERVAL_MS = 5 * MINUTE;

const EXPIRING_TABLES = [
  'signInCodes',
  'signIns',
  'refreshTokens',
  'socialAttempts',
  'socialCodes',
  'rateLimits',
  'invites',
] as const;

/** Safe on every instance at once. Nothing depends on it: each read checks expiry itself. */
export async function keepHouse(context: SocialContext): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await context.db.deleteFrom(table).where('expiresAt', '<=', context.clock.now()).execute();
  }
  await revokeQueuedTokens(context);
}

/** Returns the function that stops it, which waits for a round that is under way. */
export function startHousekeeping(context: SocialContext): () => Promise<void> {
  let round = Promise.resolve();
  const timer = setInterval(() => {
    round = round
      .then(() => keepHouse(context))
      .catch((error: unknown) => {
        context.logger.warn({ err: error }, 'housekeeping failed');
      });
  }, INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return round;
  };
}
