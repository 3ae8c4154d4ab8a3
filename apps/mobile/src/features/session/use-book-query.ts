import type { Book } from '@dealbook/book/book';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useBook } from './book-context';
import { BOOK_KEY } from './follow-book';

// Only a commit makes a read stale. Nothing unwatched is kept, so no form opens on old values.
const LOCAL_READ = { staleTime: Infinity, gcTime: 0 };

interface BookQueryOptions {
  enabled?: boolean;
  /** Shows the last key's rows until the new ones are read: for a search, never for one record. */
  keepPrevious?: boolean;
}

/** A read that follows the book. `key` names it and holds all that `read` depends on. */
export function useBookQuery<Data>(
  key: QueryKey,
  read: (book: Book) => Promise<Data>,
  { enabled, keepPrevious }: BookQueryOptions = {},
): UseQueryResult<Data> {
  const book = useBook();
  return useQuery({
    ...LOCAL_READ,
    queryKey: [BOOK_KEY, ...key],
    queryFn: () => read(book),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

interface Page<Row, Cursor> {
  rows: readonly Row[];
  /** Null on the last page. */
  next: Cursor | null;
}

interface PagedRows<Row> {
  rows: Row[] | undefined;
  /** The hash of the `key` that `rows` were read for, which lags `key` during a read. */
  dataKey: string | undefined;
  loadMore: () => void;
  isError: boolean;
  refetch: () => unknown;
}

function mergePages<Row>({
  pages,
}: InfiniteData<Page<Row, unknown> & { dataKey: string }>): Pick<
  PagedRows<Row>,
  'rows' | 'dataKey'
> {
  return { rows: pages.flatMap((page) => page.rows), dataKey: pages[0]?.dataKey };
}

/** The paged twin of `useBookQuery`. The first page's cursor is null. */
export function usePagedBookQuery<Row, Cursor>(
  key: QueryKey,
  read: (book: Book, cursor: Cursor | null) => Promise<Page<Row, Cursor>>,
): PagedRows<Row> {
  const book = useBook();
  const inFront = useIsFocused();
  const { data, isError, isRefetching, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    ...LOCAL_READ,
    queryKey: [BOOK_KEY, 'paged', ...key],
    queryFn: async ({ pageParam }) => ({
      ...(await read(book, pageParam.cursor)),
      dataKey: hashKey(key),
    }),
    // Each commit rereads every loaded page, so a long list waits until it is in sight again.
    enabled: ({ state }) => inFront || (state.data?.pages.length ?? 0) <= 1,
    initialPageParam: { cursor: null as Cursor | null },
    getNextPageParam: ({ next }) => (next === null ? null : { cursor: next }),
    placeholderData: keepPreviousData,
    select: mergePages<Row>,
  });

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return;
    // Cancelling a reread would leave the earlier pages stale.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    rows: data?.rows,
    dataKey: data?.dataKey,
    loadMore: () => void loadMore(),
    isError,
    refetch,
  };
}
