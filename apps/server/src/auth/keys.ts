import { createHmac, hkdfSync, randomBytes, webcrypto } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

const HS256 = { name: 'HMAC', hash: 'SHA-256' };

/** Everything that is derived from the server's one secret. */
export interface Keys {
  /** Imported once: given bytes, jose would import them for every token. */
  signing: Promise<webcrypto.CryptoKey>;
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
    signing: webcrypto.subtle.importKey('raw', derive('signing'), HS256, false, ['sign', 'verify']),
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
