import type { AuthProvider } from '@dealbook/book/ports/auth-provider';
import type { SentCode } from '../app/panel/latest-code';
import { SAMPLE_EMAILS } from '../sample-book/emails';
import { createLocalAuth, localAccount } from '../stand-ins/local-auth';

const KEY = 'demo.signedIn';

/** Starts as the sample broker, and remembers through a reload who is signed in. */
export function demoAuth(storage: Storage, deliver: (sent: SentCode) => void): AuthProvider {
  const remembered = storage.getItem(KEY) ?? SAMPLE_EMAILS.owner;
  const auth = createLocalAuth(deliver, remembered === '' ? null : localAccount(remembered));
  return {
    ...auth,
    async verifyCode(email, code) {
      const account = await auth.verifyCode(email, code);
      storage.setItem(KEY, email);
      return account;
    },
    signOut() {
      storage.setItem(KEY, '');
      return auth.signOut();
    },
  };
}
