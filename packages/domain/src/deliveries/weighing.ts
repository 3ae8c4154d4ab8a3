import { formatKilograms, formatQuantity } from '../deals/unit-words';
import { unitGrams, type WeighedUnit } from '../deals/units';
import { weightGrams, type Load, type Rate } from '../deals/value';
import type { Language } from '../text/language';
import type { Truckload } from './goods';

/** Moisture and spillage stay far below this. A figure in the wrong unit is far above it. */
const USUAL_SHARE_OFF = 0.25;

/** The unit in which people who deal at this rate speak of a truck's weight. */
export function weighingUnit({ rateUnit }: Pick<Rate, 'rateUnit'>): WeighedUnit {
  if (rateUnit === 'per_tonne') return 'tonne';
  return rateUnit === 'per_kg' ? 'kg' : 'quintal';
}

/** The decimal places of the unit that reach down to one gram. */
export function gramPlaces(unit: WeighedUnit): number {
  return String(unitGrams[unit]).length - 1;
}

/** `149.4 quintals`, or in kilograms where three decimals of the deal's unit would round it. */
export function formatWeight(
  grams: number,
  deal: Pick<Rate, 'rateUnit'>,
  language: Language,
): string {
  const quantityUnit = weighingUnit(deal);
  const quantityMilli = grams / (unitGrams[quantityUnit] / 1000);
  return Number.isInteger(quantityMilli)
    ? formatQuantity({ quantityMilli, quantityUnit }, language)
    : formatKilograms(grams, language);
}

/** What the load should weigh by the contract, if its net weight is suspiciously far from that. */
export function expectedInsteadOfNet(deal: Load, load: Truckload): number | null {
  const expected = weightGrams({ ...load, unitWeightGrams: deal.unitWeightGrams });
  if (expected === null || load.netWeightGrams === null) return null;
  return Math.abs(load.netWeightGrams - expected) > expected * USUAL_SHARE_OFF ? expected : null;
}
