import { expect, it } from 'vitest';
import { blankDelivery, deliveryFormSchema, typedDelivery } from './delivery-form';
import { expectedInsteadOfNet, formatWeight } from './weighing';

const TODAY = '2027-01-07';
const deal = { quantityUnit: 'bag', unitWeightGrams: 50_000, rateUnit: 'per_quintal' };
const read = (typed) =>
  deliveryFormSchema('bag', TODAY).safeParse({
    ...blankDelivery(deal, TODAY),
    quantity: '300',
    ...typed,
  });

it.each([
  ['149.40', 'quintal'],
  [' १४९.४ ', 'quintal'],
  ['14,940', 'kg'],
  ['14.94', 'tonne'],
])('reads a net weight of %s in %s', (netWeight, weightUnit) => {
  expect(read({ netWeight, weightUnit }).data.netWeightGrams).toBe(14_940_000);
});

it.each([
  ['quantity', '', 'quantity.required'],
  ['quantity', '1.5', 'quantity.whole'],
  ['netWeight', '0', 'netWeight.range'],
  ['netWeight', '149,40', 'number.unreadable'],
  ['deliveryDate', '2027-02-07', 'date.tooFar'],
])('refuses the %s "%s"', (field, text, message) => {
  expect(read({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
});

it('shows a saved delivery so that saving it again changes nothing', () => {
  const { data } = read({ netWeight: '14940.125', weightUnit: 'kg', truckNo: 'MP09 HG 4412' });
  expect(read(typedDelivery(deal, data)).data).toEqual(data);
  expect(formatWeight(data.netWeightGrams, deal, 'en')).toBe('14,940.125 kg');
});

it('notices kilograms typed as quintals, and not an ordinary shortage', () => {
  expect(expectedInsteadOfNet(deal, read({ netWeight: '14940' }).data)).toBe(15_000_000);
  expect(expectedInsteadOfNet(deal, read({ netWeight: '149.40' }).data)).toBeNull();
});
