import type { Book } from '@dealbook/book/book';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useBook } from './book-context';

/** Reads once as the screen opens and never again, so that sync cannot change what a form began with. */
export function useBookSnapshot<Result>(
  key: readonly unknown[],
  read: (book: Book) => Promise<Result>,
): UseQueryResult<Result> {
  const book = useBook();
  return useQuery({
    queryKey: ['snapshot', useId(), ...key],
    queryFn: () => read(book),
    staleTime: 'static',
    gcTime: 0,
  });
}
