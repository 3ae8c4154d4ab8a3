import { describe, expect, test } from 'vitest';
import { plainRupees } from '../numbers/money';
import { blankDeal, dealFormSchema, typedDeal } from './deal-form';
import { dealValue, isTotalHidden } from './value';

const TODAY = '2027-01-07';
const SELLER = '00000000-0000-7000-8000-000000000001';
const BUYER = '00000000-0000-7000-8000-000000000002';
const chana = {
  ...blankDeal(TODAY),
  item: 'Chana',
  quantity: '500',
  unitWeight: '50',
  rate: '5,850',
  sellerId: SELLER,
  buyerId: BUYER,
};

const read = (typed, role = 'broker') =>
  dealFormSchema(role, TODAY).safeParse({ ...chana, ...typed });

const problems = (typed, role) =>
  read(typed, role).error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? [];

describe('the total', () => {
  test.each([
    ['500', 'bag', '50', '5,850', 'per_quintal', '1462500.00'],
    ['1', 'bag', '50', '5,850.15', 'per_quintal', '2925.08'],
    ['600', 'bag', '', '1,480', 'per_bag', '888000.00'],
    ['100', 'bale', '170', '54,500', 'per_candy_355', '2605309.04'],
    ['100', 'bale', '170', '54,500', 'per_candy_356', '2602528.09'],
    ['25.35', 'tonne', '', '48,000', 'per_tonne', '1216800.00'],
    ['10', 'tonne', '', '1,350', 'per_10kg', '1350000.00'],
    ['80', 'quintal', '', '1,480', 'per_20kg', '592000.00'],
    ['80', 'quintal', '', '1,480', 'per_40kg', '296000.00'],
    ['40', 'tin', '15', '2,150', 'per_tin', '86000.00'],
    ['1,000,000', 'bag', '99.999', '99,999.99', 'per_kg', '9999899000010.00'],
  ])(
    'of %s %s × %s kg at %s %s is %s',
    (quantity, quantityUnit, unitWeight, rate, rateUnit, total) => {
      const { data } = read({ quantity, quantityUnit, unitWeight, rate, rateUnit });
      expect(plainRupees(dealValue(data))).toBe(total);
    },
  );

  test('is unknown, but not hidden, for a rate by weight with no weight', () => {
    const { data } = read({ quantity: '2', quantityUnit: 'truck', unitWeight: '' });
    expect([dealValue(data), isTotalHidden(data)]).toEqual([null, false]);
  });

  test('is hidden for bags at a per-bale rate', () => {
    const { data } = read({ rateUnit: 'per_bale' });
    expect([dealValue(data), isTotalHidden(data)]).toEqual([null, true]);
  });
});

test.each([
  [{ quantity: '' }, 'quantity: quantity.required'],
  [{ quantity: '0' }, 'quantity: quantity.whole'],
  [{ quantity: '2.5' }, 'quantity: quantity.whole'],
  [{ quantity: '1000001' }, 'quantity: quantity.whole'],
  [{ quantity: '2.5001', quantityUnit: 'tonne' }, 'quantity: quantity.decimals'],
  [{ quantity: '0', quantityUnit: 'tonne' }, 'quantity: quantity.range'],
  [{ unitWeight: '0' }, 'unitWeight: weight.range'],
  [{ rate: '0' }, 'rate: rate.positive'],
  [{ rate: '58.505' }, 'rate: rate.decimals'],
  [{ rate: '58,50' }, 'rate: number.unreadable'],
  [{ rate: '9'.repeat(30) }, 'rate: rate.tooLarge'],
  [
    { quantity: '1000000', unitWeight: '100', rate: '100000', rateUnit: 'per_kg' },
    'rate: value.tooLarge',
  ],
  [{ item: '  ' }, 'item: text.required'],
  [{ item: 'x'.repeat(61) }, 'item: text.tooLong'],
  [{ notes: 'half a pair \ud83d' }, 'notes: text.unreadable'],
  [{ dealDate: '2027-02-07' }, 'dealDate: date.tooFar'],
  [{ buyerId: null }, 'buyerId: party.required'],
  [{ buyerId: SELLER }, 'buyerId: party.repeated'],
])('%j is refused with %s', (typed, problem) => {
  expect(problems(typed)).toEqual([problem]);
});

test('a date 30 days ahead is accepted', () => {
  expect(problems({ dealDate: '2027-02-06' })).toEqual([]);
});

test('an empty form names everything that is missing at once', () => {
  expect(problems(blankDeal(TODAY)).map((problem) => problem.split(':')[0])).toEqual([
    'item',
    'sellerId',
    'buyerId',
    'quantity',
    'rate',
  ]);
});

test('a seller needs only a buyer, and a buyer only a seller', () => {
  expect(problems({ sellerId: null }, 'seller')).toEqual([]);
  expect(problems({ buyerId: null }, 'buyer')).toEqual([]);
  expect(problems({ sellerId: null, buyerId: null }, 'buyer')).toEqual([
    'sellerId: party.required',
  ]);
});

test('opening a deal in the form and saving it changes nothing', () => {
  const { data } = read({ rate: '₹ 5,850.50', unitWeight: '49.5', quality: ' Desi ' });
  expect(read(typedDeal(data)).data).toEqual(data);
});
