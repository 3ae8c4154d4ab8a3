import type { DealFilter } from '@dealbook/book/deals/deal-filter';
import {
  addDays,
  financialYear,
  type CalendarDate,
  type DateRange,
} from '@dealbook/domain/dates/calendar-date';
import { monthOf } from '@dealbook/domain/reports/period';

export const periods = ['any', 'today', 'week', 'month', 'lastMonth', 'year'] as const;

type Period = (typeof periods)[number];

export function periodRanges(today: CalendarDate): Record<Period, Partial<DateRange>> {
  return {
    any: { from: undefined, to: undefined },
    today: { from: today, to: today },
    week: { from: addDays(today, -6), to: today },
    month: monthOf(today),
    lastMonth: monthOf(addDays(monthOf(today).from, -1)),
    year: financialYear(today),
  };
}

/** Null for dates that have no name. */
export function periodOf({ from, to }: DealFilter, today: CalendarDate): Period | null {
  const ranges = periodRanges(today);
  return periods.find((period) => ranges[period].from === from && ranges[period].to === to) ?? null;
}
