import type { TypedDeal } from '@dealbook/domain/deals/deal-form';
import type { Book } from '../book';
import type { BookTransaction } from '../store/derivation';

/** A half-typed deal. It stays on this device. */
interface Draft {
  /** How the deal was begun, so that beginning a repeat does not overwrite another draft. */
  key: string;
  typed: TypedDeal;
}

/** Called at every keystroke, so it leaves the book's revision alone and no list is read again. */
export async function keepDraft(book: Book, { key, typed }: Draft): Promise<void> {
  await book.db
    .replaceInto('dealDrafts')
    .values({ key, typed: JSON.stringify(typed), keptAt: book.clock.now() })
    .execute();
}

/** The draft under the key or, with no key, the latest of all. */
export async function findDraft({ db }: Book, key?: string): Promise<Draft | null> {
  const drafts = db.selectFrom('dealDrafts').selectAll().orderBy('keptAt', 'desc');
  const row = await (key === undefined ? drafts : drafts.where('key', '=', key)).executeTakeFirst();
  return row ? { key: row.key, typed: JSON.parse(row.typed) as TypedDeal } : null;
}

export async function removeDraft({ db }: BookTransaction, key: string): Promise<void> {
  await db.deleteFrom('dealDrafts').where('key', '=', key).execute();
}

export function discardDraft(book: Book, key: string): Promise<void> {
  return book.transact((transaction) => removeDraft(transaction, key));
}
