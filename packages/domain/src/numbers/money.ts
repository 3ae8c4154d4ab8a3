import { fixedDecimal, groupDigits, parseDecimal, type DecimalProblem } from './decimal';

const RUPEE_MARKS = /^(?:₹|rs\.?|inr|रु\.?|रू\.?|રૂ\.?)|\/[-=]$/giu;

/** Paise, from `5850`, `₹ 5,850.50`, `Rs. 5850/-` or `५८५०`. More `places` give a finer unit. */
export function parseRupees(text: string, places = 2): number | DecimalProblem {
  return parseDecimal(text.trim().replace(RUPEE_MARKS, ''), places);
}

/** For files: `1462500.00`. */
export function plainRupees(paise: number | bigint): string {
  return fixedDecimal(paise, 2);
}

/** For people: `₹26,05,309.04`, and `₹14,62,500` when there are no paise. */
export function formatRupees(paise: number | bigint): string {
  return groupDigits(plainRupees(paise)).replace(/\.00$/, '').replace(/^-?/, '$&₹');
}
