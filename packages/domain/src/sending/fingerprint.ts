import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Deal } from '../deals/deal';

/** What the parties agree on. Stored fingerprints depend on this list and on its order. */
export const termFields = [
  'dealDate',
  'item',
  'quality',
  'quantityMilli',
  'quantityUnit',
  'unitWeightGrams',
  'ratePaise',
  'rateUnit',
  'deliveryTerms',
  'paymentTerms',
  'buyerId',
  'sellerId',
  'brokerId',
] as const;

export type Terms = Pick<Deal, (typeof termFields)[number]>;

export function termsFingerprint(terms: Terms): string {
  const text = JSON.stringify(termFields.map((field) => terms[field]));
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, 8));
}
