import type { Link } from './link';
import { rowCount, storePage } from './page';
import { readSyncState, saveSyncState } from './sync-state';

/** Fetches what has changed since the cursor. A page and its cursor are saved together. */
export async function pullChanges({ book, client, pages }: Link): Promise<void> {
  for (;;) {
    const { head, cursor } = await readSyncState(book.db);
    const request = { head, cursor: cursor ?? 0, limit: pages.size() };
    const page = await pages.measure(() => client.pull(book.scope, request), rowCount);
    if (page.cursor === cursor) return;
    await book.transact(async (transaction) => {
      await storePage(transaction, page);
      await saveSyncState(transaction.db, { head: page.head, cursor: page.cursor });
    });
    if (page.cursor >= page.head.version) return;
  }
}
