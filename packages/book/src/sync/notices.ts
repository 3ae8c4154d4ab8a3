import { noticesTable, type Notice } from '@dealbook/domain/sync/notice';
import { sql } from 'kysely';
import type { Book } from '../book';
import { jsonList } from '../store/json-list';
import { fromStored } from '../store/stored-row';

/** What the server has told this device and its user has not dismissed, oldest first. */
export async function openNotices({ db, deviceId }: Book): Promise<Notice[]> {
  const rows = await db
    .selectFrom('notices')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .where('id', 'not in', db.selectFrom('dismissedNotices').select('id'))
    .orderBy('version')
    .execute();
  return rows.map((row) => fromStored(noticesTable, row));
}

export function dismissNotices(book: Book, ids: readonly string[]): Promise<void> {
  return book.transact(async ({ db }) => {
    await sql`insert or ignore into dismissedNotices select * from ${jsonList(ids)}`.execute(db);
  });
}
