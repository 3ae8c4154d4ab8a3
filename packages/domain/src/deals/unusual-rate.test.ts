import { describe, expect, it } from 'vitest';
import type { RateUnit } from './units';
import { expectedRate } from './unusual-rate';

const bagsAt = (rupees: number, rateUnit: RateUnit, unitWeightGrams: number | null = 50_000) => ({
  quantityUnit: 'bag' as const,
  unitWeightGrams,
  ratePaise: rupees * 100,
  rateUnit,
});

describe('a rate beside recent ones', () => {
  const recent = [bagsAt(5850, 'per_quintal')];

  it.each([
    [6400, 'per_quintal', null],
    [585, 'per_quintal', 585_000],
    [58_500, 'per_quintal', 585_000],
    [59, 'per_kg', null],
    [5850, 'per_kg', 5850],
    [1180, 'per_20kg', null],
    [2950, 'per_bag', null],
    [5850, 'per_bag', 292_500],
  ] as const)('%d %s after 5,850 a quintal expects %s paise', (rupees, unit, expected) => {
    expect(expectedRate(bagsAt(rupees, unit), recent)).toBe(expected);
  });

  it('is not doubted when there is nothing to compare it with', () => {
    expect(expectedRate(bagsAt(1, 'per_quintal'), [])).toBeNull();
    expect(expectedRate(bagsAt(1, 'per_bag', null), recent)).toBeNull();
  });

  it('is compared bag for bag when no weight is known', () => {
    expect(expectedRate(bagsAt(300, 'per_bag', null), [bagsAt(3000, 'per_bag', null)])).toBe(
      300_000,
    );
  });

  it('passes when a dearer quality went for as much', () => {
    expect(
      expectedRate(bagsAt(11_200, 'per_quintal'), [...recent, bagsAt(11_000, 'per_quintal')]),
    ).toBeNull();
  });
});
