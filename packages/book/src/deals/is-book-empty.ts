import type { Book } from '../book';
import { readSyncState } from '../sync/sync-state';
import { countDeals } from './filtered-deals';

/** False until the restore has finished, since deals may still arrive. */
export async function isBookEmpty(book: Book): Promise<boolean> {
  // The cursor is read first: a restore may commit between the two reads.
  const { cursor } = await readSyncState(book.db);
  return cursor !== null && (await countDeals(book, {}, 1)) === 0;
}
