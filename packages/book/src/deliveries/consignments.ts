import { consignmentKey } from '@dealbook/domain/deliveries/consignment-key';
import { deliveriesTable, type Delivery } from '@dealbook/domain/deliveries/delivery';
import type { Derivation } from '../store/derivation';
import type { ConsignmentKey } from '../store/derived-columns';
import type { BookDb } from '../store/schema';

export const consignmentKeys: Derivation<Delivery, ConsignmentKey> = {
  table: deliveriesTable,
  columns: ['consignmentKey'],
  compute: (deliveries) => deliveries.map((each) => ({ consignmentKey: consignmentKey(each) })),
};

/** Another delivery, on any deal, with the same truck and bill number. */
export async function findSameConsignment(
  db: BookDb,
  key: string | null,
  exceptId: string | undefined,
): Promise<{ dealId: string; dealNo: number | null; deliveryDate: string } | null> {
  if (key === null) return null;
  const other = await db
    .selectFrom('deliveries')
    .innerJoin('deals', 'deals.id', 'deliveries.dealId')
    .select(['dealId', 'dealNo', 'deliveryDate'])
    .where('consignmentKey', '=', key)
    .where('deliveries.id', '!=', exceptId ?? '')
    .where('deliveries.deleted', '=', 0)
    .where('deals.deleted', '=', 0)
    .limit(1)
    .executeTakeFirst();
  return other ?? null;
}
