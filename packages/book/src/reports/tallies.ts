import type { CalendarDate, DateRange } from '@dealbook/domain/dates/calendar-date';
import type { Quantity } from '@dealbook/domain/deals/value';
import { sumTallies, type Measure, type Tally } from '@dealbook/domain/reports/tally';
import type { TradeRole } from '@dealbook/domain/workspaces/workspace';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Book } from '../book';
import { exactSum } from '../store/exact-sum';
import type { BookSchema } from '../store/schema';
import { figureDeals, isUnrated, slotsFor, type FigureFilter } from './figure-filter';
import { latestSpelling, partyNames } from './group-names';

type StoredTally = Omit<Tally, Measure> & Record<Measure, string>;

export interface PartyTally extends Tally {
  side: TradeRole;
  partyId: string;
  name: string;
}

export interface ItemTally extends Tally {
  item: string;
  /** One for each unit. */
  quantities: Quantity<bigint>[];
}

async function tallied(
  book: Book,
  filter: FigureFilter,
): Promise<SelectQueryBuilder<BookSchema, 'deals', StoredTally>> {
  const slots = slotsFor(book, filter.side);
  const amounts = slots.map(({ side }) => sql`coalesce(${sql.id(`${side}BrokeragePaise`)}, 0)`);
  return (await figureDeals(book, filter)).select((eb) => [
    eb.fn.countAll<number>().as('deals'),
    exactSum(eb.ref('tradedPaise')).as('value'),
    eb.fn.countAll<number>().filterWhere('tradedPaise', 'is', null).as('unvalued'),
    exactSum(sql`${sql.join([sql`0`, ...amounts], sql` + `)}`).as('brokerage'),
    eb.fn.countAll<number>().filterWhere(isUnrated(slots)).as('unrated'),
  ]);
}

function readTally({ deals, value, unvalued, brokerage, unrated }: StoredTally): Tally {
  return { deals, value: BigInt(value), unvalued, brokerage: BigInt(brokerage), unrated };
}

export async function tallyDeals(book: Book, filter: FigureFilter): Promise<Tally> {
  return readTally(await (await tallied(book, filter)).executeTakeFirstOrThrow());
}

export async function tallyByDay(
  book: Book,
  period: DateRange,
): Promise<(Tally & { date: CalendarDate })[]> {
  const query = await tallied(book, period);
  const rows = await query.select('dealDate').groupBy('dealDate').orderBy('dealDate').execute();
  return rows.map((row) => ({ ...readTally(row), date: row.dealDate }));
}

export async function tallyByParty(
  book: Book,
  period: DateRange,
  side: TradeRole,
): Promise<PartyTally[]> {
  const field = `${side}Id` as const;
  const query = await tallied(book, { ...period, side });
  const rows = await query
    .select((eb) => eb.ref(field).$notNull().as('partyId'))
    .where(field, 'is not', null)
    .groupBy(field)
    .execute();
  const names = await partyNames(
    book,
    rows.map(({ partyId }) => partyId),
  );
  return rows.map(({ partyId, ...row }) => ({
    ...readTally(row),
    side,
    partyId,
    name: names.get(partyId) ?? '',
  }));
}

export async function tallyByItem(book: Book, period: DateRange): Promise<ItemTally[]> {
  const query = await tallied(book, period);
  const rows = await query
    .select((eb) => ['itemKey', 'quantityUnit', exactSum(eb.ref('tradedMilli')).as('quantity')])
    .select(latestSpelling)
    .groupBy(['itemKey', 'quantityUnit'])
    .orderBy('latestDate')
    .execute();
  const items = new Map<string, ItemTally>();
  for (const { itemKey, item, quantity, quantityUnit, ...row } of rows) {
    const earlier = items.get(itemKey) ?? { ...sumTallies([]), quantities: [] };
    const known = quantity === '0' ? [] : [{ quantityMilli: BigInt(quantity), quantityUnit }];
    const quantities = [...earlier.quantities, ...known];
    items.set(itemKey, { ...sumTallies([earlier, readTally(row)]), item, quantities });
  }
  return [...items.values()];
}
