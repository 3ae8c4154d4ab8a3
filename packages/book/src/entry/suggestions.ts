import { nameKey } from '@dealbook/domain/text/name-key';
import { sql } from 'kysely';
import type { Book } from '../book';
import { distinctValues } from '../deals/distinct-values';
import { jsonList } from '../store/json-list';
import { recentUse, type UsedColumn } from './recent-use';

export type Suggestions = Record<'item' | 'deliveryTerms' | 'paymentTerms', string[]>;

/** Keeps the first spelling of each name. */
export function distinctNames(names: readonly (string | null)[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of names) {
    if (name !== null && !spellings.has(nameKey(name))) spellings.set(nameKey(name), name);
  }
  return [...spellings.values()];
}

async function recentValues({ db }: Book, column: UsedColumn): Promise<string[]> {
  const rows = await db
    .selectFrom(recentUse(column).as('used'))
    .select('value')
    .orderBy('score', 'desc')
    .execute();
  return distinctNames(rows.map(({ value }) => value));
}

/** Crops have seasons, so an item is worth offering however long ago it was last traded. */
async function allItems(book: Book): Promise<(string | null)[]> {
  const keys = await distinctValues(book, 'itemKey');
  const { rows } = await sql<{ item: string | null }>`
    select (
      select item from deals where itemKey = keys.value and deleted = 0
      order by dealDate desc, id desc limit 1
    ) as item from ${jsonList(keys)} as keys`.execute(book.db);
  return rows.map(({ item }) => item);
}

/** What the deal form offers under its fields, the likeliest first. */
export async function readSuggestions(book: Book): Promise<Suggestions> {
  return {
    item: distinctNames([...(await recentValues(book, 'item')), ...(await allItems(book))]),
    deliveryTerms: await recentValues(book, 'deliveryTerms'),
    paymentTerms: await recentValues(book, 'paymentTerms'),
  };
}
