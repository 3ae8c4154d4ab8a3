import { z } from 'zod';
import { phoneSchema } from '../contacts/phone';
import { calendarDateSchema, financialYear, type CalendarDate } from '../dates/calendar-date';
import type { SyncedRow, SyncedTable } from '../sync/synced-table';
import { idSchema, instantSchema, optionalText, requiredText } from '../text/fields';
import { profileSchema } from '../workspaces/profile';
import { isGstState } from './gst-states';
import { taxSchema } from './tax';

const firmSchema = z.object({
  name: requiredText(100),
  address: optionalText(300),
  phone: phoneSchema.nullable(),
  taxId: optionalText(30),
});

export type Firm = z.infer<typeof firmSchema>;

export const billHeadSchema = z.object({
  partyId: idSchema,
  billDate: calendarDateSchema,
  periodFrom: calendarDateSchema,
  periodTo: calendarDateSchema,
  issuer: firmSchema.extend(profileSchema.pick({ bankDetails: true, upiId: true }).shape),
  party: firmSchema,
  /** A state's code. Null on a bill without GST. */
  placeOfSupply: z.string().refine(isGstState).nullable(),
  lineCount: z.int().min(1),
  brokeragePaise: z.int().min(1),
  taxes: z.array(taxSchema).max(2),
  totalPaise: z.int().min(1),
});

/** All that a bill says apart from its number and its lines. */
export type BillHead = z.infer<typeof billHeadSchema>;

export const fingerprintSchema = z.string().regex(/^[0-9a-f]{16}$/);

const issueSchema = billHeadSchema.extend({
  /** The financial year, as `26-27`. */
  series: z.string().regex(/^\d\d-\d\d$/),
  serial: z.int32().min(1),
  fingerprint: fingerprintSchema,
});

const billSchema = issueSchema.extend({ cancelledAt: instantSchema.nullable() });

export type Bill = SyncedRow & z.infer<typeof billSchema>;

export function billSeries(billDate: CalendarDate): string {
  const { from, to } = financialYear(billDate);
  return `${from.slice(2, 4)}-${to.slice(2, 4)}`;
}

/** `26-27/0001`. */
export function billNumber({ series, serial }: Pick<Bill, 'series' | 'serial'>): string {
  return `${series}/${String(serial).padStart(4, '0')}`;
}

/**
 * The server issues and cancels bills. All that a device may push is a bill that the server has
 * provably lost to a restore from backup, so that the bill stands and its number stays taken.
 */
export const billsTable: SyncedTable<Bill> = {
  name: 'bills',
  kind: 'merged',
  schema: billSchema,
  groups: { issue: Object.keys(issueSchema.shape), cancellation: ['cancelledAt'] },
  access: { read: ['owner'], create: ['owner'], update: ['owner'] },
  references: { partyId: 'contacts' },
  rule({ op, current }) {
    if (op !== 'offer') return { refusal: 'not_allowed' };
    return current?.cancelledAt === null
      ? { loses: ['issue'], wins: ['cancellation'] }
      : { loses: ['issue', 'cancellation'] };
  },
};
