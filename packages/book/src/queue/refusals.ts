import type { Book } from '../book';
import { showSettled } from './overlay';
import { requeueRefused, takeWithDependants } from './requeue';

export function retryRefused(book: Book, changeId: string): Promise<void> {
  return book.write((writer) => requeueRefused(writer, changeId, book.newId));
}

export function discardRefused(book: Book, changeId: string): Promise<void> {
  return book.transact(async (transaction) => {
    const changes = await takeWithDependants(transaction.db, changeId);
    await showSettled(
      transaction,
      changes.map((change) => ({ change })),
    );
  });
}
