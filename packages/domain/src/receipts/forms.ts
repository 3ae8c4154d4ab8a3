import { z } from 'zod';
import { calendarDateSchema, type CalendarDate } from '../dates/calendar-date';
import { parseRupees, plainRupees } from '../numbers/money';
import type { OpeningBalance } from './opening-balance';
import { MAX_AMOUNT_PAISE, receiptSchema, settledPaise, type NewReceipt } from './receipt';

/** Empty is zero. */
const typedAmountSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? 0 : parseRupees(text)))
  .refine((read) => read !== 'decimals', 'amount.decimals')
  .pipe(z.number('number.unreadable').max(MAX_AMOUNT_PAISE, 'amount.tooLarge'));

export function typedAmount(paise: number | bigint = 0): string {
  return paise > 0 ? plainRupees(paise).replace(/\.00$/, '') : '';
}

function dateUpTo(today: CalendarDate): z.ZodType<CalendarDate, string> {
  return calendarDateSchema.refine((date) => date <= today, 'date.future');
}

export type TypedReceipt = Record<'receiptDate' | 'amount' | 'tds' | 'discount', string> &
  Pick<NewReceipt, 'reference'>;

export type ReceiptEntry = Omit<NewReceipt, 'partyId'>;

export function receiptFormSchema(today: CalendarDate): z.ZodType<ReceiptEntry, TypedReceipt> {
  return z
    .object({
      receiptDate: dateUpTo(today),
      amount: typedAmountSchema,
      tds: typedAmountSchema,
      discount: typedAmountSchema,
      reference: receiptSchema.shape.reference,
    })
    .transform(({ amount, tds, discount, ...rest }, context) => {
      const entry = { ...rest, amountPaise: amount, tdsPaise: tds, discountPaise: discount };
      if (settledPaise(entry) === 0) {
        context.addIssue({ code: 'custom', path: ['amount'], message: 'amount.required' });
      }
      return entry;
    });
}

export function typedReceipt(receipt: ReceiptEntry | null, today: CalendarDate): TypedReceipt {
  return {
    receiptDate: receipt?.receiptDate ?? today,
    amount: typedAmount(receipt?.amountPaise),
    tds: typedAmount(receipt?.tdsPaise),
    discount: typedAmount(receipt?.discountPaise),
    reference: receipt?.reference ?? '',
  };
}

interface TypedOpening {
  balanceDate: string;
  amount: string;
  direction: 'due' | 'advance';
}

export type OpeningEntry = Pick<OpeningBalance, 'balanceDate' | 'balancePaise'>;

export function openingFormSchema(today: CalendarDate): z.ZodType<OpeningEntry, TypedOpening> {
  return z
    .object({
      balanceDate: dateUpTo(today),
      amount: typedAmountSchema,
      direction: z.enum(['due', 'advance']),
    })
    .transform(({ balanceDate, amount, direction }) => ({
      balanceDate,
      balancePaise: direction === 'due' ? amount : 0 - amount,
    }));
}

export function typedOpening({ balanceDate, balancePaise }: OpeningEntry): TypedOpening {
  const direction = balancePaise < 0 ? 'advance' : 'due';
  return { balanceDate, amount: typedAmount(Math.abs(balancePaise)), direction };
}
