import {
  matchesSearch,
  searchKey,
  searchWords,
  type SearchWord,
} from '@dealbook/domain/text/search-key';
import { sql } from 'kysely';
import type { Book } from '../book';
import { contactHasWord } from '../contacts/contact-search-key';
import { FEW_DEALS, hasParty, oneOf, type Criterion } from './criterion';
import { distinctValues } from './distinct-values';

const DEAL_NUMBER = /^#?(\d{1,15})$/;

async function byParty({ db }: Book, word: SearchWord): Promise<Criterion> {
  const contacts = await db
    .selectFrom('contacts')
    .select('id')
    .where(contactHasWord(word))
    .execute();
  return hasParty(contacts.map(({ id }) => id));
}

async function searchIn(
  book: Book,
  column: 'itemKey' | 'quality',
): Promise<(word: SearchWord) => Criterion> {
  const known = (await distinctValues(book, column)).map((value) => ({
    value,
    key: searchKey(value),
  }));
  return (word) =>
    oneOf(
      column,
      known.flatMap(({ value, key }) => (matchesSearch(key, [word]) ? value : [])),
    );
}

function byNumber({ text }: SearchWord): Criterion {
  const digits = DEAL_NUMBER.exec(text)?.[1];
  if (digits === undefined) return [];
  return [...oneOf('dealNo', [Number(digits)]), ...oneOf('reference', [digits])];
}

async function byReference({ db }: Book, { text }: SearchWord): Promise<Criterion> {
  const pattern = `%${text.replace(/[%_!]/g, '!$&')}%`;
  const test = sql`like ${pattern} escape '!'`;
  const { rows } = await sql<{ reference: string }>`
    select reference from deals
    where reference is not null and reference ${test} limit ${sql.lit(FEW_DEALS)}`.execute(db);
  const found = rows.map(({ reference }) => reference);
  return found.length < FEW_DEALS ? oneOf('reference', found) : [{ column: 'reference', test }];
}

/** One criterion for each word. Words are looked up among the few names, not the many deals. */
export async function searchCriteria(book: Book, search: string): Promise<Criterion[]> {
  // A "#" that stands alone is the start of a number that is still being typed.
  const words = searchWords(search.replace(/#\s+/g, '#').replace(/#$/, ''));
  if (words.length === 0) return [];
  const byItem = await searchIn(book, 'itemKey');
  const byQuality = await searchIn(book, 'quality');
  return Promise.all(
    words.map(async (word) => [
      ...byItem(word),
      ...byQuality(word),
      ...(await byParty(book, word)),
      ...byNumber(word),
      ...(await byReference(book, word)),
    ]),
  );
}
