import { ratePer } from './units';
import type { Load, Rate } from './value';

type Priced = Omit<Load, 'quantityMilli'> & Rate;

/** Wider than a market moves between two deals, and far narrower than a missed zero. */
const USUAL_FACTOR = 1.5;

/** The weight that the rate buys, where it is known. */
function gramsPriced({ rateUnit, quantityUnit, unitWeightGrams }: Priced): number | null {
  const per = ratePer[rateUnit];
  if (typeof per === 'number') return per;
  return per === quantityUnit ? unitWeightGrams : null;
}

function rateInUnitOf(deal: Priced, other: Priced): number | null {
  const [grams, otherGrams] = [gramsPriced(deal), gramsPriced(other)];
  if (grams !== null && otherGrams !== null) {
    return Math.round((other.ratePaise * grams) / otherGrams);
  }
  return deal.rateUnit === other.rateUnit ? other.ratePaise : null;
}

/**
 * When the deal's rate is far from all of the item's `recent` ones (latest first), gives the latest
 * of them in paise, in the deal's own unit. One near rate is enough, since qualities differ in price.
 */
export function expectedRate(deal: Priced, recent: readonly Priced[]): number | null {
  const rates = recent.flatMap((other) => rateInUnitOf(deal, other) ?? []);
  const isUsual = rates.some(
    (rate) => Math.max(rate, deal.ratePaise) <= USUAL_FACTOR * Math.min(rate, deal.ratePaise),
  );
  return isUsual ? null : (rates[0] ?? null);
}
