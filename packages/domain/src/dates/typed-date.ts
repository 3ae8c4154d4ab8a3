import { readDate } from '../import/date-cells';
import { addDays, type CalendarDate } from './calendar-date';

/** A book looks back: with no year, a day further ahead than this is last year's. */
const DAYS_AHEAD = 30;

/** A date as it is typed at a desk: day first, in numbers or words, with or without its year. */
export function readTypedDate(text: string, today: CalendarDate): CalendarDate | null {
  // A spreadsheet's day number means nothing here.
  if (/^\s*\p{Nd}{5}(\.\p{Nd}+)?\s*$/u.test(text)) return null;
  const latest = addDays(today, DAYS_AHEAD);
  const year = Number(latest.slice(0, 4));
  const guesses = [year, year - 1].map((each) => readDate(`${text} ${each}`, 'dayFirst'));
  return readDate(text.trim(), 'dayFirst') ?? guesses.find((day) => day && day <= latest) ?? null;
}
