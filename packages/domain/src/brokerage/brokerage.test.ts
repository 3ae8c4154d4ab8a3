import { describe, expect, it } from 'vitest';
import { dealBrokerage } from './brokerage';

const rate = (rupees, basis) => ({ basis, rateMilli: rupees * 1000 });
const dealX = {
  sellerId: 'mill',
  buyerId: 'trader',
  brokerId: null,
  brokerage: { seller: rate(10, 'per_quintal'), buyer: rate(3, 'per_unit') },
  status: 'open',
  deleted: false,
  ratePaise: 585_000,
  rateUnit: 'per_quintal',
  quantityMilli: 500_000,
  quantityUnit: 'bag',
  unitWeightGrams: 50_000,
};
const delivered = [{ quantityMilli: 480_000, quantityUnit: 'bag', netWeightGrams: 23_915_000 }];
const amounts = (changes, loads = []) =>
  dealBrokerage({ ...dealX, ...changes }, loads, 'broker').map(({ amount }) => amount);

describe("in a broker's book", () => {
  it('follows the contract until the deal is closed', () => {
    expect(amounts({}, delivered)).toEqual([2_500_00, 1_500_00]);
  });

  it('follows the deliveries once it is', () => {
    expect(amounts({ status: 'delivered' }, delivered)).toEqual([2_391_50, 1_440_00]);
  });

  it('makes 0.5% of 26,05,309.04 come to 13,026.55', () => {
    const cotton = {
      quantityMilli: 100_000,
      quantityUnit: 'bale',
      unitWeightGrams: 170_000,
      ratePaise: 54_500_00,
      rateUnit: 'per_candy_355',
      brokerage: { seller: rate(0.5, 'percent'), buyer: null },
    };
    expect(amounts(cotton)).toEqual([13_026_55, 'no_rate']);
  });

  it('charges by the tonne, or flat', () => {
    const brokerage = { seller: rate(62.5, 'per_tonne'), buyer: rate(501, 'flat') };
    expect(amounts({ brokerage })).toEqual([1_562_50, 501_00]);
  });

  it('makes 2,400 quintals at 10 come to 24,000, and cannot count bags in them', () => {
    const loose = { quantityMilli: 2_400_000, quantityUnit: 'quintal', unitWeightGrams: null };
    expect(amounts(loose)).toEqual([24_000_00, 'not_computable']);
  });

  it('needs a weight for a rate by weight, unless the party does not pay', () => {
    const brokerage = { seller: rate(10, 'per_quintal'), buyer: rate(0, 'per_quintal') };
    expect(amounts({ unitWeightGrams: null, brokerage })).toEqual(['not_computable', 0]);
  });

  it('is nothing on a cancelled or deleted deal', () => {
    expect([...amounts({ status: 'cancelled' }), ...amounts({ deleted: true })]).toEqual([]);
  });
});

it.each([
  ['seller', 2_500_00],
  ['buyer', 1_500_00],
])('has a %s owe its own side to the broker, if there is one', (side, amount) => {
  const direct = { ...dealX, [`${side}Id`]: null };
  expect(dealBrokerage(direct, [], side)).toEqual([]);
  expect(dealBrokerage({ ...direct, brokerId: 'broker' }, [], side)).toMatchObject([
    { side, partyId: 'broker', amount },
  ]);
});
