import { z } from 'zod';
import { parseDecimal, plainDecimal } from '../numbers/decimal';
import { parseRupees } from '../numbers/money';
import {
  brokerageBases,
  brokerageRateSchema,
  type BrokerageRate,
  type BrokerageRates,
} from './brokerage-rate';

const PROBLEMS = { unreadable: 'number.unreadable', decimals: 'brokerage.decimals' };

const typedRateSchema = z
  .object({ basis: z.enum(brokerageBases), rate: z.string().trim() })
  .transform(({ basis, rate }, context): BrokerageRate | null => {
    if (rate === '') return null;
    const read =
      basis === 'percent' ? parseDecimal(rate.replace(/%$/, ''), 3) : parseRupees(rate, 3);
    const { data, error } = brokerageRateSchema.safeParse({ basis, rateMilli: read });
    if (data) return data;
    const message = typeof read === 'string' ? PROBLEMS[read] : error.issues[0]?.message;
    context.addIssue({ code: 'custom', path: ['rate'], message, continue: true });
    return null;
  });

/** Both sides' rates as they stand in a form. An empty one is "no rate". */
export const typedRatesSchema = z.object({ buyer: typedRateSchema, seller: typedRateSchema });

export type TypedRates = z.input<typeof typedRatesSchema>;

function typedRate(rate: BrokerageRate | null): z.input<typeof typedRateSchema> {
  if (rate === null) return { basis: 'per_quintal', rate: '' };
  return { basis: rate.basis, rate: plainDecimal(rate.rateMilli, 3) };
}

export function typedRates({ buyer, seller }: BrokerageRates): TypedRates {
  return { buyer: typedRate(buyer), seller: typedRate(seller) };
}

export function hasTypedRate({ buyer, seller }: TypedRates): boolean {
  return buyer.rate !== '' || seller.rate !== '';
}
