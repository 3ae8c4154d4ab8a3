import { deliveriesTable, type Delivery } from '@dealbook/domain/deliveries/delivery';
import { isAmong } from '../store/json-list';
import type { BookDb } from '../store/schema';
import { fromStored } from '../store/stored-row';

/** Each deal's deliveries, oldest first. A deal that has none has no entry. */
export async function deliveriesByDeal(
  db: BookDb,
  dealIds: readonly string[],
): Promise<Map<string, Delivery[]>> {
  const rows = await db
    .selectFrom('deliveries')
    .selectAll()
    .where(isAmong('deliveries', 'dealId', dealIds))
    .where('deleted', '=', 0)
    .orderBy('deliveryDate')
    .orderBy('id')
    .execute();
  const byDeal = new Map<string, Delivery[]>();
  for (const row of rows) {
    const deliveries = byDeal.get(row.dealId) ?? [];
    deliveries.push(fromStored(deliveriesTable, row));
    byDeal.set(row.dealId, deliveries);
  }
  return byDeal;
}

export async function deliveriesOf(db: BookDb, dealId: string): Promise<Delivery[]> {
  return (await deliveriesByDeal(db, [dealId])).get(dealId) ?? [];
}
