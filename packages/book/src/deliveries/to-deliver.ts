import type { PayingSide } from '@dealbook/domain/brokerage/brokerage';
import type { Quantity } from '@dealbook/domain/deals/value';
import type { Book } from '../book';
import { figureDeals } from '../reports/figure-filter';
import { latestSpelling, partyNames } from '../reports/group-names';
import { exactSum } from '../store/exact-sum';

export type PendingGroup = 'item' | PayingSide;

/** What one item or one party has pending. */
export interface PendingTotal {
  by: PendingGroup;
  /** The item's key or the party's id. */
  key: string;
  name: string;
  deals: number;
  /** One for each item and unit, since neither may be added to another. */
  lots: (Quantity<bigint> & { item: string })[];
}

/** Stops at `atMost`, so that a chip costs the same in any book. */
export async function countToDeliver(book: Book, atMost: number): Promise<number> {
  const query = await figureDeals(book, { only: 'pending' });
  return (await query.select('id').limit(atMost).execute()).length;
}

/** Those with the most deals first. A side must be one that the workspace fills with contacts. */
export async function pendingTotals(book: Book, by: PendingGroup): Promise<PendingTotal[]> {
  const column = by === 'item' ? 'itemKey' : (`${by}Id` as const);
  const query = await figureDeals(book, { only: 'pending' });
  const rows = await query
    .select((eb) => [
      eb.ref(column).$notNull().as('key'),
      'quantityUnit',
      eb.fn.countAll<number>().as('deals'),
      exactSum(eb.ref('pendingMilli')).as('pending'),
    ])
    .select(latestSpelling)
    .groupBy([column, 'itemKey', 'quantityUnit'])
    .execute();
  const names = await partyNames(book, by === 'item' ? [] : rows.map(({ key }) => key));
  const totals = new Map<string, PendingTotal>();
  for (const { key, item, quantityUnit, deals, pending } of rows) {
    const total = totals.get(key) ?? { by, key, name: names.get(key) ?? item, deals: 0, lots: [] };
    total.deals += deals;
    total.lots.push({ item, quantityUnit, quantityMilli: BigInt(pending) });
    totals.set(key, total);
  }
  return [...totals.values()].sort((one, other) => other.deals - one.deals);
}
