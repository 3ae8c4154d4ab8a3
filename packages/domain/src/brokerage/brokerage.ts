import type { Deal } from '../deals/deal';
import { withinValueLimit } from '../deals/deal-rules';
import type { Parties, PartyField } from '../deals/parties';
import { isCounted, unitGrams, type QuantityUnit } from '../deals/units';
import type { Load, Rate } from '../deals/value';
import { tradedGoods, type Goods, type Truckload } from '../deliveries/goods';
import { divideHalfUp } from '../numbers/decimal';
import type { TradeRole } from '../workspaces/workspace';
import type { BrokerageRate, BrokerageRates } from './brokerage-rate';

export type PayingSide = keyof BrokerageRates;

export interface BrokerageSlot {
  side: PayingSide;
  /** Holds the contact with whom this side's brokerage is settled. */
  field: PartyField;
}

/** Paise, or why there is no amount. Neither reason is ever taken as zero. */
export type BrokerageAmount = number | 'no_rate' | 'not_computable';

export interface SideBrokerage {
  side: PayingSide;
  /** In a broker's book the party who pays; in any other, the broker who is owed. */
  partyId: string;
  rate: BrokerageRate | null;
  amount: BrokerageAmount;
}

/** A broker charges both sides. A seller or a buyer knows only what it owes the broker. */
export function brokerageSlots(ownerRole: TradeRole): BrokerageSlot[] {
  if (ownerRole !== 'broker') return [{ side: ownerRole, field: 'brokerId' }];
  return [
    { side: 'seller', field: 'sellerId' },
    { side: 'buyer', field: 'buyerId' },
  ];
}

/** What the rate multiplies, and how much of that earns one paisa for each thousandth of rate. */
function measure(
  basis: BrokerageRate['basis'],
  goods: Goods,
  unit: QuantityUnit,
): [amount: number | null, each: number] {
  switch (basis) {
    case 'per_unit':
      return [isCounted(unit) ? goods.quantityMilli : null, 1000 * 10];
    case 'per_quintal':
      return [goods.weightGrams, unitGrams.quintal * 10];
    case 'per_tonne':
      return [goods.weightGrams, unitGrams.tonne * 10];
    case 'percent':
      return [goods.valuePaise, 100 * 1000];
    case 'flat':
      return [1, 10];
  }
}

function brokerageAmount(
  rate: BrokerageRate | null,
  goods: Goods,
  unit: QuantityUnit,
): BrokerageAmount {
  if (rate === null) return 'no_rate';
  if (rate.rateMilli === 0) return 0;
  const [amount, each] = measure(rate.basis, goods, unit);
  if (amount === null) return 'not_computable';
  const paise = divideHalfUp(BigInt(amount) * BigInt(rate.rateMilli), BigInt(each));
  return withinValueLimit(Number(paise)) ?? 'not_computable';
}

/** Empty for a cancelled or deleted deal, and for one made without a broker. */
export function dealBrokerage(
  deal: Load & Rate & Parties & Pick<Deal, 'status' | 'deleted' | 'brokerage'>,
  loads: readonly Truckload[],
  ownerRole: TradeRole,
  goods = tradedGoods(deal, loads),
): SideBrokerage[] {
  if (deal.deleted || deal.status === 'cancelled') return [];
  const sides: SideBrokerage[] = [];
  for (const { side, field } of brokerageSlots(ownerRole)) {
    const partyId = deal[field];
    if (partyId === null) continue;
    const rate = deal.brokerage[side];
    sides.push({ side, partyId, rate, amount: brokerageAmount(rate, goods, deal.quantityUnit) });
  }
  return sides;
}
