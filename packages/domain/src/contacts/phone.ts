import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { westernDigits } from '../text/digits';

const DEFAULT_COUNTRY = 'IN';

/** The E.164 form of a number as people type or save it, or null when it is not one. */
export function parsePhone(text: string): string | null {
  const number = parsePhoneNumberFromString(westernDigits(text), DEFAULT_COUNTRY);
  if (!number?.isValid()) return null;
  // India's plan has shorter and longer service numbers, but for a party they are typing slips.
  if (number.country === DEFAULT_COUNTRY && number.nationalNumber.length !== 10) return null;
  return number.number;
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** For screen text: `formatPhone` with no-break spaces, so that the number stays on one line. */
export function formatNonBreakingPhone(e164: string): string {
  return formatPhone(e164).replaceAll(' ', '\u00a0');
}

export const phoneSchema = z.string().regex(/^\+[1-9]\d{5,14}$/, 'phone.invalid');

/** A phone field that may be left empty. */
export const typedPhoneSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : (parsePhone(text) ?? '')))
  .pipe(phoneSchema.nullable());
