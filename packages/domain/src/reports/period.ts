import { addDays, financialYear, type CalendarDate, type DateRange } from '../dates/calendar-date';

export function monthOf(date: CalendarDate): DateRange {
  const month = date.slice(0, 7);
  const lastDay = new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)), 0));
  return { from: `${month}-01`, to: `${month}-${lastDay.getUTCDate()}` };
}

const AROUND = {
  day: (date: CalendarDate): DateRange => ({ from: date, to: date }),
  month: monthOf,
  year: financialYear,
};

/** A year is always the financial year. */
export type Grain = keyof typeof AROUND;

export function isSamePeriod(one: DateRange, other: DateRange): boolean {
  return one.from === other.from && one.to === other.to;
}

/** Null unless the period is exactly one day, month or year. */
export function grainOf(period: DateRange): Grain | null {
  const grains = ['day', 'month', 'year'] as const;
  return grains.find((grain) => isSamePeriod(period, AROUND[grain](period.from))) ?? null;
}

/** Consecutive parts that cover the period exactly: the first and the last may be cut short. */
export function splitPeriod(period: DateRange, grain: Grain): DateRange[] {
  const parts: DateRange[] = [];
  for (let { to } = period; to >= period.from;) {
    const start = AROUND[grain](to).from;
    parts.unshift({ from: start > period.from ? start : period.from, to });
    to = addDays(start, -1);
  }
  return parts;
}

/** `2026–27`. */
export function financialYearName(date: CalendarDate): string {
  const { from, to } = financialYear(date);
  return `${from.slice(0, 4)}–${to.slice(2, 4)}`;
}
