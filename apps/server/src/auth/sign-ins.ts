import type { Grant } from '@dealbook/domain/wire/auth';
import { DAY, MINUTE } from '../clock';
import type { ServerContext } from '../context';
import { randomSecret, type Keys } from './keys';
import { SESSION_MS, signSessionToken, unauthenticated } from './session';

const REFRESH_TOKEN_MS = 90 * DAY;
/** How late a refresh may arrive after the device has moved on, and still be no sign of theft. */
const REUSE_GRACE_MS = 5 * MINUTE;

interface SignIn {
  id: string;
  userId: string;
}

export function startSignIn(context: ServerContext, userId: string): Promise<Grant> {
  return context.db.transaction().execute(async (db) => {
    const signIn = await db
      .insertInto('signIns')
      .values({ userId, expiresAt: context.clock.now() + REFRESH_TOKEN_MS })
      .returning(['id', 'userId'])
      .executeTakeFirstOrThrow();
    return grant({ ...context, db }, signIn, randomSecret());
  });
}

export async function renewSignIn(context: ServerContext, refreshToken: string): Promise<Grant> {
  // The refusal is thrown after the commit, so that ending a stolen sign-in is not rolled back.
  const renewed = await context.db
    .transaction()
    .execute((db) => rotate({ ...context, db }, refreshToken));
  if (!renewed) throw unauthenticated();
  return renewed;
}

export async function endSignIn({ db, keys }: ServerContext, refreshToken: string): Promise<void> {
  const signInId = db
    .selectFrom('refreshTokens')
    .select('signInId')
    .where('hash', '=', tokenHash(keys, refreshToken));
  await db.deleteFrom('signIns').where('id', 'in', signInId).execute();
}

async function rotate(context: ServerContext, refreshToken: string): Promise<Grant | null> {
  const { db, clock, keys } = context;
  const now = clock.now();
  const hash = tokenHash(keys, refreshToken);
  const signIn = await db
    .selectFrom('signIns')
    .innerJoin('refreshTokens', 'signInId', 'id')
    .select(['id', 'userId'])
    .where('hash', '=', hash)
    .where('refreshTokens.expiresAt', '>', now)
    .forUpdate('signIns')
    .executeTakeFirst();
  if (!signIn) return null;

  // The successor is derived, so a repeat gives the same one although only hashes are stored.
  const successor = keys.hash('successor', refreshToken);
  const longSuperseded = await db
    .selectFrom('refreshTokens')
    .select('hash')
    .where('hash', '=', tokenHash(keys, successor))
    .where('usedAt', '<', now - REUSE_GRACE_MS)
    .executeTakeFirst();
  if (longSuperseded) {
    await endSignIn(context, refreshToken);
    return null;
  }

  await db
    .updateTable('refreshTokens')
    .set({ usedAt: now })
    .where('hash', '=', hash)
    .where('usedAt', 'is', null)
    .execute();
  return grant(context, signIn, successor);
}

async function grant(context: ServerContext, signIn: SignIn, refreshToken: string): Promise<Grant> {
  const { db, clock, keys } = context;
  const expiresAt = clock.now() + REFRESH_TOKEN_MS;
  await db
    .insertInto('refreshTokens')
    .values({ hash: tokenHash(keys, refreshToken), signInId: signIn.id, expiresAt })
    .onConflict((conflict) => conflict.column('hash').doUpdateSet({ expiresAt }))
    .execute();
  await db.updateTable('signIns').set({ expiresAt }).where('id', '=', signIn.id).execute();
  const account = await db
    .selectFrom('users')
    .select(['id as userId', 'email'])
    .where('id', '=', signIn.userId)
    .executeTakeFirstOrThrow();
  const sessionToken = await signSessionToken(context, signIn.userId, signIn.id);
  return { account, sessionToken, expiresInMs: SESSION_MS, refreshToken };
}

function tokenHash(keys: Keys, refreshToken: string): string {
  return keys.hash('refresh token', refreshToken);
}
