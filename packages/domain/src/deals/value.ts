import { divideHalfUp } from '../numbers/decimal';
import { isCounted, ratePer, unitGrams, type QuantityUnit, type RateUnit } from './units';

export interface Quantity<Amount = number> {
  /** Thousandths of the unit: 500 bags are 500,000 and 25.35 tonnes are 25,350. */
  quantityMilli: Amount;
  quantityUnit: QuantityUnit;
}

export interface Load extends Quantity {
  /** The weight of one bag, bale, tin or truck. */
  unitWeightGrams: number | null;
}

export interface Rate {
  ratePaise: number;
  rateUnit: RateUnit;
}

export function weightGrams({ quantityMilli, quantityUnit, unitWeightGrams }: Load): number | null {
  const gramsEach = isCounted(quantityUnit) ? unitWeightGrams : unitGrams[quantityUnit];
  if (gramsEach === null) return null;
  return Number(divideHalfUp(BigInt(quantityMilli) * BigInt(gramsEach), 1000n));
}

/** A rate by count says nothing about goods in another unit, so no total is shown at all. */
export function isTotalHidden(deal: Pick<Load & Rate, 'quantityUnit' | 'rateUnit'>): boolean {
  const per = ratePer[deal.rateUnit];
  return typeof per === 'string' && per !== deal.quantityUnit;
}

/**
 * The value in paise, or null when the total is hidden or a rate by weight has no weight.
 * `grams` is for goods that were weighed on delivery.
 */
export function dealValue(deal: Load & Rate, grams = weightGrams(deal)): number | null {
  const per = ratePer[deal.rateUnit];
  const [amount, each] = typeof per === 'number' ? [grams, per] : [deal.quantityMilli, 1000];
  if (amount === null || isTotalHidden(deal)) return null;
  return Number(divideHalfUp(BigInt(amount) * BigInt(deal.ratePaise), BigInt(each)));
}
