import { tokenRevocation } from 'openid-client';
import type { SocialContext } from './flow';

/** Revokes the provider tokens of deleted accounts. One that fails waits for the next round. */
export async function revokeQueuedTokens({
  db,
  keys,
  logger,
  socialProviders,
}: SocialContext): Promise<void> {
  for (const { sealedToken, provider: name } of await db
    .selectFrom('revocations')
    .selectAll()
    .execute()) {
    const provider = socialProviders[name];
    if (!provider) continue;
    try {
      await tokenRevocation(await provider.connect(), await keys.unseal(sealedToken));
      await db.deleteFrom('revocations').where('sealedToken', '=', sealedToken).execute();
    } catch (error) {
      logger.warn({ err: error, provider: name }, 'token not revoked yet');
    }
  }
}
