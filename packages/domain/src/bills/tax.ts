import { z } from 'zod';
import { divideHalfUp, plainDecimal } from '../numbers/decimal';

/** Whole percents. */
export const gstRates = [0, 5, 12, 18, 28] as const;

type GstRate = (typeof gstRates)[number];

export const USUAL_GST_RATE: GstRate = 18;

export const taxSchema = z.object({
  name: z.enum(['CGST', 'SGST', 'IGST']),
  /** Thousandths of a percent. */
  rateMilli: z.int().min(0),
  paise: z.int().min(0),
});

export type Tax = z.infer<typeof taxSchema>;

/** Within one state the rate is split in two, and each half is rounded by itself. */
export function gstOn(paise: number, percent: GstRate, isWithinState: boolean): Tax[] {
  const names = isWithinState ? (['CGST', 'SGST'] as const) : (['IGST'] as const);
  const rateMilli = (percent * 1000) / names.length;
  const each = Number(divideHalfUp(BigInt(paise) * BigInt(rateMilli), 100_000n));
  return names.map((name) => ({ name, rateMilli, paise: each }));
}

/** `CGST 9%`. */
export function taxName({ name, rateMilli }: Tax): string {
  return `${name} ${plainDecimal(rateMilli, 3)}%`;
}
