import { expect, it } from 'vitest';
import { formatAmount, showsBrokerage } from './tally';

const tally = { deals: 2, value: 0n, unvalued: 2, brokerage: 150_000n, unrated: 1 };

it('shows brokerage totals to the owner alone, and only once there is some', () => {
  expect(showsBrokerage('owner', tally)).toBe(true);
  expect(showsBrokerage('staff', tally)).toBe(false);
  expect(showsBrokerage('owner', { ...tally, brokerage: 0n })).toBe(false);
});

it('never shows unknown amounts as zero', () => {
  expect([formatAmount(tally, 'value'), formatAmount(tally, 'brokerage')]).toEqual(['—', '₹1,500']);
});
