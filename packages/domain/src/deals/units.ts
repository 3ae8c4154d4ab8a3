const countedUnits = ['bag', 'bale', 'tin', 'truck'] as const;
export const weighedUnits = ['kg', 'quintal', 'tonne'] as const;

export const quantityUnits = [...countedUnits, ...weighedUnits] as const;

type CountedUnit = (typeof countedUnits)[number];
export type WeighedUnit = (typeof weighedUnits)[number];
export type QuantityUnit = CountedUnit | WeighedUnit;

export const unitGrams: Record<WeighedUnit, number> = {
  kg: 1000,
  quintal: 100_000,
  tonne: 1_000_000,
};

export function isCounted(unit: QuantityUnit): unit is CountedUnit {
  return !(unit in unitGrams);
}

export const rateUnits = [
  'per_quintal',
  'per_bag',
  'per_kg',
  'per_tonne',
  'per_bale',
  'per_tin',
  'per_10kg',
  'per_20kg',
  'per_40kg',
  'per_candy_355',
  'per_candy_356',
] as const;

export type RateUnit = (typeof rateUnits)[number];

/** What a rate is the price of: one counted unit, or so many grams. */
export const ratePer: Record<RateUnit, CountedUnit | number> = {
  per_quintal: unitGrams.quintal,
  per_bag: 'bag',
  per_kg: unitGrams.kg,
  per_tonne: unitGrams.tonne,
  per_bale: 'bale',
  per_tin: 'tin',
  per_10kg: 10_000,
  per_20kg: 20_000,
  per_40kg: 40_000,
  per_candy_355: 355_620,
  per_candy_356: 356_000,
};
