import { z } from 'zod';
import { fingerprintSchema } from '../bills/bill';
import { billChoicesSchema, MAX_BILL_LINES } from '../bills/draft';
import { idSchema } from '../text/fields';
import { pushRequestSchema } from './sync';

export const billOrderSchema = billChoicesSchema.extend({
  /** Made by the device, so that a repeated request issues nothing more. */
  id: idSchema,
  head: pushRequestSchema.shape.head,
  partyId: idSchema,
  dealIds: z.array(idSchema).min(1).max(MAX_BILL_LINES),
  /** Of the preview that the owner saw. */
  fingerprint: fingerprintSchema,
});

export type BillOrder = z.infer<typeof billOrderSchema>;

export const issuedBillSchema = z.object({ billId: idSchema });
