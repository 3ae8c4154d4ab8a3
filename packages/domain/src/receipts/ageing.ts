import { daysBetween, type CalendarDate } from '../dates/calendar-date';
import type { Due } from './account';

export const ages = ['upTo30', 'upTo60', 'upTo90', 'over90'] as const;

type Age = (typeof ages)[number];

function ageOf(date: CalendarDate, today: CalendarDate): Age {
  return ages[Math.max(0, Math.ceil(daysBetween(date, today) / 30) - 1)] ?? 'over90';
}

export function duesByAge(dues: readonly Due[], today: CalendarDate): Record<Age, bigint> {
  const totals = { upTo30: 0n, upTo60: 0n, upTo90: 0n, over90: 0n };
  for (const { date, duePaise } of dues) totals[ageOf(date, today)] += BigInt(duePaise);
  return totals;
}
