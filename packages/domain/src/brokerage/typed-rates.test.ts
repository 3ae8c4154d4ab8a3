import { expect, it } from 'vitest';
import { formatBrokerageRate } from './rate-words';
import { typedRates, typedRatesSchema } from './typed-rates';

const read = (rate, basis) =>
  typedRatesSchema.safeParse({ seller: { rate, basis }, buyer: { rate: ' ', basis } });

it.each([
  ['Rs. 10/-', 'per_quintal', '₹10 per quintal'],
  ['२.५', 'per_unit', '₹2.50 per bale'],
  ['0.125', 'per_tonne', '₹0.125 per tonne'],
  ['.5 %', 'percent', '0.5%'],
  ['1,100', 'flat', '₹1,100 per deal'],
  ['0', 'flat', '₹0 per deal'],
])('reads "%s" %s as %s, and an empty rate as none', (text, basis, words) => {
  const { data } = read(text, basis);
  expect(formatBrokerageRate(data.seller, 'bale', 'en')).toBe(words);
  expect(data.buyer).toBeNull();
  expect(typedRatesSchema.parse(typedRates(data))).toEqual(data);
});

it.each([
  ['0.5%', 'per_quintal', 'number.unreadable'],
  ['-3', 'per_unit', 'number.unreadable'],
  ['0.0625', 'percent', 'brokerage.decimals'],
  ['101', 'percent', 'rate.tooLarge'],
  ['9'.repeat(30), 'flat', 'rate.tooLarge'],
])('refuses "%s" %s', (text, basis, message) => {
  expect(read(text, basis).error.issues).toMatchObject([{ path: ['seller', 'rate'], message }]);
});
