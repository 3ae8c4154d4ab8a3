import type { CalendarDate } from '../dates/calendar-date';
import type { Deal } from '../deals/deal';
import { ratePer, type RateUnit } from '../deals/units';
import { divideHalfUp } from '../numbers/decimal';

/** One day's deals in one item that were quoted alike. */
interface Quotes extends Pick<Deal, 'dealDate' | 'rateUnit' | 'quantityUnit' | 'unitWeightGrams'> {
  deals: number;
  rateSum: bigint;
}

export interface RateTrend {
  rateUnit: RateUnit;
  /** The plain average of each day, in paise. */
  days: { date: CalendarDate; deals: number; rate: bigint }[];
  /** Deals whose rate cannot be put in that unit, for want of a weight. */
  leftOut: number;
}

function gramsPriced({ rateUnit, quantityUnit, unitWeightGrams }: Quotes): number | null {
  const per = ratePer[rateUnit];
  if (typeof per === 'number') return per;
  return per === quantityUnit ? unitWeightGrams : null;
}

function countDeals(quotes: readonly { deals: number }[]): number {
  return quotes.reduce((sum, { deals }) => sum + deals, 0);
}

/** The weight most often quoted. A count such as bags serves only while all weigh the same. */
function commonUnit(quotes: readonly Quotes[]): RateUnit {
  const uses = (unit: RateUnit): number =>
    countDeals(quotes.filter((each) => each.rateUnit === unit));
  const used = [...new Set(quotes.map(({ rateUnit }) => rateUnit))].sort(
    (one, other) => uses(other) - uses(one),
  );
  const byWeight = used.find((unit) => typeof ratePer[unit] === 'number');
  const weights = new Set(quotes.flatMap((each) => gramsPriced(each) ?? []));
  const byCount = weights.size <= 1 ? used[0] : undefined;
  return byWeight ?? byCount ?? 'per_quintal';
}

function rateSumIn(unit: RateUnit, quotes: Quotes): bigint | null {
  if (quotes.rateUnit === unit) return quotes.rateSum;
  const [from, to] = [gramsPriced(quotes), ratePer[unit]];
  if (from === null || typeof to === 'string') return null;
  return divideHalfUp(quotes.rateSum * BigInt(to), BigInt(from));
}

/** An item's rate day by day, in one unit. `quotes` are in order of date. */
export function rateTrend(quotes: readonly Quotes[]): RateTrend {
  const rateUnit = commonUnit(quotes);
  const byDay = new Map<CalendarDate, { deals: number; rateSum: bigint }>();
  for (const each of quotes) {
    const rateSum = rateSumIn(rateUnit, each);
    if (rateSum === null) continue;
    const day = byDay.get(each.dealDate) ?? { deals: 0, rateSum: 0n };
    byDay.set(each.dealDate, { deals: day.deals + each.deals, rateSum: day.rateSum + rateSum });
  }
  const days = [...byDay].map(([date, { deals, rateSum }]) => ({
    date,
    deals,
    rate: divideHalfUp(rateSum, BigInt(deals)),
  }));
  return { rateUnit, days, leftOut: countDeals(quotes) - countDeals(days) };
}
