import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import { rateTrend, type RateTrend } from '@dealbook/domain/reports/rate-trend';
import type { Book } from '../book';
import { exactSum } from '../store/exact-sum';
import { figureDeals } from './figure-filter';

const QUOTED_ALIKE = ['dealDate', 'rateUnit', 'quantityUnit', 'unitWeightGrams'] as const;

export async function itemRates(book: Book, period: DateRange, item: string): Promise<RateTrend> {
  const query = await figureDeals(book, { ...period, item });
  const rows = await query
    .select((eb) => [
      ...QUOTED_ALIKE,
      eb.fn.countAll<number>().as('deals'),
      exactSum(eb.ref('ratePaise')).as('rateSum'),
    ])
    .groupBy(QUOTED_ALIKE)
    .orderBy('dealDate')
    .execute();
  return rateTrend(rows.map((row) => ({ ...row, rateSum: BigInt(row.rateSum) })));
}
