import { z } from 'zod';
import { brokerageRatesSchema } from '../brokerage/brokerage-rate';
import { calendarDateSchema } from '../dates/calendar-date';
import type { SyncedRow } from '../sync/synced-table';
import { idSchema, optionalText, requiredText } from '../text/fields';
import { dealStatuses } from './status';
import { quantityUnits, rateUnits } from './units';

export const dealSchema = z.object({
  /** Given by the database on the first sync. */
  dealNo: z.int().min(1).nullable(),
  dealDate: calendarDateSchema,
  item: requiredText(60),
  quality: optionalText(100),
  quantityMilli: z.int('quantity.range').min(1, 'quantity.range').max(1e9, 'quantity.range'),
  quantityUnit: z.enum(quantityUnits),
  unitWeightGrams: z.int('weight.range').min(1, 'weight.range').max(1e8, 'weight.range').nullable(),
  ratePaise: z.int('rate.tooLarge').min(1, 'rate.positive').max(1e12, 'rate.tooLarge'),
  rateUnit: z.enum(rateUnits),
  deliveryTerms: optionalText(200),
  paymentTerms: optionalText(200),
  notes: optionalText(1000),
  buyerId: idSchema.nullable(),
  sellerId: idSchema.nullable(),
  brokerId: idSchema.nullable(),
  brokerage: brokerageRatesSchema,
  status: z.enum(dealStatuses),
  /** Brought in from another book, so that nobody is waiting for its message. */
  imported: z.boolean(),
  /** Its number in that book. */
  reference: optionalText(40),
  /** Its brokerage was billed from that book, so no bill here includes it. */
  billedElsewhere: z.boolean(),
});

export type Deal = SyncedRow & z.infer<typeof dealSchema>;

/** What a device supplies when it records a deal. */
export type NewDeal = Omit<z.infer<typeof dealSchema>, 'dealNo'>;
