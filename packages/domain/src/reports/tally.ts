import { formatRupees } from '../numbers/money';
import type { MemberRole } from '../workspaces/workspace';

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

export const LACKING = { value: 'unvalued', brokerage: 'unrated' } as const;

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

export function largestFirst<Group extends Tally>(
  groups: readonly Group[],
  measure: Measure,
): Group[] {
  return [...groups].sort(
    (one, other) => Number(other[measure] - one[measure]) || other.deals - one.deals,
  );
}

/** A dash where zero would only mean that no amount is known. */
export function formatAmount(tally: Tally, measure: Measure): string {
  return tally[measure] === 0n && tally[LACKING[measure]] > 0 ? '—' : formatRupees(tally[measure]);
}

/** Brokerage totals are the owner's, and stay out of sight until there is some. */
export function showsBrokerage(role: MemberRole, tally: Tally): boolean {
  return role === 'owner' && tally.brokerage > 0n;
}
