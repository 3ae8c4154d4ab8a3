import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import { dealSchema } from '../deals/deal';
import { isDateWithinLimit, isWholeWhereCounted } from '../deals/deal-rules';
import type { SyncedRow, SyncedTable } from '../sync/synced-table';
import { idSchema, optionalText } from '../text/fields';
import { memberRoles } from '../workspaces/workspace';

export const deliverySchema = z.object({
  dealId: idSchema,
  deliveryDate: calendarDateSchema,
  quantityMilli: dealSchema.shape.quantityMilli,
  /** Its own, so that editing the deal's unit never turns 300 bags into 300 tonnes. */
  quantityUnit: dealSchema.shape.quantityUnit,
  netWeightGrams: z
    .int('netWeight.range')
    .min(1, 'netWeight.range')
    .max(1e12, 'netWeight.range')
    .nullable(),
  truckNo: optionalText(20),
  /** The number of the seller's bill. */
  billNo: optionalText(30),
});

export type NewDelivery = z.infer<typeof deliverySchema>;

export type Delivery = SyncedRow & NewDelivery;

export const deliveriesTable: SyncedTable<Delivery> = {
  name: 'deliveries',
  kind: 'merged',
  schema: deliverySchema,
  groups: {
    deal: ['dealId'],
    date: ['deliveryDate'],
    load: ['quantityMilli', 'quantityUnit', 'netWeightGrams'],
    truck: ['truckNo'],
    bill: ['billNo'],
  },
  access: { read: memberRoles, create: memberRoles, update: memberRoles, delete: memberRoles },
  references: { dealId: 'deals' },
  parentField: 'dealId',
  rule({ current, next, now }) {
    const isValid =
      (current === null || current.dealId === next.dealId) &&
      isDateWithinLimit(next.deliveryDate, current?.deliveryDate, now) &&
      isWholeWhereCounted(next);
    return isValid ? {} : { refusal: 'invalid' };
  },
};
