import type { SocialProviderName } from '@dealbook/domain/wire/auth';
import type { Generated } from 'kysely';

export interface AuthTables {
  /** `email` is set only once the user has proved that the address is theirs. */
  users: { id: string; email: string | null; createdAt: number };
  signInCodes: { emailHash: string; codeHash: string; tries: number; expiresAt: number };
  /** One for each signed-in device. */
  signIns: { id: Generated<string>; userId: string; expiresAt: number };
  refreshTokens: { hash: string; signInId: string; usedAt: number | null; expiresAt: number };
  identities: {
    issuer: string;
    subject: string;
    provider: SocialProviderName;
    userId: string;
    /** The provider's token, kept only where it must be revoked when the account goes. */
    sealedToken: string | null;
  };
  socialAttempts: {
    stateHash: string;
    provider: SocialProviderName;
    returnUrl: string;
    verifierHash: string;
    expiresAt: number;
  };
  socialCodes: { codeHash: string; verifierHash: string; userId: string; expiresAt: number };
  /** Tokens of deleted accounts that their provider has yet to revoke. */
  revocations: { sealedToken: string; provider: SocialProviderName };
  rateLimits: { key: string; attempts: number; expiresAt: number };
}
