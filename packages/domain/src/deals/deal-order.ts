import type { Deal } from './deal';

/** The fields that determine a deal's position in every list and document. */
export type DealSortKey = Pick<Deal, 'dealDate' | 'dealNo' | 'id'>;

/** A deal with no number sorts last, because it will get a higher number than any existing one. */
export function getSortNo({ dealNo }: Pick<Deal, 'dealNo'>): number {
  return dealNo ?? Number.MAX_SAFE_INTEGER;
}

/**
 * Ascending by date, number and id. Id order alone is creation order, which differs from number
 * order when a device syncs late.
 */
export function compareDeals(left: DealSortKey, right: DealSortKey): number {
  if (left.dealDate !== right.dealDate) return left.dealDate < right.dealDate ? -1 : 1;
  return getSortNo(left) - getSortNo(right) || (left.id < right.id ? -1 : 1);
}
