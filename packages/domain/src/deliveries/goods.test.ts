import { describe, expect, it } from 'vitest';
import { deliveredGoods, excessQuantity, pendingQuantity, tradedGoods } from './goods';

const dealX = {
  quantityMilli: 500_000,
  quantityUnit: 'bag',
  unitWeightGrams: 50_000,
  ratePaise: 585_000,
  rateUnit: 'per_quintal',
  status: 'confirmed',
  deleted: false,
};
const closed = { ...dealX, status: 'delivered' };
const bags = (count, netWeightGrams = null) => ({
  quantityMilli: count * 1000,
  quantityUnit: 'bag',
  netWeightGrams,
});
const trucks = [bags(300, 14_940_000), bags(180, 8_975_000)];

describe('a deal of 500 bags with trucks of 300 and 180', () => {
  it('values each truck by its net weight', () => {
    expect(trucks.map((truck) => deliveredGoods(dealX, [truck]).valuePaise)).toEqual([
      8_73_990_00, 5_25_037_50,
    ]);
  });

  it('has 20 bags pending until it is closed, cancelled or deleted', () => {
    expect(pendingQuantity(dealX, trucks)).toBe(20_000);
    for (const end of [{ status: 'delivered' }, { status: 'cancelled' }, { deleted: true }]) {
      expect(pendingQuantity({ ...dealX, ...end }, trucks)).toBe(0);
    }
  });

  it('counts its contract until it is closed, and its deliveries after', () => {
    expect(tradedGoods(dealX, trucks).valuePaise).toBe(14_62_500_00);
    expect(tradedGoods(closed, trucks)).toEqual({
      quantityMilli: 480_000,
      weightGrams: 23_915_000,
      valuePaise: 13_99_027_50,
    });
  });

  it('has an excess, and nothing pending, after a third truck of 30', () => {
    expect(pendingQuantity(dealX, [...trucks, bags(30)])).toBe(0);
    expect(excessQuantity(dealX, [...trucks, bags(30)])).toBe(10_000);
  });
});

it('counts the contract of a delivered deal with no deliveries', () => {
  expect(tradedGoods(closed, []).valuePaise).toBe(14_62_500_00);
});

it('takes the contract weight for a truck that was not weighed', () => {
  expect(tradedGoods(closed, [trucks[0], bags(180)]).weightGrams).toBe(23_940_000);
});

it('has no value while any truck has no weight at all', () => {
  const unweighed = { ...closed, unitWeightGrams: null };
  expect(tradedGoods(unweighed, [trucks[0], bags(180)]).valuePaise).toBeNull();
  expect(tradedGoods(unweighed, trucks).valuePaise).toBe(13_99_027_50);
});

it('rounds once for the deal, not once for each truck', () => {
  expect(tradedGoods({ ...closed, ratePaise: 585_015 }, [bags(1), bags(1)]).valuePaise).toBe(
    585_015,
  );
});

it('gives no value that is too large to be exact', () => {
  const steep = { ...closed, ratePaise: 1e12, rateUnit: 'per_kg' };
  expect(tradedGoods(steep, [bags(1, 1e12)]).valuePaise).toBeNull();
});

describe('after the unit of the deal is changed', () => {
  it('reads weighed bags as tonnes', () => {
    const tonnes = {
      ...dealX,
      quantityMilli: 25_000,
      quantityUnit: 'tonne',
      unitWeightGrams: null,
    };
    expect(pendingQuantity(tonnes, trucks)).toBe(1085);
  });

  it('never reads bags as bales', () => {
    const bales = { ...dealX, quantityUnit: 'bale', rateUnit: 'per_bale' };
    expect(pendingQuantity(bales, trucks)).toBe(500_000);
    expect(deliveredGoods(bales, trucks)).toMatchObject({ quantityMilli: null, valuePaise: null });
  });
});
