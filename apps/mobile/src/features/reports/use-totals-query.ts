import type { Book } from '@dealbook/book/book';
import { useIsFetching, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { BOOK_KEY } from '../session/follow-book';
import { useBookQuery } from '../session/use-book-query';

const TOTALS_KEY = 'totals';

/** A read over many deals. It rests while its screen is out of sight, so that it slows no save. */
export function useTotalsQuery<Data>(
  key: QueryKey,
  read: (book: Book) => Promise<Data>,
  { paused = false } = {},
): UseQueryResult<Data> {
  return useBookQuery([TOTALS_KEY, ...key], read, {
    enabled: useIsFocused() && !paused,
    keepPrevious: true,
  });
}

export function useIsAddingUp(): boolean {
  return useIsFetching({ queryKey: [BOOK_KEY, TOTALS_KEY] }) > 0;
}
