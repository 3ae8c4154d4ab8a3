import type { Account, AuthProvider, SecretStore } from '@dealbook/book/ports/auth-provider';
import type { Clock } from '@dealbook/book/ports/clock';
import { grantSchema, socialProvidersSchema, socialStartSchema } from '@dealbook/domain/wire/auth';
import { ServiceError } from '@dealbook/domain/wire/errors';
import type { Http } from './http';
import type { TokenStore } from './token-store';

// Stored, because the page is left and the app may be killed while the provider's page shows.
const VERIFIER_KEY = 'auth.verifier';

type SocialSignIn = Pick<AuthProvider, 'socialProviders' | 'startSocial' | 'finishSocial'>;

export function createSocialSignIn(
  http: Http,
  store: TokenStore,
  secrets: SecretStore,
  clock: Clock,
): SocialSignIn {
  // Android can report one return twice at once: as the browser's result and as a link.
  const finishing = new Map<string, Promise<Account>>();

  async function finish(code: string): Promise<Account> {
    const tokens = await store.read();
    if (tokens?.socialCode === code) return tokens.account;
    const verifier = await secrets.get(VERIFIER_KEY);
    if (verifier === null) throw new ServiceError('code_not_valid');
    const path = '/v1/auth/social/finish';
    const grant = await http({
      method: 'POST',
      path,
      body: { code, verifier },
      reply: grantSchema,
    });
    await store.swap({ ...grant, receivedAt: clock.now(), socialCode: code });
    await secrets.remove(VERIFIER_KEY);
    return grant.account;
  }

  return {
    async socialProviders() {
      const path = '/v1/auth/social/providers';
      return (await http({ method: 'GET', path, reply: socialProvidersSchema })).providers;
    },
    async startSocial(provider, returnUrl) {
      const { url, verifier } = await http({
        method: 'POST',
        path: '/v1/auth/social/start',
        body: { provider, returnUrl },
        reply: socialStartSchema,
      });
      await secrets.set(VERIFIER_KEY, verifier);
      return url;
    },
    finishSocial(code) {
      const account = finishing.get(code) ?? finish(code).finally(() => finishing.delete(code));
      finishing.set(code, account);
      return account;
    },
  };
}
