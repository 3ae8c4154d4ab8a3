import { dealBrokerage } from '@dealbook/domain/brokerage/brokerage';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { pendingQuantity, tradedGoods } from '@dealbook/domain/deliveries/goods';
import type { Book } from '../book';
import { pageOfDeals, type DealCursor } from '../deals/list-deals';
import { deliveriesByDeal } from '../deliveries/read-deliveries';
import { figureDeals, slotsFor, type FigureFilter } from './figure-filter';

/** A deal with what it adds to a figure. Amounts are paise. */
export interface FigureLine {
  deal: NamedDeal;
  pendingMilli: number;
  quantityMilli: number | null;
  value: number | null;
  brokerage: number;
}

export async function figureLines(
  book: Book,
  filter: FigureFilter,
  after: DealCursor | null,
): Promise<{ rows: FigureLine[]; next: DealCursor | null }> {
  const { deals, next } = await pageOfDeals(book, await figureDeals(book, filter), { after });
  const deliveries = await deliveriesByDeal(
    book.db,
    deals.map(({ id }) => id),
  );
  const sides = slotsFor(book, filter.side).map(({ side }) => side);
  const rows = deals.map((deal) => {
    const loads = deliveries.get(deal.id) ?? [];
    const brokerage = dealBrokerage(deal, loads, book.membership.workspace.ownerRole)
      .filter(({ side }) => sides.includes(side))
      .reduce((sum, { amount }) => (typeof amount === 'number' ? sum + amount : sum), 0);
    const { quantityMilli, valuePaise: value } = tradedGoods(deal, loads);
    return { deal, pendingMilli: pendingQuantity(deal, loads), quantityMilli, value, brokerage };
  });
  return { rows, next };
}
