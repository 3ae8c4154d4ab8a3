import type { AuthProvider } from '@dealbook/book/ports/auth-provider';
import type { Clock } from '@dealbook/book/ports/clock';
import { grantSchema } from '@dealbook/domain/wire/auth';
import { errorCode, ServiceError } from '@dealbook/domain/wire/errors';
import type { Http } from './http';
import type { Tokens, TokenStore } from './token-store';

const RENEW_EARLY_MS = 60_000;

type Session = Pick<AuthProvider, 'refresh' | 'sessionToken'>;

export function createSession(http: Http, store: TokenStore, clock: Clock): Session {
  const renewals = new Map<string, Promise<void>>();

  async function renew(old: Tokens): Promise<void> {
    const body = { refreshToken: old.refreshToken };
    try {
      const grant = await http({
        method: 'POST',
        path: '/v1/auth/refresh',
        body,
        reply: grantSchema,
      });
      await store.replace(old, { ...old, ...grant, receivedAt: clock.now() });
    } catch (error) {
      if (errorCode(error) === 'unauthenticated') await store.replace(old, null);
      throw error;
    }
  }

  function renewOnce(tokens: Tokens): Promise<void> {
    const key = tokens.refreshToken;
    const renewal = renewals.get(key) ?? renew(tokens).finally(() => renewals.delete(key));
    renewals.set(key, renewal);
    return renewal;
  }

  async function tokensOf(userId: string): Promise<Tokens> {
    const tokens = await store.read();
    if (tokens?.account.userId !== userId) throw new ServiceError('unauthenticated');
    return tokens;
  }

  return {
    async refresh() {
      const tokens = await store.read();
      if (!tokens) throw new ServiceError('unauthenticated');
      await renewOnce(tokens);
    },
    async sessionToken(userId) {
      const tokens = await tokensOf(userId);
      if (isFresh(tokens, clock.now())) return tokens.sessionToken;
      await renewOnce(tokens);
      return (await tokensOf(userId)).sessionToken;
    },
  };
}

/** Only the token's age counts, so a wrong clock does no harm. One set back makes it stale. */
function isFresh({ receivedAt, expiresInMs }: Tokens, now: number): boolean {
  const age = now - receivedAt;
  return age >= 0 && age < expiresInMs - RENEW_EARLY_MS;
}
