import { seededChance } from '../chance';
import { strikeBargain, type Bargain } from './bargain';
import { tradingYear, type TradingDay } from './trading-year';

const MINUTE_MS = 60_000;
const OFFICE_HOURS_MS = 8 * 60 * MINUTE_MS;

export interface SampleSize {
  /** How many deals. */
  size: number;
  seed: number;
}

/** Deals that one person recorded at one time. */
export interface Sitting {
  at: number;
  by: 'owner' | 'staff';
  bargains: Bargain[];
}

/** The instant that is `part` of the way through the day's office hours, or those gone by. */
function timeOn({ date }: TradingDay, part: number, now: number): number {
  const closing = Math.min(new Date(`${date}T18:30`).getTime(), now);
  const opening = Math.max(new Date(`${date}T00:00`).getTime(), closing - OFFICE_HOURS_MS);
  return Math.floor(opening + (closing - opening) * part);
}

/**
 * The year's deals in order. Each change of hands costs a push and each sitting a commit, so only
 * in the last days are deals recorded apart, by owner and staff in turn.
 */
export function planSittings({ size, seed }: SampleSize, now: number): Sitting[] {
  const chance = seededChance(seed);
  return tradingYear(size, now, chance).flatMap((day) => {
    const isRecent = day.age < 3;
    const count = Math.min(day.dealCount, isRecent ? 12 : 1);
    const dealsBy = (sitting: number): number => Math.floor((day.dealCount * sitting) / count);
    return Array.from({ length: count }, (_, index): Sitting => {
      const isStaffs = isRecent ? index % 4 === 1 : day.age % 60 >= 50;
      const length = dealsBy(index + 1) - dealsBy(index);
      return {
        at: timeOn(day, (index + 0.5 + chance.swing() * 0.4) / count, now),
        by: isStaffs ? 'staff' : 'owner',
        bargains: Array.from({ length }, () => strikeBargain(day, chance)),
      };
    });
  });
}
