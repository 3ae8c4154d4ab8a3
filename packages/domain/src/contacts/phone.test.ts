import { expect, test } from 'vitest';
import { formatPhone, parsePhone, typedPhoneSchema } from './phone';

test.each(['098765 43210', '919876543210', '0091 98765 43210', 'Mo. 98765-43210', '९८७६५४३२१०'])(
  '%s is +919876543210',
  (text) => {
    expect(parsePhone(text)).toBe('+919876543210');
  },
);

test('ten digits that begin with 91 are a whole number', () => {
  expect(parsePhone('9123456789')).toBe('+919123456789');
});

test('a foreign number keeps its country', () => {
  expect(parsePhone('+971 50 123 4567')).toBe('+971501234567');
});

test.each(['98765 4321', '98765 432100', 'none'])('%s is not a phone number', (text) => {
  expect(typedPhoneSchema.safeParse(text).error.issues[0].message).toBe('phone.invalid');
});

test('an empty field is no number', () => {
  expect(typedPhoneSchema.parse(' ')).toBeNull();
});

test('a number is shown in groups', () => {
  expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
});
