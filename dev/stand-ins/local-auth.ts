import type { Account, AuthProvider } from '@dealbook/book/ports/auth-provider';
import { ServiceError } from '@dealbook/domain/wire/errors';
import { v5 as uuidV5 } from 'uuid';

export function localAccount(address: string): Account {
  const email = address.trim().toLowerCase();
  return { userId: uuidV5(`mailto:${email}`, uuidV5.URL), email };
}

/** Sign-in with no server: codes go to `deliver`, and a token is `local.` and the user's id. */
export function createLocalAuth(
  deliver: (message: { email: string; code: string }) => void,
  signedIn: Account | null = null,
): AuthProvider {
  const codes = new Map<string, string>();
  let account = signedIn;
  const refused = (): Promise<never> => Promise.reject(new ServiceError('unauthenticated'));
  const unconfigured = (): Promise<never> => Promise.reject(new ServiceError('not_found'));

  return {
    account: () => Promise.resolve(account),
    requestCode(email) {
      const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
      codes.set(localAccount(email).userId, code);
      deliver({ email, code });
      return Promise.resolve();
    },
    verifyCode(email, code) {
      const claimed = localAccount(email);
      if (codes.get(claimed.userId) !== code)
        return Promise.reject(new ServiceError('code_not_valid'));
      codes.delete(claimed.userId);
      account = claimed;
      return Promise.resolve(claimed);
    },
    refresh: () => (account ? Promise.resolve() : refused()),
    sessionToken: (userId) =>
      account?.userId === userId ? Promise.resolve(`local.${userId}`) : refused(),
    signOut() {
      account = null;
      return Promise.resolve();
    },
    socialProviders: () => Promise.resolve([]),
    startSocial: unconfigured,
    finishSocial: unconfigured,
  };
}
