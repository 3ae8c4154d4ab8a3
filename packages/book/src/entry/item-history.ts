import type { Deal } from '@dealbook/domain/deals/deal';
import type { DealEntry } from '@dealbook/domain/deals/deal-form';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { expectedRate } from '@dealbook/domain/deals/unusual-rate';
import { nameKey } from '@dealbook/domain/text/name-key';
import type { Book } from '../book';
import { fromStored } from '../store/stored-row';
import { distinctNames } from './suggestions';

const DEALS_READ = 50;
const RATES_COMPARED = 10;

export interface ItemHistory {
  /** As the book writes it. Null for an item that is new to the book. */
  spelling: string | null;
  qualities: string[];
  /** The latest first. Cancelled deals are left out: a wrong rate is one reason to cancel. */
  deals: Deal[];
}

/** What the item's latest deals say about it, leaving out the one that is being edited. */
export async function itemHistory(
  { db }: Pick<Book, 'db'>,
  item: string,
  editedId = '',
): Promise<ItemHistory> {
  const rows = await db
    .selectFrom('deals')
    .selectAll()
    .where('itemKey', '=', nameKey(item))
    .where('deleted', '=', 0)
    .where('id', '!=', editedId)
    .orderBy('dealDate', 'desc')
    .orderBy('id', 'desc')
    .limit(DEALS_READ)
    .execute();
  const standing = rows.filter(({ status }) => status !== 'cancelled');
  return {
    spelling: rows[0]?.item ?? null,
    qualities: distinctNames(rows.map(({ quality }) => quality)),
    deals: standing.slice(0, RATES_COMPARED).map((row) => fromStored(dealsTable, row)),
  };
}

/** The rate that the book would have expected, when the entry's is new and looks like a slip. */
export async function doubtRate(
  book: Book,
  entry: DealEntry,
  shown?: Deal,
): Promise<number | null> {
  const isUnchanged =
    entry.ratePaise === shown?.ratePaise &&
    entry.rateUnit === shown.rateUnit &&
    nameKey(entry.item) === nameKey(shown.item);
  if (isUnchanged) return null;
  return expectedRate(entry, (await itemHistory(book, entry.item, shown?.id)).deals);
}
