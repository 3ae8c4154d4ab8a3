import { expect, it } from 'vitest';
import { rateTrend } from './rate-trend';

const quote = (day, rupees, rateUnit, unitWeightGrams = null, deals = 1) => ({
  dealDate: `2027-01-0${day}`,
  rateUnit,
  quantityUnit: 'bag',
  unitWeightGrams,
  deals,
  rateSum: BigInt(rupees * 100 * deals),
});
const rupees = ({ days }) => days.map(({ rate }) => Number(rate) / 100);

it('puts every rate in the unit that is used most', () => {
  const trend = rateTrend([
    quote(1, 58, 'per_kg'),
    quote(2, 5850, 'per_quintal', null, 2),
    quote(3, 1180, 'per_20kg'),
    quote(4, 3000, 'per_bag', 50_000),
  ]);
  expect(trend).toMatchObject({ rateUnit: 'per_quintal', leftOut: 0 });
  expect(rupees(trend)).toEqual([5800, 5850, 5900, 6000]);
});

it('averages the deals of one day, leaving out bags of unknown weight', () => {
  const trend = rateTrend([
    quote(1, 5800, 'per_quintal', null, 3),
    quote(1, 60, 'per_kg'),
    quote(1, 3000, 'per_bag'),
  ]);
  expect(rupees(trend)).toEqual([5850]);
  expect(trend.leftOut).toBe(1);
});

it('stays with bags only while they all weigh the same', () => {
  const fifty = quote(1, 3000, 'per_bag', 50_000);
  expect(rupees(rateTrend([fifty, quote(2, 3100, 'per_bag')]))).toEqual([3000, 3100]);
  expect(rupees(rateTrend([fifty, quote(2, 1800, 'per_bag', 30_000)]))).toEqual([6000, 6000]);
});
