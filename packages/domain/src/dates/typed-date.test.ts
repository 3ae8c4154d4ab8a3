import { expect, it } from 'vitest';
import { readTypedDate } from './typed-date';

it.each([
  ['5/4/26', '2026-04-05'],
  [' 05042026 ', '2026-04-05'],
  ['5 Apr 2026', '2026-04-05'],
  ['2026-04-05', '2026-04-05'],
  ['५/१', '2027-01-05'],
  ['1-2', '2027-02-01'],
  ['28.12', '2026-12-28'],
  ['1 apr', '2026-04-01'],
])('on 7 January 2027 reads "%s" as %s', (text, date) => {
  expect(readTypedDate(text, '2027-01-07')).toBe(date);
});

it('looks a few days into the next year', () => {
  expect(readTypedDate('2/1', '2026-12-28')).toBe('2027-01-02');
});

it.each(['', '5', '31/2', '4/13', '4/13/2026', '5/4/202', '31126', 'kal'])(
  'does not guess at "%s"',
  (text) => {
    expect(readTypedDate(text, '2027-01-07')).toBeNull();
  },
);
