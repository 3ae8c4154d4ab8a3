import { searchKey } from '@dealbook/domain/text/search-key';
import type { Book } from '../book';
import { distinctValues } from './distinct-values';

interface VocabularyEntry {
  value: string;
  key: string;
}

/** The distinct values of the deals' searchable text columns, each with its search key. */
export interface Vocabulary {
  itemKey: VocabularyEntry[];
  quality: VocabularyEntry[];
}

const cache = new WeakMap<Book, { revision: number; vocabulary: Vocabulary }>();

async function readEntries(book: Book, column: keyof Vocabulary): Promise<VocabularyEntry[]> {
  return (await distinctValues(book, column)).map((value) => ({ value, key: searchKey(value) }));
}

/** Cached until the next commit to `book`, since every keystroke of a search needs it. */
export async function readVocabulary(book: Book): Promise<Vocabulary> {
  const revision = book.revision.get();
  const cached = cache.get(book);
  if (cached?.revision === revision) return cached.vocabulary;
  const vocabulary = {
    itemKey: await readEntries(book, 'itemKey'),
    quality: await readEntries(book, 'quality'),
  };
  cache.set(book, { revision, vocabulary });
  return vocabulary;
}
