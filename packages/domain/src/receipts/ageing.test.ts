import { expect, it } from 'vitest';
import { addDays } from '../dates/calendar-date';
import { duesByAge } from './ageing';

const TODAY = '2027-01-07';

it.each([
  [-1, 'upTo30'],
  [0, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [90, 'upTo90'],
  [91, 'over90'],
  [900, 'over90'],
])('counts a debt of %i days as %s', (days, age) => {
  const due = {
    kind: 'opening',
    id: '',
    date: addDays(TODAY, -days),
    paise: 9,
    duePaise: 7,
  } as const;
  expect(duesByAge([due], TODAY)).toEqual({
    upTo30: 0n,
    upTo60: 0n,
    upTo90: 0n,
    over90: 0n,
    [age]: 7n,
  });
});
