import type { Book } from '@dealbook/book/book';
import type { QueryClient } from '@tanstack/react-query';

export const BOOK_KEY = 'book';

/** A restore commits page after page, and rereading the screens for each would slow it. */
const RESTORE_PAUSE_MS = 1000;

/** Rereads the book's queries after each commit. The returned function stops, and drops the cache. */
export function followBook(
  queryClient: QueryClient,
  { revision, clock }: Pick<Book, 'revision' | 'clock'>,
  isRestoring: () => boolean,
): () => void {
  const queryKey = [BOOK_KEY];
  let shown = revision.get();
  let rereading = false;

  async function reread(): Promise<void> {
    rereading = true;
    while (shown !== revision.get()) {
      // Reads under way may predate the commit. Invalidating would take a first read for fresh,
      // and would cancel the read of a next page, so they finish first.
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      shown = revision.get();
      await queryClient.invalidateQueries({ queryKey });
      if (isRestoring()) await new Promise<void>((resume) => clock.after(RESTORE_PAUSE_MS, resume));
    }
    rereading = false;
  }

  const unsubscribe = revision.subscribe(() => {
    if (!rereading) void reread();
  });
  return () => {
    unsubscribe();
    queryClient.clear();
  };
}
