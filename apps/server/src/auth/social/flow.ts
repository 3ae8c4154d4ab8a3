import type { Grant, SocialProviderName, SocialStart } from '@dealbook/domain/wire/auth';
import { ServiceError } from '@dealbook/domain/wire/errors';
import type { FastifyBaseLogger } from 'fastify';
import { MINUTE } from '../../clock';
import type { ServerContext } from '../../context';
import { codeNotValid } from '../codes';
import { randomSecret } from '../keys';
import { startSignIn } from '../sign-ins';
import { resolveIdentityUser } from './identities';
import { authorizationUrl, identify, type Handshake } from './oidc';
import type { SocialProvider, SocialProviders } from './providers';

const ATTEMPT_MS = 30 * MINUTE;
const RETURN_CODE_MS = 5 * MINUTE;
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

export interface SocialContext extends ServerContext {
  logger: FastifyBaseLogger;
  socialProviders: SocialProviders;
  publicUrl: string;
  webOrigin: string;
}

/** Step 1: the app gets the provider's page, and a verifier that never goes through a browser. */
export async function startSocial(
  context: SocialContext,
  name: SocialProviderName,
  returnUrl: string,
): Promise<SocialStart> {
  const { db, clock, keys, webOrigin } = context;
  const provider = providerNamed(context, name);
  if (![`${webOrigin}/social-return`, 'dealbook://social-return'].includes(returnUrl)) {
    throw new ServiceError('bad_request', 'The return URL is not one of the app’s.');
  }
  const state = randomSecret();
  const verifier = randomSecret();
  const url = await authorizationUrl(provider, handshake(context, name, state)).catch(
    (error: unknown) => {
      context.logger.error({ err: error, provider: name }, 'sign-in provider not reached');
      throw new ServiceError('unavailable', 'The sign-in provider could not be reached.');
    },
  );
  await db
    .insertInto('socialAttempts')
    .values({
      stateHash: keys.hash('state', state),
      verifierHash: keys.hash('verifier', verifier),
      provider: name,
      returnUrl,
      expiresAt: clock.now() + ATTEMPT_MS,
    })
    .execute();
  return { url, verifier };
}

/** Step 2: the provider's answer becomes the way back to the app, or null if nobody asked. */
export async function acceptCallback(
  context: SocialContext,
  name: SocialProviderName,
  answer: Record<string, string>,
): Promise<string | null> {
  const { db, clock, keys } = context;
  const { state = '', error = '' } = answer;
  const attempt = await db
    .deleteFrom('socialAttempts')
    .where('stateHash', '=', keys.hash('state', state))
    .where('provider', '=', name)
    .where('expiresAt', '>', clock.now())
    .returning(['returnUrl', 'verifierHash'])
    .executeTakeFirst();
  if (!attempt) return null;
  if (CANCELLATIONS.includes(error)) return `${attempt.returnUrl}?error=cancelled`;

  try {
    const identity = await identify(
      providerNamed(context, name),
      handshake(context, name, state),
      answer,
    );
    const code = randomSecret();
    await db
      .insertInto('socialCodes')
      .values({
        codeHash: keys.hash('social code', code),
        verifierHash: attempt.verifierHash,
        userId: await resolveIdentityUser(context, name, identity),
        expiresAt: clock.now() + RETURN_CODE_MS,
      })
      .execute();
    return `${attempt.returnUrl}?code=${code}`;
  } catch (failure) {
    context.logger.warn({ err: failure, provider: name }, 'social sign-in failed');
    return `${attempt.returnUrl}?error=failed`;
  }
}

/** Step 3: only the app that started the sign-in can turn its code into tokens, and only once. */
export async function finishSocial(
  context: ServerContext,
  code: string,
  verifier: string,
): Promise<Grant> {
  const { db, clock, keys } = context;
  const redeemed = await db
    .deleteFrom('socialCodes')
    .where('codeHash', '=', keys.hash('social code', code))
    .where('verifierHash', '=', keys.hash('verifier', verifier))
    .where('expiresAt', '>', clock.now())
    .returning('userId')
    .executeTakeFirst();
  if (!redeemed) throw codeNotValid();
  return startSignIn(context, redeemed.userId);
}

function providerNamed(context: SocialContext, name: SocialProviderName): SocialProvider {
  const provider = context.socialProviders[name];
  if (!provider) throw new ServiceError('not_found', 'This way of signing in is not set up.');
  return provider;
}

/** Derived from the state with the server's key, so that the database holds no usable secret. */
function handshake(
  { keys, publicUrl }: SocialContext,
  name: SocialProviderName,
  state: string,
): Handshake {
  return {
    callbackUrl: `${publicUrl}/auth/${name}/callback`,
    state,
    nonce: keys.hash('nonce', state),
    pkceVerifier: keys.hash('pkce', state),
  };
}
