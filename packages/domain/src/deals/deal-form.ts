import { z } from 'zod';
import { NO_BROKERAGE } from '../brokerage/brokerage-rate';
import { typedRates, typedRatesSchema } from '../brokerage/typed-rates';
import type { CalendarDate } from '../dates/calendar-date';
import { plainDecimal } from '../numbers/decimal';
import type { TradeRole } from '../workspaces/workspace';
import { dealSchema, type NewDeal } from './deal';
import { latestDealDate, partyProblems } from './deal-rules';
import { readGoods, typedGoodsSchema } from './typed-goods';

const typedDealSchema = dealSchema
  .pick({
    dealDate: true,
    item: true,
    quality: true,
    deliveryTerms: true,
    paymentTerms: true,
    notes: true,
    buyerId: true,
    sellerId: true,
    brokerId: true,
  })
  .extend({ ...typedGoodsSchema.shape, brokerage: typedRatesSchema });

/** A deal as it stands in the form's fields. */
export type TypedDeal = z.input<typeof typedDealSchema>;

/** The part of a deal that the form sets. */
export type DealEntry = Omit<NewDeal, 'status' | 'imported' | 'reference' | 'billedElsewhere'>;

export function dealFormSchema(
  ownerRole: TradeRole,
  today: CalendarDate,
): z.ZodType<DealEntry, TypedDeal> {
  const latest = latestDealDate(today);
  return typedDealSchema
    .refine(({ dealDate }) => dealDate <= latest, { path: ['dealDate'], error: 'date.tooFar' })
    .superRefine((typed, context) => {
      const problems = [...partyProblems(typed, ownerRole), ...readGoods(typed).problems];
      for (const { field, message } of problems) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform(({ quantity, unitWeight, rate, ...rest }) => {
      const { goods } = readGoods({ ...rest, quantity, unitWeight, rate });
      if (!goods) throw new Error('Goods with a problem do not pass the refinement');
      return { ...rest, ...goods };
    });
}

export function blankDeal(today: CalendarDate): TypedDeal {
  return {
    dealDate: today,
    item: '',
    quality: '',
    quantity: '',
    quantityUnit: 'bag',
    unitWeight: '',
    rate: '',
    rateUnit: 'per_quintal',
    deliveryTerms: '',
    paymentTerms: '',
    notes: '',
    buyerId: null,
    sellerId: null,
    brokerId: null,
    brokerage: typedRates(NO_BROKERAGE),
  };
}

export function typedDeal(deal: DealEntry): TypedDeal {
  return {
    dealDate: deal.dealDate,
    item: deal.item,
    quality: deal.quality ?? '',
    quantity: plainDecimal(deal.quantityMilli, 3),
    quantityUnit: deal.quantityUnit,
    unitWeight: deal.unitWeightGrams === null ? '' : plainDecimal(deal.unitWeightGrams, 3),
    rate: plainDecimal(deal.ratePaise, 2),
    rateUnit: deal.rateUnit,
    deliveryTerms: deal.deliveryTerms ?? '',
    paymentTerms: deal.paymentTerms ?? '',
    notes: deal.notes ?? '',
    buyerId: deal.buyerId,
    sellerId: deal.sellerId,
    brokerId: deal.brokerId,
    brokerage: typedRates(deal.brokerage),
  };
}
