import { calendarDateSchema, type CalendarDate } from '../dates/calendar-date';
import { serialDate } from '../sheets/excel-values';
import { westernDigits } from '../text/digits';
import { vocabulary } from './vocabulary';

export const dateOrders = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof dateOrders)[number];

const readMonth = vocabulary({
  '01': 'jan, january, जनवरी, જાન્યુઆરી, જાન્યુ',
  '02': 'feb, february, फ़रवरी, ફેબ્રુઆરી, ફેબ્રુ',
  '03': 'mar, march, मार्च, માર્ચ',
  '04': 'apr, april, अप्रैल, अप्रेल, એપ્રિલ',
  '05': 'may, मई, મે',
  '06': 'jun, june, जून, જૂન',
  '07': 'jul, july, जुलाई, જુલાઈ',
  '08': 'aug, august, अगस्त, ઑગસ્ટ, ઓગસ્ટ',
  '09': 'sep, sept, september, सितंबर, सितम्बर, સપ્ટેમ્બર, સપ્ટે',
  '10': 'oct, october, अक्टूबर, अक्तूबर, ઑક્ટોબર, ઓક્ટોબર, ઑક્ટો',
  '11': 'nov, november, नवंबर, नवम्बर, નવેમ્બર, નવે',
  '12': 'dec, december, दिसंबर, दिसम्बर, ડિસેમ્બર, ડિસે',
});

const LONGEST_DATE = 60;
const TIME =
  /(?:t|\s)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]m)?\s*(?:z|ist|utc|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY = /\b(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?)(?:day)?\b|\S+वार/gi;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b/gi;

/** Excel's day numbers from 1982 to 2064, as a date cell shows when it has lost its format. */
const SERIAL = /^[345]\d{4}(\.\d+)?$/;

function dateOf(year: string, month: string, day: string): CalendarDate | null {
  const parts = [
    year.length === 2 ? `20${year}` : year,
    month.padStart(2, '0'),
    day.padStart(2, '0'),
  ];
  return calendarDateSchema.safeParse(parts.join('-')).data ?? null;
}

/** Null when the cell is not a whole, real date. `order` settles only dates written in numbers. */
export function readDate(cell: string, order: DateOrder): CalendarDate | null {
  if (cell.length > LONGEST_DATE) return null;
  const text = westernDigits(cell);
  if (SERIAL.test(text)) return serialDate(Number(text));
  const bare = text
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL, '$1')
    .replace(/^(20\d\d)([01]\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)(20\d\d)$/, '$1-$2-$3');
  const [first, second, third, ...rest] = bare.match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
  if (!first || !second || !third || rest.length > 0) return null;

  const leadingMonth = readMonth(first);
  if (leadingMonth) return dateOf(third, leadingMonth, second);
  const month = readMonth(second);
  if (first.length === 4) return dateOf(first, month ?? second, third);
  if (month) return dateOf(third, month, first);
  return order === 'dayFirst' ? dateOf(third, second, first) : dateOf(third, first, second);
}

/**
 * True if no date is valid only day first, and either some date is valid only month first, or the
 * ambiguous dates all start with the same number, as 05/03, 05/04 and 05/06 do.
 */
export function looksMonthFirst(cells: Iterable<string>): boolean {
  let hasMonthFirstDate = false;
  const ambiguousDates = new Set<CalendarDate>();
  for (const cell of new Set(cells)) {
    const [dayFirst, monthFirst] = dateOrders.map((order) => readDate(cell, order));
    if (dayFirst === monthFirst) continue;
    if (!monthFirst) return false;
    if (dayFirst) ambiguousDates.add(monthFirst);
    else hasMonthFirstDate = true;
  }
  const months = new Set([...ambiguousDates].map((date) => date.slice(0, 7)));
  return hasMonthFirstDate || (ambiguousDates.size > 1 && months.size === 1);
}
