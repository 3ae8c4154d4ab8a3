import { z } from 'zod';
import { westernDigits } from '../text/digits';
import { optionalText } from '../text/fields';
import { isGstState } from './gst-states';

const GSTIN = /^\d{2}[0-9A-Z]{13}$/;
/** A state code and the start of a PAN: no other tax ID begins like this. */
const GSTIN_START = /^\d{2}[A-Z]{4}/;
const BASE = 36;

function compact(text: string): string {
  return westernDigits(text)
    .toUpperCase()
    .replace(/[\s.:-]/g, '')
    .replace(/^GST(IN)?(NO)?/, '');
}

/** Luhn mod 36: counting from the right, every second character is doubled. */
function passesCheck(gstin: string): boolean {
  let sum = 0;
  for (let place = 0; place < gstin.length; place++) {
    const product = parseInt(gstin.charAt(place), BASE) * (1 + (place % 2));
    sum += Math.floor(product / BASE) + (product % BASE);
  }
  return sum % BASE === 0;
}

/** The GSTIN in a tax ID as people type it, or null when it is not a sound one. */
export function parseGstin(taxId: string | null): string | null {
  const gstin = compact(taxId ?? '');
  return GSTIN.test(gstin) && isGstState(gstin.slice(0, 2)) && passesCheck(gstin) ? gstin : null;
}

/** The two-digit code of the state, where the tax ID is a GSTIN. */
export function gstinState(taxId: string | null): string | null {
  return parseGstin(taxId)?.slice(0, 2) ?? null;
}

/** A tax ID field. It may be empty or hold a PAN, but what is meant as a GSTIN must be one. */
export const typedTaxIdSchema = z
  .string()
  .refine((text) => !GSTIN_START.test(compact(text)) || parseGstin(text) !== null, 'gstin.invalid')
  .transform((text): string | null => parseGstin(text) ?? text)
  .pipe(optionalText(30));
