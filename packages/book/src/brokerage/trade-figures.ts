import { dealBrokerage, type PayingSide } from '@dealbook/domain/brokerage/brokerage';
import type { Deal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { deliveriesTable, type Delivery } from '@dealbook/domain/deliveries/delivery';
import { pendingQuantity, tradedGoods } from '@dealbook/domain/deliveries/goods';
import type { TradeRole } from '@dealbook/domain/workspaces/workspace';
import { deliveriesByDeal } from '../deliveries/read-deliveries';
import type { Derivation } from '../store/derivation';
import type { TradeFigures } from '../store/derived-columns';

function figuresOf(
  deal: Deal,
  deliveries: readonly Delivery[],
  ownerRole: TradeRole,
): TradeFigures {
  const traded = tradedGoods(deal, deliveries);
  const sides = dealBrokerage(deal, deliveries, ownerRole, traded);
  const paidBy = (payer: PayingSide): number | null => {
    const amount = sides.find(({ side }) => side === payer)?.amount;
    return typeof amount === 'number' ? amount : null;
  };
  return {
    pendingMilli: pendingQuantity(deal, deliveries),
    tradedMilli: traded.quantityMilli,
    tradedGrams: traded.weightGrams,
    tradedPaise: traded.valuePaise,
    sellerBrokeragePaise: paidBy('seller'),
    buyerBrokeragePaise: paidBy('buyer'),
  };
}

export const tradeFigures: Derivation<Deal, TradeFigures> = {
  table: dealsTable,
  columns: [
    'pendingMilli',
    'tradedMilli',
    'tradedGrams',
    'tradedPaise',
    'sellerBrokeragePaise',
    'buyerBrokeragePaise',
  ],
  dependsOn: [deliveriesTable],
  async compute(deals, { db, membership }) {
    const deliveries = await deliveriesByDeal(
      db,
      deals.map(({ id }) => id),
    );
    const { ownerRole } = membership.workspace;
    return deals.map((deal) => figuresOf(deal, deliveries.get(deal.id) ?? [], ownerRole));
  },
};
