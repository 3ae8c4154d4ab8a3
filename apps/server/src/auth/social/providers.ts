import type { KeyObject } from 'node:crypto';
import type { SocialProviderName } from '@dealbook/domain/wire/auth';
import { SignJWT } from 'jose';
import type { Configuration, IDToken } from 'openid-client';

/** How one OpenID Connect provider differs from the next. */
export interface SocialProvider {
  connect: () => Promise<Configuration>;
  authorizationParameters: Record<string, string>;
  /** Whether it runs this mailbox. Any other address may have changed hands since it checked. */
  runsMailbox: (email: string, claims: IDToken) => boolean;
  revokesOnDeletion: boolean;
}

export type SocialProviders = Partial<Record<SocialProviderName, SocialProvider>>;

/** openid-client's `discovery`. */
export type Discover = (issuer: URL, clientId: string, secret: string) => Promise<Configuration>;

interface GoogleClient {
  clientId: string;
  clientSecret: string;
}

export interface AppleClient {
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export function googleProvider(client: GoogleClient, discover: Discover): SocialProvider {
  const issuer = new URL('https://accounts.google.com');
  return {
    connect: () => discover(issuer, client.clientId, client.clientSecret),
    authorizationParameters: { prompt: 'select_account' },
    runsMailbox: (email, { hd }) => email.endsWith('@gmail.com') || typeof hd === 'string',
    revokesOnDeletion: false,
  };
}

export function appleProvider(client: AppleClient, discover: Discover): SocialProvider {
  const issuer = new URL('https://appleid.apple.com');
  const signClientSecret = (): Promise<string> =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: client.keyId })
      .setIssuer(client.teamId)
      .setSubject(client.clientId)
      .setAudience(issuer.origin)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(client.privateKey);

  return {
    connect: async () => discover(issuer, client.clientId, await signClientSecret()),
    // Apple tells the address only to a callback that it posts to.
    authorizationParameters: { response_mode: 'form_post' },
    runsMailbox: (email) => /@(icloud|me|mac|privaterelay\.appleid)\.com$/.test(email),
    revokesOnDeletion: true,
  };
}
