import type { Book } from '@dealbook/book/book';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useBookQuery } from '../session/use-book-query';

/** A read over many deals. It rests while its screen is out of sight, so that it slows no save. */
export function useTotalsQuery<Data>(
  key: QueryKey,
  read: (book: Book) => Promise<Data>,
): UseQueryResult<Data> {
  return useBookQuery(key, read, { enabled: useIsFocused(), keepPrevious: true });
}
