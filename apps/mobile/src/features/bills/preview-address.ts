import type { BillScope } from '@dealbook/book/bills/unbilled';
import {
  calendarDateSchema,
  financialYear,
  type CalendarDate,
} from '@dealbook/domain/dates/calendar-date';
import { router } from 'expo-router';

export type ScopeParams = Partial<Record<'party' | 'from' | 'to' | 'only', string>>;

/** This financial year, unless the address names another period. */
export function scopeFrom({ from, to, only }: ScopeParams, today: CalendarDate): BillScope {
  const year = financialYear(today);
  const period = {
    from: calendarDateSchema.catch(year.from).parse(from),
    to: calendarDateSchema.catch(year.to).parse(to),
  };
  return { period, withUndelivered: only !== 'delivered' };
}

export function openPreview(party: string, { period, withUndelivered }: BillScope): void {
  const only = withUndelivered ? undefined : 'delivered';
  router.push({ pathname: '/bills/new', params: { party, ...period, only } });
}
