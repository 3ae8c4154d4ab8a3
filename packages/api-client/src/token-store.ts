import type { SecretStore } from '@dealbook/book/ports/auth-provider';
import { grantSchema } from '@dealbook/domain/wire/auth';
import { z } from 'zod';
import { parseJson } from './parse-json';

// One key holds everything, so that a kill cannot leave one account with another's token.
const KEY = 'auth.tokens';

const tokensSchema = grantSchema.extend({
  /** On the device's own clock. */
  receivedAt: z.number(),
  /** The spent code that began a social sign-in. */
  socialCode: z.string().optional(),
});

export type Tokens = z.infer<typeof tokensSchema>;

export interface TokenStore {
  /** Damaged tokens count as none, which leads to Sign-in and keeps the book. */
  read: () => Promise<Tokens | null>;
  /** Stores `next`, and gives back what it replaced. */
  swap: (next: Tokens | null) => Promise<Tokens | null>;
  /** Does nothing if `old` has been replaced meanwhile, by a sign-out or another sign-in. */
  replace: (old: Tokens, next: Tokens | null) => Promise<void>;
}

export function createTokenStore(secrets: SecretStore): TokenStore {
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(
    step: (held: Tokens | null) => Result | Promise<Result>,
  ): Promise<Result> {
    const turn = lastTurn.then(async () => step(parseJson(tokensSchema, await secrets.get(KEY))));
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  function write(tokens: Tokens | null): Promise<void> {
    return tokens ? secrets.set(KEY, JSON.stringify(tokens)) : secrets.remove(KEY);
  }

  return {
    read: () => inTurn((held) => held),
    swap: (next) => inTurn((held) => write(next).then(() => held)),
    replace: (old, next) =>
      inTurn(async (held) => {
        if (held?.refreshToken === old.refreshToken) await write(next);
      }),
  };
}
