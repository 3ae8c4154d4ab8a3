import { daysBetween, type CalendarDate, type DateRange } from '../dates/calendar-date';
import { splitPeriod, type Grain } from './period';
import { sumTallies, type Tally } from './tally';

export interface Timeline {
  grain: Grain;
  parts: (Tally & { period: DateRange })[];
}

const MOST_DAYS = { day: 45, month: 731 };

function grainFor(period: DateRange): Grain {
  const days = daysBetween(period.from, period.to);
  if (days < MOST_DAYS.day) return 'day';
  return days < MOST_DAYS.month ? 'month' : 'year';
}

/** A period's days, in order, gathered into few enough parts to draw. */
export function timeline(
  period: DateRange,
  days: readonly (Tally & { date: CalendarDate })[],
): Timeline {
  // Someone who asks for everything since 1970 wants the years in which there were deals.
  const traded = { from: days[0]?.date ?? period.to, to: days.at(-1)?.date ?? period.to };
  const span = grainFor(period) === 'year' ? traded : period;
  const grain = grainFor(span);
  const parts = splitPeriod(span, grain).map((part) => ({
    ...sumTallies(days.filter(({ date }) => date >= part.from && date <= part.to)),
    period: part,
  }));
  return { grain, parts };
}
