import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, calendarDateSchema } from '../dates/calendar-date';
import { formatDate } from '../dates/date-words';
import { languages } from '../text/language';
import { looksMonthFirst, readDate } from './date-cells';

it.each([
  '05/04/2026',
  '5/4/26',
  '05-04-2026',
  '5.4.2026',
  '5 4 2026',
  '05042026',
  '2026-04-05',
  '2026/4/5',
  '20260405',
  '5-Apr-26',
  '05APR2026',
  '5th April, 2026',
  "5 Apr '26",
  'April 5, 2026',
  'Sunday, 5 April 2026',
  '५ अप्रैल २०२६',
  '05/04/2026 11:30 PM',
  '2026-04-05T00:30:00+05:30',
  '46117',
  '46117.75',
])('reads %s as 5 April 2026', (cell) => {
  expect(readDate(cell, 'dayFirst')).toBe('2026-04-05');
});

it.each([
  '',
  '31/04/2026',
  '29/02/2026',
  '04/13/2026',
  '5/4',
  '5 Apr',
  'April 2026',
  '5/4/202',
  '5850',
  '5-7/4/2026',
  'kal',
])('does not guess at "%s"', (cell) => {
  expect(readDate(cell, 'dayFirst')).toBeNull();
});

it('reads back any day, in numbers and in the words of each language', () => {
  const days = fc.integer({ min: 0, max: 20_000 }).map((count) => addDays('2000-01-01', count));
  fc.assert(
    fc.property(
      days,
      fc.constantFrom('/', '-', '.'),
      fc.constantFrom(...languages),
      (date, mark, language) => {
        const [year, month, day] = date.split('-');
        expect(readDate([day, month, year].join(mark), 'dayFirst')).toBe(date);
        expect(readDate([+day, +month, year.slice(2)].join(mark), 'dayFirst')).toBe(date);
        expect(readDate([month, day, year].join(mark), 'monthFirst')).toBe(date);
        expect(readDate(formatDate(date, language), 'monthFirst')).toBe(date);
      },
    ),
  );
});

it('gives a real date or none, whatever the cell holds', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d/.-]{1,12}$/)),
      (cell) => {
        expect(calendarDateSchema.nullable().safeParse(readDate(cell, 'dayFirst')).success).toBe(
          true,
        );
      },
    ),
  );
});

it('suspects month first when some date requires it and none requires day first', () => {
  expect(looksMonthFirst(['04/05/2026', '04/13/2026'])).toBe(true);
  expect(looksMonthFirst(['04/05/2026', '31/04/2026'])).toBe(false);
  expect(looksMonthFirst(['25/04/2026', '04/13/2026'])).toBe(false);
});

it.each([
  { cells: ['05/03/26', '05/04/26', '21 May 2026'], expected: true },
  { cells: ['03/05/26', '04/05/26'], expected: false },
  { cells: ['05/03/26', '5/3/2026'], expected: false },
])('returns $expected for the ambiguous dates $cells', ({ cells, expected }) => {
  expect(looksMonthFirst(cells)).toBe(expected);
});
