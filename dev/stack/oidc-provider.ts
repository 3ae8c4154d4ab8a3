import { createPublicKey, generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import {
  appleProvider,
  googleProvider,
  type AppleClient,
  type Discover,
  type SocialProviders,
} from '@dealbook/server/auth/social/providers';
import { jwtVerify } from 'jose';
import Provider, { type Adapter, type Configuration } from 'oidc-provider';
import { allowInsecureRequests, discovery } from 'openid-client';
import { alwaysAskPolicy, findAccount, serveLogin } from './oidc-login';
import { createOidcStore } from './oidc-store';
import { closeHttp, listen, LOOPBACK } from './ports';

const HOUR_IN_SECONDS = 3600;

export interface LocalOidcProvider {
  /** The server's real Google and Apple clients, pointed at this provider. */
  socialProviders: SocialProviders;
  /** The accounts whose token has been revoked, as `client:address`. */
  revoked: string[];
  stop: () => Promise<void>;
}

/** A real OpenID Connect provider that plays Google and Apple for the server at `publicUrl`. */
export async function startOidcProvider(publicUrl: string): Promise<LocalOidcProvider> {
  const http = createServer();
  const issuer = `http://${LOOPBACK}:${await listen(http)}`;
  const google = { clientId: 'google', clientSecret: randomUUID() };
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const apple = { clientId: 'apple', teamId: 'team', keyId: 'key', privateKey };

  const provider = new Provider(issuer, configuration(publicUrl, google.clientSecret));
  provider.Client.prototype.compareClientSecret = function (secret) {
    return this.clientId === 'apple' ? isAppleSecret(apple, secret) : secret === this.clientSecret;
  };
  const revoked: string[] = [];
  provider.on('refresh_token.destroyed', (token) => revoked.push(token.accountId));

  const serveProtocol = provider.callback();
  http.on('request', (request, response) => {
    if (request.url?.startsWith('/interaction/')) {
      serveLogin(provider, request, response).catch(() =>
        response.writeHead(400).end('Start again.'),
      );
    } else {
      void serveProtocol(request, response);
    }
  });

  const discover: Discover = (_realIssuer, clientId, secret) =>
    // eslint-disable-next-line @typescript-eslint/no-deprecated -- marked so only to keep it out of production
    discovery(new URL(issuer), clientId, secret, undefined, { execute: [allowInsecureRequests] });
  return {
    socialProviders: {
      google: googleProvider(google, discover),
      apple: appleProvider(apple, discover),
    },
    revoked,
    stop: () => closeHttp(http),
  };
}

function configuration(publicUrl: string, clientSecret: string): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const artifacts = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'RefreshToken', 'Session'];
  return {
    clients: ['google', 'apple'].map((name) => ({
      client_id: name,
      client_secret: clientSecret,
      token_endpoint_auth_method: 'client_secret_post',
      grant_types: ['authorization_code', 'refresh_token'],
      redirect_uris: [`${publicUrl}/auth/${name}/callback`],
    })),
    adapter: (): Adapter => createOidcStore(),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    claims: { email: ['email', 'email_verified'] },
    // Google and Apple put the address into the ID token itself.
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
    interactions: { policy: alwaysAskPolicy() },
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    findAccount,
    ttl: Object.fromEntries(artifacts.map((artifact) => [artifact, HOUR_IN_SECONDS])),
  };
}

/** Apple's client secret is a token that the client signs with its own key. */
function isAppleSecret(apple: AppleClient, secret: string): Promise<boolean> {
  return jwtVerify(secret, createPublicKey(apple.privateKey), {
    algorithms: ['ES256'],
    issuer: apple.teamId,
    subject: apple.clientId,
    audience: 'https://appleid.apple.com',
    requiredClaims: ['iat', 'exp'],
  }).then(
    ({ protectedHeader }) => protectedHeader.kid === apple.keyId,
    () => false,
  );
}
