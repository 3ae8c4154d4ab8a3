import { createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

/** Everything that is derived from the server's one secret. */
export interface Keys {
  signing: Uint8Array;
  /** A keyed hash: a copy of the database alone is no help in guessing `text`. */
  hash: (purpose: string, text: string) => string;
  seal: (text: string) => Promise<string>;
  unseal: (sealed: string) => Promise<string>;
}

export function deriveKeys(secret: string): Keys {
  const derive = (use: string): Uint8Array =>
    new Uint8Array(hkdfSync('sha256', secret, '', use, 32));
  const hashing = derive('hashing');
  const sealing = derive('sealing');

  return {
    signing: derive('signing'),
    hash: (purpose, text) =>
      createHmac('sha256', hashing).update(`${purpose}\n${text}`).digest('base64url'),
    seal: (text) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(sealing),
    unseal: async (sealed) =>
      Buffer.from((await compactDecrypt(sealed, sealing)).plaintext).toString(),
  };
}

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}
