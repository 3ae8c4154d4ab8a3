import { groupDigits, plainDecimal } from '../numbers/decimal';
import type { Language } from '../text/language';
import type { QuantityUnit, RateUnit } from './units';
import type { Quantity } from './value';

type Words = Record<Language, string>;

const UNITS: Record<QuantityUnit, Words> = {
  bag: { en: 'bag', hi: 'बोरी', gu: 'ગુણી' },
  bale: { en: 'bale', hi: 'गांठ', gu: 'ગાંસડી' },
  tin: { en: 'tin', hi: 'टिन', gu: 'ડબ્બા' },
  truck: { en: 'truck', hi: 'गाड़ी', gu: 'ગાડી' },
  kg: { en: 'kg', hi: 'किलो', gu: 'કિલો' },
  quintal: { en: 'quintal', hi: 'क्विंटल', gu: 'ક્વિન્ટલ' },
  tonne: { en: 'tonne', hi: 'टन', gu: 'ટન' },
};

// Markets disagree on maunds and candies, so these always show their kilograms.
const RATE_UNITS: Record<RateUnit, Words> = {
  per_quintal: UNITS.quintal,
  per_bag: UNITS.bag,
  per_kg: UNITS.kg,
  per_tonne: UNITS.tonne,
  per_bale: UNITS.bale,
  per_tin: UNITS.tin,
  per_10kg: { en: '10 kg', hi: '10 किलो', gu: '10 કિલો' },
  per_20kg: { en: '20 kg', hi: '20 किलो', gu: 'મણ (20 કિલો)' },
  per_40kg: { en: '40 kg', hi: 'मन (40 किलो)', gu: '40 કિલો' },
  per_candy_355: { en: 'candy (355.62 kg)', hi: 'खंडी (355.62 किलो)', gu: 'ખાંડી (355.62 કિલો)' },
  per_candy_356: { en: 'candy (356 kg)', hi: 'खंडी (356 किलो)', gu: 'ખાંડી (356 કિલો)' },
};

const PER: Words = { en: 'per', hi: 'प्रति', gu: 'પ્રતિ' };

/** `bag`. */
export function unitName(unit: QuantityUnit, language: Language): string {
  return UNITS[unit][language];
}

/** `bags`. The trade's Hindi and Gujarati leave a unit as it is after a number. */
export function unitPlural(unit: QuantityUnit, language: Language): string {
  return unitName(unit, language) + (language === 'en' && unit !== 'kg' ? 's' : '');
}

/** `1,200 bags`, `25.35 tonnes`. */
export function formatQuantity(
  { quantityMilli, quantityUnit }: Quantity<number | bigint>,
  language: Language,
): string {
  const name = Number(quantityMilli) === 1000 ? unitName : unitPlural;
  return `${groupDigits(plainDecimal(quantityMilli, 3))} ${name(quantityUnit, language)}`;
}

/** `50 kg`. */
export function formatKilograms(grams: number, language: Language): string {
  return formatQuantity({ quantityMilli: grams, quantityUnit: 'kg' }, language);
}

/** `per quintal`. */
export function rateUnitName(unit: RateUnit, language: Language): string {
  return `${PER[language]} ${RATE_UNITS[unit][language]}`;
}

/** `per truck`. */
export function perUnitName(unit: QuantityUnit, language: Language): string {
  return `${PER[language]} ${unitName(unit, language)}`;
}

/** `/qtl`, for lists. */
export function shortRateUnit(unit: RateUnit, language: Language): string {
  return `/${RATE_UNITS[unit][language].replace('quintal', 'qtl')}`;
}
