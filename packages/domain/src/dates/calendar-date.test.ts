import { afterEach, expect, test, vi } from 'vitest';
import { addDays, calendarDateSchema, financialYear, localDate } from './calendar-date';
import { formatDate } from './date-words';

afterEach(() => vi.unstubAllEnvs());

test('00:30 in India on 1 April is 1 April', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  expect(localDate(Date.parse('2027-04-01T00:30:00+05:30'))).toBe('2027-04-01');
});

test('the financial year turns on 1 April', () => {
  expect(financialYear('2027-03-31')).toEqual({ from: '2026-04-01', to: '2027-03-31' });
  expect(financialYear('2027-04-01')).toEqual({ from: '2027-04-01', to: '2028-03-31' });
});

test('days are added across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each(['2027-02-29', '2026-04-31', '0027-01-07', '7/1/2027'])('%s is not a date', (text) => {
  expect(calendarDateSchema.safeParse(text).success).toBe(false);
});

test('a date is written day first', () => {
  expect(formatDate('2027-01-07', 'en')).toBe('7 Jan 2027');
  expect(formatDate('2026-12-25', 'hi')).toBe('25 दिसंबर 2026');
});
