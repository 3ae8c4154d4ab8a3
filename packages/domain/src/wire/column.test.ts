import fc from 'fast-check';
import { expect, test } from 'vitest';
import { columnSchema } from './column';

const sent = (list) => JSON.parse(JSON.stringify(columnSchema.encode(list)));

test('any list arrives as it was, however alike its values look', () => {
  const alike = fc.constantFrom(null, 'null', 0, '0', false, '', [], '[]', { a: 1 }, '{"a":1}');
  const lists = fc.array(fc.oneof(alike, alike, fc.integer()), { maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(lists, (list) => void expect(columnSchema.parse(sent(list))).toEqual(list)),
  );
});

test('values that repeat travel once, and others as a plain list', () => {
  const numbers = Array.from({ length: 300 }, (_, index) => index);
  expect(sent(numbers.map((number) => (number % 2 ? 'Tur' : 'Chana'))).values).toEqual([
    'Chana',
    'Tur',
  ]);
  expect(sent(numbers)).toEqual(numbers);
});
