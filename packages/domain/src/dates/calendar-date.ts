import { z } from 'zod';

/** A day with no time or zone, as `2027-01-07`. These sort and compare as text. */
export type CalendarDate = string;

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

const DAY_MS = 86_400_000;

export const calendarDateSchema = z.iso
  .date('date.invalid')
  .refine((date) => date >= '1970-01-01', 'date.invalid');

export function utcDate(instant: number): CalendarDate {
  return new Date(instant).toISOString().slice(0, 10);
}

/** The date on this device's calendar at that instant. */
export function localDate(instant: number): CalendarDate {
  return utcDate(instant - new Date(instant).getTimezoneOffset() * 60_000);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The year from 1 April to 31 March in which the date falls. */
export function financialYear(date: CalendarDate): DateRange {
  const year = Number(date.slice(0, 4)) - (date.slice(5) < '04-01' ? 1 : 0);
  return { from: `${year}-04-01`, to: `${year + 1}-03-31` };
}
