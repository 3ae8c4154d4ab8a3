import { errorCode } from '@dealbook/domain/wire/errors';
import type { Link } from './link';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { restoreBook } from './restore';
import { beginRewind, offerSavedRows } from './rewind';

/** Brings the book and the server level. It can be cut off anywhere and run again. */
export async function syncOnce(link: Link): Promise<void> {
  try {
    await offerSavedRows(link);
    await pushQueue(link);
    await restoreBook(link);
    await pullChanges(link);
  } catch (error) {
    if (errorCode(error) !== 'rewound') throw error;
    await beginRewind(link.book);
    await syncOnce(link);
  }
}
