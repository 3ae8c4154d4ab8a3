import { MAX_PAGE_ROWS, MAX_PUSH_CHANGES } from '@dealbook/domain/wire/sync';
import type { Book } from '../book';
import type { SyncClient } from '../ports/sync-client';
import { createPace, type Pace } from './pace';

/** A book's way to its server, with what has been learnt about its speed. */
export interface Link {
  book: Book;
  client: SyncClient;
  batches: Pace;
  pages: Pace;
}

// At 50 kbit/s, each of these first sizes takes about four seconds.
const FIRST_BATCH = 40;
const FIRST_PAGE = 400;

export function createLink(book: Book, client: SyncClient): Link {
  return {
    book,
    client,
    batches: createPace(book.clock, FIRST_BATCH, MAX_PUSH_CHANGES),
    pages: createPace(book.clock, FIRST_PAGE, MAX_PAGE_ROWS),
  };
}
