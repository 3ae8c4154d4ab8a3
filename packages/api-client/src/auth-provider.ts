import type { AuthProvider, SecretStore } from '@dealbook/book/ports/auth-provider';
import { doneSchema, grantSchema } from '@dealbook/domain/wire/auth';
import { createHttp, type Connection } from './http';
import { createSession } from './session';
import { createSocialSignIn } from './social-sign-in';
import { createTokenStore } from './token-store';

export function createHttpAuthProvider(parts: Connection & { secrets: SecretStore }): AuthProvider {
  const { secrets, clock } = parts;
  const http = createHttp(parts);
  const store = createTokenStore(secrets);

  return {
    ...createSession(http, store, clock),
    ...createSocialSignIn(http, store, secrets, clock),
    async account() {
      return (await store.read())?.account ?? null;
    },
    async requestCode(email, language) {
      const body = { email, language };
      await http({ method: 'POST', path: '/v1/auth/code', body, reply: doneSchema });
    },
    async verifyCode(email, code) {
      const body = { email, code };
      const grant = await http({
        method: 'POST',
        path: '/v1/auth/verify',
        body,
        reply: grantSchema,
      });
      await store.swap({ ...grant, receivedAt: clock.now() });
      return grant.account;
    },
    async signOut() {
      const tokens = await store.swap(null);
      if (!tokens) return;
      // Not awaited: a weak signal must not hold up signing out. An unreached sign-in lapses.
      const body = { refreshToken: tokens.refreshToken };
      const path = '/v1/auth/sign-out';
      http({ method: 'POST', path, body, reply: doneSchema }).catch(() => undefined);
    },
  };
}
