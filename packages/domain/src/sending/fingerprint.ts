import type { Deal } from '../deals/deal';
import { fingerprint } from '../text/fingerprint';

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
  return fingerprint(termFields.map((field) => terms[field]));
}
