import { z } from 'zod';

// Letters and digits alone: WhatsApp reads `_`, `*` and `~` as formatting.
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const TOKEN_LENGTH = 16;

export const linkTokenSchema = z.string().regex(new RegExp(`^[${ALPHABET}]{${TOKEN_LENGTH}}$`));

/** Over 90 random bits, and no server is needed to make one. */
export function newLinkToken(randomBytes: (count: number) => Uint8Array): string {
  return Array.from(randomBytes(TOKEN_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}
