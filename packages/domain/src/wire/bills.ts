import { z } from 'zod';
import { fingerprintSchema } from '../bills/bill';
import { billChoicesSchema, MAX_BILL_LINES } from '../bills/draft';
import { idSchema } from '../text/fields';
import { pushRequestSchema } from './sync';

/** The limit on `getBatchSize` for one request. */
export const MAX_BILL_BATCH_SIZE = 2500;

/** An order's other fields take about as many bytes as this many deal ids. */
const ORDER_OVERHEAD = 7;

const billOrderSchema = billChoicesSchema.extend({
  /** Made by the device, so that a repeated request issues nothing more. */
  id: idSchema,
  partyId: idSchema,
  dealIds: z.array(idSchema).min(1).max(MAX_BILL_LINES),
  /** Of the preview that the owner saw. */
  fingerprint: fingerprintSchema,
});

export type BillOrder = z.infer<typeof billOrderSchema>;

/** An order's share of a request, measured in deal ids. */
export function getOrderSize({ dealIds }: Pick<BillOrder, 'dealIds'>): number {
  return dealIds.length + ORDER_OVERHEAD;
}

export function getBatchSize(orders: readonly BillOrder[]): number {
  return orders.reduce((size, order) => size + getOrderSize(order), 0);
}

export const issueBillsRequestSchema = z.object({
  head: pushRequestSchema.shape.head,
  orders: z
    .array(billOrderSchema)
    .min(1)
    .refine(
      (orders) => getBatchSize(orders) <= MAX_BILL_BATCH_SIZE,
      `The total size of orders exceeds ${MAX_BILL_BATCH_SIZE}`,
    ),
});

export type IssueBillsRequest = z.infer<typeof issueBillsRequestSchema>;

/** One bill id for each order, or null for an order that is outdated. */
export const issueBillsReplySchema = z.object({ billIds: z.array(idSchema.nullable()) });
