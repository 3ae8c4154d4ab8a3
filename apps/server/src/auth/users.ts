import type { Db } from '../db/database';

/** The id of the account with this proven address, made if need be. No address: a new account. */
export async function findOrCreateUser(db: Db, email: string | null, now: number): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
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
