import type { Deal } from '../deals/deal';
import { withinValueLimit } from '../deals/deal-rules';
import { isActive } from '../deals/status';
import { isCounted, ratePer, unitGrams } from '../deals/units';
import { dealValue, weightGrams, type Load, type Rate } from '../deals/value';
import { divideHalfUp } from '../numbers/decimal';
import type { Delivery } from './delivery';

export type Truckload = Pick<Delivery, 'quantityMilli' | 'quantityUnit' | 'netWeightGrams'>;

/** Some of a deal's goods, in the deal's unit and at its rate. Null is "not known". */
export interface Goods {
  quantityMilli: number | null;
  weightGrams: number | null;
  valuePaise: number | null;
}

function loadWeight(deal: Load, load: Truckload): number | null {
  const unitWeightGrams = load.quantityUnit === deal.quantityUnit ? deal.unitWeightGrams : null;
  return load.netWeightGrams ?? weightGrams({ ...load, unitWeightGrams });
}

/** The load in the deal's unit, or null when the deal has since taken a unit that does not fit. */
export function loadQuantity(deal: Load, load: Truckload): number | null {
  if (load.quantityUnit === deal.quantityUnit) return load.quantityMilli;
  const grams = loadWeight(deal, load);
  if (grams === null || isCounted(deal.quantityUnit)) return null;
  return Number(divideHalfUp(BigInt(grams) * 1000n, BigInt(unitGrams[deal.quantityUnit])));
}

function sumIfAllKnown(amounts: readonly (number | null)[]): number | null {
  return amounts.reduce(
    (sum, amount) => (sum === null || amount === null ? null : sum + amount),
    0,
  );
}

export function deliveredQuantity(deal: Load, loads: readonly Truckload[]): number {
  return loads.reduce((sum, load) => sum + (loadQuantity(deal, load) ?? 0), 0);
}

/** Marking a deal delivered closes the rest, so nothing is pending after that. */
export function pendingQuantity(
  deal: Load & Pick<Deal, 'status' | 'deleted'>,
  loads: readonly Truckload[],
): number {
  if (!isActive(deal)) return 0;
  return Math.max(0, deal.quantityMilli - deliveredQuantity(deal, loads));
}

export function excessQuantity(deal: Load, loads: readonly Truckload[]): number {
  return Math.max(0, deliveredQuantity(deal, loads) - deal.quantityMilli);
}

/** The loads together, rounded once. Value follows net weight where there is one. */
export function deliveredGoods(deal: Load & Rate, loads: readonly Truckload[]): Goods {
  const quantityMilli = sumIfAllKnown(loads.map((load) => loadQuantity(deal, load)));
  const grams = sumIfAllKnown(loads.map((load) => loadWeight(deal, load)));
  const lacksCount = quantityMilli === null && typeof ratePer[deal.rateUnit] === 'string';
  const value = lacksCount
    ? null
    : dealValue({ ...deal, quantityMilli: quantityMilli ?? 0 }, grams);
  return { quantityMilli, weightGrams: grams, valuePaise: withinValueLimit(value) };
}

/** What a deal counts for: its deliveries once it is delivered, and otherwise its contract. */
export function tradedGoods(
  deal: Load & Rate & Pick<Deal, 'status'>,
  loads: readonly Truckload[],
): Goods {
  if (deal.status === 'delivered' && loads.length > 0) return deliveredGoods(deal, loads);
  const grams = weightGrams(deal);
  return {
    quantityMilli: deal.quantityMilli,
    weightGrams: grams,
    valuePaise: dealValue(deal, grams),
  };
}
