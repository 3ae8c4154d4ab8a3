import { matchesSearch, searchWords, type SearchWord } from '@dealbook/domain/text/search-key';
import { sql } from 'kysely';
import type { Book } from '../book';
import { contactHasWord } from '../contacts/contact-search-key';
import { FEW_DEALS, hasParty, oneOf, type Criterion } from './criterion';
import { readVocabulary, type Vocabulary } from './search-vocabulary';

const DEAL_NUMBER = /^#?(\d{1,15})$/;

async function matchParty({ db }: Book, word: SearchWord): Promise<Criterion> {
  const contacts = await db
    .selectFrom('contacts')
    .select('id')
    .where(contactHasWord(word))
    .execute();
  return hasParty(contacts.map(({ id }) => id));
}

function matchText(vocabulary: Vocabulary, column: keyof Vocabulary, word: SearchWord): Criterion {
  const matches = vocabulary[column].filter(({ key }) => matchesSearch(key, [word]));
  return oneOf(
    column,
    matches.map(({ value }) => value),
  );
}

function matchNumber({ text }: SearchWord): Criterion {
  const digits = DEAL_NUMBER.exec(text)?.[1];
  if (digits === undefined) return [];
  return [...oneOf('dealNo', [Number(digits)]), ...oneOf('reference', [digits])];
}

async function matchReference({ db }: Book, { text }: SearchWord): Promise<Criterion> {
  const pattern = `%${text.replace(/[%_!]/g, '!$&')}%`;
  const test = sql`like ${pattern} escape '!'`;
  const { rows } = await sql<{ reference: string }>`
    select reference from deals
    where reference is not null and reference ${test} limit ${sql.lit(FEW_DEALS)}`.execute(db);
  const found = rows.map(({ reference }) => reference);
  return found.length < FEW_DEALS ? oneOf('reference', found) : [{ column: 'reference', test }];
}

/** One criterion for each word. Words are looked up among the few names, not the many deals. */
export async function buildSearchCriteria(book: Book, search: string): Promise<Criterion[]> {
  // A "#" that stands alone is the start of a number that is still being typed.
  const words = searchWords(search.replace(/#\s+/g, '#').replace(/#$/, ''));
  if (words.length === 0) return [];
  const vocabulary = await readVocabulary(book);
  return Promise.all(
    words.map(async (word) => [
      ...matchText(vocabulary, 'itemKey', word),
      ...matchText(vocabulary, 'quality', word),
      ...(await matchParty(book, word)),
      ...matchNumber(word),
      ...(await matchReference(book, word)),
    ]),
  );
}
