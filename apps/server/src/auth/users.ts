import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { createSignedId, isSignedId } from './signed-ids';

/** What a user proved at sign-in: an address, or a provider's identity that has no proven one. */
type Credential = { email: string } | { issuer: string; subject: string };

function formatClaim(credential: Credential): string {
  return 'email' in credential
    ? JSON.stringify(['email', credential.email])
    : JSON.stringify(['identity', credential.issuer, credential.subject]);
}

/** Returns the user's id. A `credential` without an address always creates an account. */
export async function findOrCreateUser(
  { db, clock, keys }: ServerContext,
  credential: Credential,
): Promise<string> {
  const email = 'email' in credential ? credential.email : null;
  const user = await db
    .insertInto('users')
    .values({ id: createSignedId(keys, formatClaim(credential)), email, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

/** Whether `findOrCreateUser` created `issuedId` for a credential that account `userId` holds. */
export async function wasUserIdIssuedTo(
  { db, keys }: ServerContext,
  issuedId: string,
  userId: string,
): Promise<boolean> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const credentials: Credential[] = await db
    .selectFrom('identities')
    .select(['issuer', 'subject'])
    .where('userId', '=', userId)
    .execute();
  if (email !== null) credentials.push({ email });
  return credentials.some((credential) => isSignedId(keys, issuedId, formatClaim(credential)));
}

/**
 * Removes the account with its address, identities and tokens. A provider's token is queued for
 * revocation, so that a deletion never waits for the provider or fails with it.
 */
export async function deleteUser(trx: Db, userId: string): Promise<void> {
  await trx
    .insertInto('revocations')
    .columns(['sealedToken', 'provider'])
    .expression(
      trx
        .selectFrom('identities')
        .select(['sealedToken', 'provider'])
        .where('userId', '=', userId)
        .where('sealedToken', 'is not', null),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx.deleteFrom('users').where('id', '=', userId).execute();
}
