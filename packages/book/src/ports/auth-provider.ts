export interface Account {
  userId: string;
  email: string | null;
}

export type SocialProvider = 'google' | 'apple';

/** Sign-in, and the keeping of its tokens. Calls fail with a `ServiceError`. */
export interface AuthProvider {
  /** Who is signed in on this device. Needs no network. */
  account: () => Promise<Account | null>;
  /** `language` is a tag such as `hi`: the language of the message that carries the code. */
  requestCode: (email: string, language?: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<Account>;
  /** Renews the session token. A refusal (`unauthenticated`) also forgets the tokens. */
  refresh: () => Promise<void>;
  /**
   * A session token that is not about to expire. Fails with `unauthenticated` unless that very
   * user is signed in, so that one account's book can never sync as another.
   */
  sessionToken: (userId: string) => Promise<string>;
  /** Forgets the tokens at once, and ends the sign-in on the server if that can be reached. */
  signOut: () => Promise<void>;
  socialProviders: () => Promise<SocialProvider[]>;
  /** The page to open in a browser. It leads back to `returnUrl` with a `code` or an `error`. */
  startSocial: (provider: SocialProvider, returnUrl: string) => Promise<string>;
  /** Calling it again with the same code gives the same account. */
  finishSocial: (code: string) => Promise<Account>;
}

/** Where tokens are kept. Keys hold letters, digits and `._-`. */
export interface SecretStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}
