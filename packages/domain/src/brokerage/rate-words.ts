import { perUnitName, rateUnitName } from '../deals/unit-words';
import { isCounted, type QuantityUnit } from '../deals/units';
import { groupDigits, plainDecimal } from '../numbers/decimal';
import { formatRupees } from '../numbers/money';
import type { Language } from '../text/language';
import type { BrokerageRate } from './brokerage-rate';

const BASES = {
  per_unit: { en: 'per bag or unit', hi: 'प्रति नग', gu: 'પ્રતિ નંગ' },
  percent: { en: '% of value', hi: 'रकम का %', gu: 'રકમના %' },
  flat: { en: 'per deal', hi: 'प्रति सौदा', gu: 'સોદા દીઠ' },
} satisfies Record<string, Record<Language, string>>;

/** `per quintal`. A rate for each counted unit names the deal's unit, where there is a deal. */
export function basisName(
  basis: BrokerageRate['basis'],
  unit: QuantityUnit | null,
  language: Language,
): string {
  if (basis === 'per_quintal' || basis === 'per_tonne') return rateUnitName(basis, language);
  if (basis === 'per_unit' && unit && isCounted(unit)) return perUnitName(unit, language);
  return BASES[basis][language];
}

/** `₹10 per quintal`, `₹2.50 per bag`, `0.5%`. */
export function formatBrokerageRate(
  { basis, rateMilli }: BrokerageRate,
  unit: QuantityUnit | null,
  language: Language,
): string {
  const exact = groupDigits(plainDecimal(rateMilli, 3));
  if (basis === 'percent') return `${exact}%`;
  const rupees = rateMilli % 10 === 0 ? formatRupees(rateMilli / 10) : `₹${exact}`;
  return `${rupees} ${basisName(basis, unit, language)}`;
}
