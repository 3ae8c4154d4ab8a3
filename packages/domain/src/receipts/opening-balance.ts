import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import type { SyncedRow, SyncedTable } from '../sync/synced-table';
import { idSchema } from '../text/fields';
import { MAX_AMOUNT_PAISE } from './receipt';

const openingBalanceSchema = z.object({
  partyId: idSchema,
  balanceDate: calendarDateSchema,
  /** Below zero for an advance. */
  balancePaise: z.int().min(-MAX_AMOUNT_PAISE).max(MAX_AMOUNT_PAISE),
});

/** What a party owed before this book. If two devices each made one, the later one counts. */
export type OpeningBalance = SyncedRow & z.infer<typeof openingBalanceSchema>;

export const openingBalancesTable: SyncedTable<OpeningBalance> = {
  name: 'openingBalances',
  kind: 'merged',
  schema: openingBalanceSchema,
  groups: { party: ['partyId'], balance: ['balanceDate', 'balancePaise'] },
  access: { read: ['owner'], create: ['owner'], update: ['owner'] },
  references: { partyId: 'contacts' },
};
