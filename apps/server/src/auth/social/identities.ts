import type { SocialProviderName } from '@dealbook/domain/wire/auth';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { findOrCreateUser } from '../users';
import type { Identity } from './oidc';

/** Returns the identity's user id. A new identity joins the account of its proven address. */
export async function resolveIdentityUser(
  context: ServerContext,
  provider: SocialProviderName,
  { issuer, subject, provenEmail, revocableToken }: Identity,
): Promise<string> {
  const { db, keys } = context;
  const credential = provenEmail === null ? { issuer, subject } : { email: provenEmail };
  const sealedToken = revocableToken === null ? null : await keys.seal(revocableToken);
  return db.transaction().execute(async (trx) => {
    // Two first sign-ins at once must not make two accounts.
    await sql`select pg_advisory_xact_lock(hashtext(${issuer}), hashtext(${subject}))`.execute(trx);
    const known = await trx
      .selectFrom('identities')
      .select('userId')
      .where('issuer', '=', issuer)
      .where('subject', '=', subject)
      .executeTakeFirst();
    const userId = known?.userId ?? (await findOrCreateUser({ ...context, db: trx }, credential));
    await trx
      .insertInto('identities')
      .values({ issuer, subject, provider, userId, sealedToken })
      .onConflict((conflict) =>
        conflict.columns(['issuer', 'subject']).doUpdateSet({ sealedToken }),
      )
      .execute();
    return userId;
  });
}
