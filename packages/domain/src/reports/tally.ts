/** What some deals add up to. Amounts are paise. */
export interface Tally {
  deals: number;
  value: bigint;
  /** Deals that have no value, and so add nothing to it. */
  unvalued: number;
  brokerage: bigint;
  /** Deals with a side whose brokerage has no rate or cannot be computed. */
  unrated: number;
}

export type Measure = 'value' | 'brokerage';

export function sumTallies(tallies: readonly Tally[]): Tally {
  return tallies.reduce(
    (sum, tally) => ({
      deals: sum.deals + tally.deals,
      value: sum.value + tally.value,
      unvalued: sum.unvalued + tally.unvalued,
      brokerage: sum.brokerage + tally.brokerage,
      unrated: sum.unrated + tally.unrated,
    }),
    { deals: 0, value: 0n, unvalued: 0, brokerage: 0n, unrated: 0 },
  );
}
