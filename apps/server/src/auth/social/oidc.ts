import { emailSchema } from '@dealbook/domain/wire/auth';
import {
  authorizationCodeGrant,
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
} from 'openid-client';
import type { SocialProvider } from './providers';

/** What ties a provider's answer to the question that we asked. */
export interface Handshake {
  callbackUrl: string;
  state: string;
  nonce: string;
  pkceVerifier: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  /** Null unless the provider is the authority on this address. */
  provenEmail: string | null;
  revocableToken: string | null;
}

export async function authorizationUrl(
  provider: SocialProvider,
  handshake: Handshake,
): Promise<string> {
  return buildAuthorizationUrl(await provider.connect(), {
    ...provider.authorizationParameters,
    scope: 'openid email',
    redirect_uri: handshake.callbackUrl,
    state: handshake.state,
    nonce: handshake.nonce,
    code_challenge: await calculatePKCECodeChallenge(handshake.pkceVerifier),
    code_challenge_method: 'S256',
  }).href;
}

export async function identify(
  provider: SocialProvider,
  handshake: Handshake,
  answer: Record<string, string>,
): Promise<Identity> {
  const url = new URL(handshake.callbackUrl);
  url.search = new URLSearchParams(answer).toString();
  const tokens = await authorizationCodeGrant(await provider.connect(), url, {
    expectedState: handshake.state,
    expectedNonce: handshake.nonce,
    pkceCodeVerifier: handshake.pkceVerifier,
  });
  const claims = tokens.claims();
  if (!claims) throw new Error('The provider sent no ID token');

  const email = emailSchema.safeParse(claims.email).data;
  // Apple sends this claim as a boolean or as text.
  const verified = claims.email_verified === true || claims.email_verified === 'true';
  return {
    issuer: claims.iss,
    subject: claims.sub,
    provenEmail: email && verified && provider.runsMailbox(email, claims) ? email : null,
    revocableToken: provider.revokesOnDeletion
      ? (tokens.refresh_token ?? tokens.access_token)
      : null,
  };
}
