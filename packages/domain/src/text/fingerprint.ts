import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** The SHA-256 digest of `values` as JSON. */
export function hashValues(values: readonly unknown[]): Uint8Array {
  return sha256(utf8ToBytes(JSON.stringify(values)));
}

/** Sixteen hex digits that change when any of the values does. */
export function fingerprint(values: readonly unknown[]): string {
  return bytesToHex(hashValues(values).subarray(0, 8));
}
