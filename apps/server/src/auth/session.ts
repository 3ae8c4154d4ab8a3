import { ServiceError } from '@dealbook/domain/wire/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { MINUTE } from '../clock';
import type { ServerContext } from '../context';

export const SESSION_MS = 15 * MINUTE;

interface Session {
  userId: string;
  /** When the token lapses, on the server's clock. */
  expiresAt: number;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export function unauthenticated(): ServiceError {
  return new ServiceError('unauthenticated', 'Sign in again.');
}

export async function signSessionToken(
  { clock, keys }: ServerContext,
  userId: string,
  signInId: string,
): Promise<string> {
  return new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(clock.now() + SESSION_MS))
    .sign(await keys.signing);
}

/** Fails with `unauthenticated` unless `token` is valid, unexpired and its user's sign-in exists. */
export async function verifySessionToken(
  { db, clock, keys }: ServerContext,
  token: string,
): Promise<Session> {
  const options = { algorithms: ['HS256'], currentDate: new Date(clock.now()) };
  const { payload } = await jwtVerify<Claims>(token, await keys.signing, options).catch(() => {
    throw unauthenticated();
  });
  const signIn = await db
    .selectFrom('signIns')
    .select('id')
    .where('id', '=', payload.sid)
    .where('userId', '=', payload.sub)
    .executeTakeFirst();
  if (!signIn) throw unauthenticated();
  return { userId: payload.sub, expiresAt: payload.exp * 1000 };
}

/** Makes every route of this plugin scope demand a session token before its body is read. */
export function requireSession(scope: FastifyInstance, context: ServerContext): void {
  scope.decorateRequest('session', null);
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ sessionToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.setDecorator<Session>('session', await verifySessionToken(context, token));
  });
  scope.addHook('onRequest', scope.rateLimit());
}

export function sessionOf(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}
