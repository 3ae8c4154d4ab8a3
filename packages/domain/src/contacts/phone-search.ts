import { westernDigits } from '../text/digits';

/** The digits to look for in a stored number, or null when the search is not part of one. */
export function searchedDigits(search: string): string | null {
  const digits = westernDigits(search).replace(/[\s()+\p{Cf}-]/gu, '');
  // The zeros that are dialled before a number are not stored with it.
  return /^\d+$/.test(digits) ? digits.replace(/^0{1,2}(?=[1-9])/, '') : null;
}
