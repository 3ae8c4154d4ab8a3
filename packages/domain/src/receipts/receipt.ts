import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import type { SyncedRow, SyncedTable } from '../sync/synced-table';
import { idSchema, optionalText } from '../text/fields';

export const MAX_AMOUNT_PAISE = 1e13;

const amountSchema = z.int().min(0).max(MAX_AMOUNT_PAISE);

export const receiptSchema = z.object({
  partyId: idSchema,
  receiptDate: calendarDateSchema,
  amountPaise: amountSchema,
  /** What the party really deducted. It is never computed. */
  tdsPaise: amountSchema,
  discountPaise: amountSchema,
  /** A cheque's or a transfer's number. */
  reference: optionalText(100),
});

export type NewReceipt = z.infer<typeof receiptSchema>;

export type Receipt = SyncedRow & NewReceipt;

/** How much of the party's debt the receipt clears. */
export function settledPaise(
  receipt: Pick<Receipt, 'amountPaise' | 'tdsPaise' | 'discountPaise'>,
): number {
  return receipt.amountPaise + receipt.tdsPaise + receipt.discountPaise;
}

export const receiptsTable: SyncedTable<Receipt> = {
  name: 'receipts',
  kind: 'merged',
  schema: receiptSchema,
  groups: {
    party: ['partyId'],
    date: ['receiptDate'],
    money: ['amountPaise', 'tdsPaise', 'discountPaise'],
    reference: ['reference'],
  },
  access: { read: ['owner'], create: ['owner'], update: ['owner'], delete: ['owner'] },
  references: { partyId: 'contacts' },
  rule: ({ next }) => (settledPaise(next) > 0 ? {} : { refusal: 'invalid' }),
};
