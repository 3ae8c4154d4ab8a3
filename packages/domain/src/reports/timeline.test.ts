import { expect, it } from 'vitest';
import { financialYear } from '../dates/calendar-date';
import { monthOf } from './period';
import { sumTallies } from './tally';
import { timeline } from './timeline';

const days = ['2026-03-31', '2026-04-01', '2028-02-29', '2028-04-02'].map((date) => ({
  ...sumTallies([]),
  date,
  deals: 1,
}));
const counts = ({ parts }) => parts.map(({ deals }) => deals).join('');

it('draws a financial year as twelve months from April', () => {
  expect(counts(timeline(financialYear('2027-01-07'), days))).toBe('100000000000');
});

it('draws a month by the day, a leap day too', () => {
  expect(counts(timeline(monthOf('2028-02-10'), days))).toBe(`${'0'.repeat(28)}1`);
});

it('cuts the first and the last month to the period', () => {
  const { parts } = timeline({ from: '2026-10-15', to: '2026-12-07' }, days);
  expect(parts.map(({ period }) => period)).toEqual([
    { from: '2026-10-15', to: '2026-10-31' },
    { from: '2026-11-01', to: '2026-11-30' },
    { from: '2026-12-01', to: '2026-12-07' },
  ]);
});

it('draws a very long period as the years that had deals', () => {
  expect(counts(timeline({ from: '1000-01-01', to: '9999-12-31' }, days))).toBe('1111');
});
