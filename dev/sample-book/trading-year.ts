import { addDays, localDate, type CalendarDate } from '@dealbook/domain/dates/calendar-date';
import type { Chance } from '../chance';
import { COMMODITIES, type Commodity } from './commodities';

const DAYS = 365;
/** How busy each month is: the rabi crop arrives from March and the kharif crop from October. */
const SEASON = [10, 11, 15, 16, 13, 8, 6, 6, 8, 12, 13, 11];
/** The last week is what the first screens show, so it gets more than its share. */
const LAST_WEEK_BOOST = 2.5;

export interface TradingDay {
  date: CalendarDate;
  /** Days before today. */
  age: number;
  dealCount: number;
  /** Where each commodity's rate stands against its usual one: 0.04 is 4% above. */
  levels: ReadonlyMap<Commodity, number>;
}

function bustle(date: CalendarDate, age: number, chance: Chance): number {
  const day = new Date(date);
  if (day.getUTCDay() === 0 && age > 0) return 0;
  return (SEASON[day.getUTCMonth()] ?? 0) * (age < 7 ? LAST_WEEK_BOOST : 1 + chance.swing() / 2);
}

/** Each level takes a small step, and is drawn back towards the usual rate. */
function drift(levels: TradingDay['levels'], chance: Chance): TradingDay['levels'] {
  return new Map(
    COMMODITIES.map((each) => [each, (levels.get(each) ?? 0) * 0.99 + chance.swing() * 0.012]),
  );
}

/** The year that ends today, with exactly `size` deals shared among its days. */
export function tradingYear(size: number, now: number, chance: Chance): TradingDay[] {
  const days = Array.from({ length: DAYS }, (_, index) => {
    const age = DAYS - 1 - index;
    const date = addDays(localDate(now), -age);
    return { date, age, weight: Math.round(bustle(date, age, chance)) };
  });
  const whole = days.reduce((sum, { weight }) => sum + weight, 0);
  const dealsBy = (weight: number): number => Math.floor((size * weight) / whole);
  let passed = 0;
  let levels: TradingDay['levels'] = new Map();
  return days.map(({ date, age, weight }) => {
    passed += weight;
    levels = drift(levels, chance);
    return { date, age, levels, dealCount: dealsBy(passed) - dealsBy(passed - weight) };
  });
}
