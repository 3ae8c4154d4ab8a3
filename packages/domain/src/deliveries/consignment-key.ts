import { nameKey } from '../text/name-key';
import type { Delivery } from './delivery';

/** Equal for two records of one truck on one bill, however spaced. Null unless both are known. */
export function consignmentKey({
  truckNo,
  billNo,
}: Pick<Delivery, 'truckNo' | 'billNo'>): string | null {
  const truck = nameKey(truckNo ?? '').replace(/[\s./-]/g, '');
  // Bills 1/23 and 12/3 differ, so a bill's number keeps its marks.
  const bill = nameKey(billNo ?? '').replaceAll(' ', '');
  return truck && bill ? `${truck} ${bill}` : null;
}
