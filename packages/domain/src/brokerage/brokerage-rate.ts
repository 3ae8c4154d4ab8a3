import { z } from 'zod';

export const brokerageBases = ['per_unit', 'per_quintal', 'per_tonne', 'percent', 'flat'] as const;

export const brokerageRateSchema = z
  .object({
    basis: z.enum(brokerageBases),
    /** Thousandths of a rupee, or of a percent. Zero means "does not pay". */
    rateMilli: z.int('rate.tooLarge').min(0).max(10_000_000_000, 'rate.tooLarge'),
  })
  .refine(({ basis, rateMilli }) => basis !== 'percent' || rateMilli <= 100_000, 'rate.tooLarge');

export type BrokerageRate = z.infer<typeof brokerageRateSchema>;

/** The rate for each side. Null is "no rate", which is never taken as zero. */
export const brokerageRatesSchema = z.object({
  buyer: brokerageRateSchema.nullable(),
  seller: brokerageRateSchema.nullable(),
});

export type BrokerageRates = z.infer<typeof brokerageRatesSchema>;

export const NO_BROKERAGE: BrokerageRates = { buyer: null, seller: null };

type Rated = { brokerage: BrokerageRates } | null;

/** A party's own rate comes before the workspace's default, side by side. */
export function ratesFor(party: Rated, profile: Rated): BrokerageRates {
  return {
    buyer: party?.brokerage.buyer ?? profile?.brokerage.buyer ?? null,
    seller: party?.brokerage.seller ?? profile?.brokerage.seller ?? null,
  };
}
