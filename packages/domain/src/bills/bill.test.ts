import { expect, it } from 'vitest';
import { billNumber, billSeries } from './bill';

it.each([
  ['2027-03-31', 1, '26-27/0001'],
  ['2027-04-01', 1, '27-28/0001'],
  ['2099-04-01', 12_345, '99-00/12345'],
])('numbers a bill of %s with serial %i as %s', (date, serial, number) => {
  expect(billNumber({ series: billSeries(date), serial })).toBe(number);
});
