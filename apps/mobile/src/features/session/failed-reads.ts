import type { Watched } from '@dealbook/book/watched';
import { notifyManager, type QueryClient, type QueryFilters } from '@tanstack/react-query';
import { BOOK_KEY } from './follow-book';

const FAILED: QueryFilters = {
  queryKey: [BOOK_KEY],
  type: 'active',
  predicate: ({ state }) => state.status === 'error',
};

/** Whether any read of the book that a screen is waiting on has failed. */
export function failedReads(client: QueryClient): Watched<boolean> & { retry: () => void } {
  const cache = client.getQueryCache();
  return {
    get: () => cache.findAll(FAILED).length > 0,
    // The cache also changes while a screen renders, when React takes no update for another.
    subscribe: (listener) => cache.subscribe(notifyManager.batchCalls(listener)),
    retry: () => void client.refetchQueries(FAILED),
  };
}
