import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal, plainDecimal } from './decimal';
import { formatRupees, parseRupees, plainRupees } from './money';

test.each([
  ['5850', 585000],
  ['5,850', 585000],
  ['₹ 5,850.50', 585050],
  ['Rs. 5850/-', 585000],
  ['RS 5850 /-', 585000],
  ['५८५०', 585000],
  ['૫૮૫૦.૫', 585050],
  ['14,62,500', 146250000],
  ['1,462,500', 146250000],
  ['.5', 50],
  ['5850.', 585000],
  ['5850.500', 585050],
])('%s is read as %i paise', (text, paise) => {
  expect(parseRupees(text)).toBe(paise);
});

test.each(['', '.', '58,50', '0,500', '5.850,50', '-5', '5e3', '58 50', 'five'])(
  '"%s" is not guessed at',
  (text) => {
    expect(parseRupees(text)).toBe('unreadable');
  },
);

test('a third decimal place is named as the problem', () => {
  expect(parseRupees('5850.505')).toBe('decimals');
});

test.each([
  [260530904, '₹26,05,309.04'],
  [146250000, '₹14,62,500'],
  [5, '₹0.05'],
  [0, '₹0'],
  [-12345650, '-₹1,23,456.50'],
  [999989900001000n, '₹99,99,89,90,00,010'],
])('%s paise are shown as %s', (paise, shown) => {
  expect(formatRupees(paise)).toBe(shown);
});

test('whatever is written can be read back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e15 }), (scaled) => {
      expect(parseRupees(formatRupees(scaled))).toBe(scaled);
      expect(parseRupees(plainRupees(scaled))).toBe(scaled);
      expect(parseDecimal(plainDecimal(scaled, 3), 3)).toBe(scaled);
      expect(plainDecimal(scaled, 0)).toBe(String(scaled));
    }),
  );
});
