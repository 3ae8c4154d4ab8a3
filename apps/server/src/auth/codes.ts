import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '@dealbook/domain/wire/auth';
import { ServiceError } from '@dealbook/domain/wire/errors';
import { MINUTE } from '../clock';
import type { ServerContext } from '../context';
import type { Keys } from './keys';

const MAX_TRIES = 5;

/** Makes a code for this address, in place of any earlier one. */
export async function issueCode(
  { db, clock, keys }: ServerContext,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const expiresAt = clock.now() + CODE_MINUTES * MINUTE;
  const row = { ...hashes(keys, email, code), tries: 0, expiresAt };
  await db
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
  return code;
}

/** Uses the code up, or fails with `code_not_valid`. */
export async function redeemCode(
  { db, clock, keys }: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const { emailHash, codeHash } = hashes(keys, email, code);
  // The try is counted before the code is compared, so that parallel guesses cannot share one.
  const { numUpdatedRows } = await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw codeNotValid();

  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw codeNotValid();
}

export function codeNotValid(): ServiceError {
  return new ServiceError('code_not_valid', 'The code is wrong, used or expired.');
}

function hashes(keys: Keys, email: string, code: string): { emailHash: string; codeHash: string } {
  return { emailHash: keys.hash('email', email), codeHash: keys.hash('code', `${email} ${code}`) };
}
