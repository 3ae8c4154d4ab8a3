import { westernDigits } from '../text/digits';

// Commas must group digits in the Indian or the Western way: "58,50" may mean 58.50, so it fails.
const DECIMAL = /^(?=\.?\d)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*?)0*)?$/;

const LONGEST_NUMBER = 40;

export type DecimalProblem = 'unreadable' | 'decimals';

/** Reads typed text as a whole count of 10^-places, without passing through a float. */
export function parseDecimal(text: string, places: number): number | DecimalProblem {
  const digits = westernDigits(text).trim();
  const match = digits.length <= LONGEST_NUMBER ? DECIMAL.exec(digits) : null;
  if (!match) return 'unreadable';
  const [, whole = '', fraction = ''] = match;
  if (fraction.length > places) return 'decimals';
  return Number(whole.replaceAll(',', '') + fraction.padEnd(places, '0'));
}

/** `1462500.00`: every place, no grouping. */
export function fixedDecimal(scaled: number | bigint, places: number): string {
  const digits = String(scaled < 0 ? -scaled : scaled).padStart(places + 1, '0');
  const point = digits.length - places;
  return `${scaled < 0 ? '-' : ''}${digits.slice(0, point)}.${digits.slice(point)}`;
}

/** `25.35`: no trailing zeros, no grouping. */
export function plainDecimal(scaled: number | bigint, places: number): string {
  return fixedDecimal(scaled, places).replace(/\.?0*$/, '');
}

/** Puts lakh and crore commas into a plain decimal. */
export function groupDigits(decimal: string): string {
  return decimal.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{2})*\d{3}$)/g, ','));
}

/** For amounts that are not negative. */
export function divideHalfUp(numerator: bigint, denominator: bigint): bigint {
  return (2n * numerator + denominator) / (2n * denominator);
}
