import { errorCode } from '@dealbook/domain/wire/errors';
import type { Book } from '../book';
import { areIndexesResting, rebuildIndexes } from '../store/resting-indexes';
import type { Link } from './link';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { restoreBook } from './restore';
import { beginRewind, offerSavedRows } from './rewind';

async function endIndexRest(book: Book): Promise<void> {
  if (await areIndexesResting(book.db)) await book.transact(({ db }) => rebuildIndexes(db));
}

/** Brings the book and the server level. It can be cut off anywhere and run again. */
export async function syncOnce(link: Link): Promise<void> {
  try {
    await offerSavedRows(link);
    await pushQueue(link);
    await restoreBook(link);
    await pullChanges(link);
  } catch (error) {
    // The next try may be hours away. Should this fail too, the first error is the one to report.
    await endIndexRest(link.book).catch(() => undefined);
    if (errorCode(error) !== 'rewound') throw error;
    await beginRewind(link.book);
    await syncOnce(link);
  }
}
