import {
  MAX_PAGE_ROWS,
  type Head,
  type RestorePlace,
  type RestoreReply,
} from '@dealbook/domain/wire/sync';
import type { BookTransaction } from '../store/derivation';
import { rebuildIndexes, restIndexes } from '../store/resting-indexes';
import type { Link } from './link';
import { rowCount, storePage } from './page';
import { pushQueue } from './push';
import { eraseStaleRows } from './stale-rows';
import { readSyncState, saveSyncState } from './sync-state';

function fetchPage(
  { book, client, pages }: Link,
  head: Head | null,
  after: RestorePlace | null,
): Promise<RestoreReply> {
  return pages.measure(
    () => client.restore(book.scope, { head, after, limit: pages.size() }),
    rowCount,
  );
}

async function storeRestored(transaction: BookTransaction, page: RestoreReply): Promise<void> {
  const { db } = transaction;
  const { head, next } = page;
  // Only a large book on a good link fills a page. Any other restore is not held up by indexes.
  if (next && rowCount(page) === MAX_PAGE_ROWS) await restIndexes(db, next.table);
  await storePage(transaction, page);
  await rebuildIndexes(db, next?.table);
  // The cursor is the first page's: whatever changes during the restore is pulled after it.
  const first = { cursor: head.version, done: 0, total: page.total ?? 0 };
  const { cursor, done, total } = (await readSyncState(db)).restore ?? first;
  if (next) {
    await saveSyncState(db, {
      head,
      restore: { cursor, after: next, done: done + rowCount(page), total },
    });
  } else {
    await eraseStaleRows(transaction);
    await saveSyncState(db, { head, cursor, restore: null });
  }
}

/** Fetches the whole book if this device does not have it yet, going on from where it stopped. */
export async function restoreBook(link: Link): Promise<void> {
  const { book } = link;
  const { cursor, head, restore } = await readSyncState(book.db);
  if (cursor !== null) return;
  let page: RestoreReply | null = await fetchPage(link, head, restore?.after ?? null);
  while (page) {
    const arrived: RestoreReply = page;
    // The next page travels while this one is stored and any new deal is sent. Both must have
    // ended before a failure is passed on, or a retry could push beside this push.
    const coming = arrived.next && fetchPage(link, arrived.head, arrived.next);
    const storing = book
      .transact((transaction) => storeRestored(transaction, arrived))
      .then(() => pushQueue(link));
    await Promise.allSettled([coming, storing]);
    await storing;
    page = await coming;
  }
}
