import { randomBytes, timingSafeEqual } from 'node:crypto';
import type { Keys } from './keys';

const NONCE_BYTES = 4;

/** A version 8 UUID that depends only on `keys` and `seed`. */
export function deriveId(keys: Keys, seed: string): string {
  const hex = Buffer.from(keys.hash('id', seed), 'base64url').toString('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * A UUID made of a 32-bit nonce and a 90-bit MAC of `claim`. With it, `isSignedId` verifies the
 * claim after the id's row is gone from the database.
 */
export function createSignedId(keys: Keys, claim: string): string {
  return signNonce(keys, randomBytes(NONCE_BYTES).toString('hex'), claim);
}

/** `id` must be a UUID. */
export function isSignedId(keys: Keys, id: string, claim: string): boolean {
  const expectedId = signNonce(keys, id.slice(0, NONCE_BYTES * 2), claim);
  return timingSafeEqual(Buffer.from(id), Buffer.from(expectedId));
}

function signNonce(keys: Keys, nonce: string, claim: string): string {
  return nonce + deriveId(keys, `signed ${nonce} ${claim}`).slice(nonce.length);
}
