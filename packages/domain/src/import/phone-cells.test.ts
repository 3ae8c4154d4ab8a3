import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readPhones } from './phone-cells';

it.each([
  '098765 43210',
  '919876543210',
  '0091 98765 43210',
  'Mo. 98765-43210',
  '९८७६५४३२१०',
  '9876543210.0',
  '9,87,65,43,210',
  '+91 (98765) 43210 (Ramesh)',
])('reads %s as one number', (cell) => {
  expect(readPhones(cell)).toEqual({ phones: ['+919876543210'], unread: [] });
});

it.each(['9.19877E+11', '9.88e9', '919877000000', '98765 4321', '98765 43210 1'])(
  'makes no number out of %s',
  (cell) => {
    expect(readPhones(cell)).toEqual({ phones: [], unread: [cell] });
  },
);

it('finds every number of a cell, in order, however they are kept apart', () => {
  const mobiles = fc.array(fc.integer({ min: 9_200_000_000, max: 9_999_999_999 }).map(String), {
    minLength: 1,
    maxLength: 4,
  });
  const gaps = fc.constantFrom(' / ', '/', ', ', ';', ' ::: ', '\n', ' ', ' or ', ' - ');
  fc.assert(
    fc.property(
      mobiles,
      gaps,
      fc.constantFrom('', '0', '+91 '),
      fc.constantFrom('', ' ', '-'),
      (numbers, gap, prefix, middle) => {
        const cell = numbers
          .map((digits) => prefix + digits.slice(0, 5) + middle + digits.slice(5))
          .join(gap);
        expect(readPhones(cell).phones).toEqual(numbers.map((digits) => `+91${digits}`));
      },
    ),
  );
});
