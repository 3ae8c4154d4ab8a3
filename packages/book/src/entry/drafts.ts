import type { TypedDeal } from '@dealbook/domain/deals/deal-form';
import type { Book } from '../book';
import type { BookTransaction } from '../store/derivation';
import type { BookSchema } from '../store/schema';

/** The unsaved values of a deal form. It stays on this device. */
export interface Draft {
  /** Identifies how the form was opened, so that a repeat does not overwrite another draft. */
  key: string;
  /** The edited deal, or null for a new deal. */
  dealId: string | null;
  typed: Partial<TypedDeal>;
}

function parseDraft({ key, dealId, typed }: BookSchema['dealDrafts']): Draft {
  return { key, dealId, typed: JSON.parse(typed) as Draft['typed'] };
}

/** Called at every keystroke, so it does not change the book's revision and no query reruns. */
export async function saveDraft(book: Book, { key, dealId, typed }: Draft): Promise<void> {
  await book.db
    .replaceInto('dealDrafts')
    .values({ key, dealId, typed: JSON.stringify(typed), keptAt: book.clock.now() })
    .execute();
}

/** Returns the latest draft first, and omits the drafts of deleted deals. */
export async function listDrafts({ db }: Book): Promise<Draft[]> {
  const rows = await db
    .selectFrom('dealDrafts')
    .leftJoin('deals', 'deals.id', 'dealDrafts.dealId')
    .selectAll('dealDrafts')
    .where((eb) => eb('dealId', 'is', null).or('deals.deleted', '=', 0))
    .orderBy('keptAt', 'desc')
    .execute();
  return rows.map(parseDraft);
}

export async function removeDraft({ db }: BookTransaction, key: string): Promise<void> {
  await db.deleteFrom('dealDrafts').where('key', '=', key).execute();
}

export function discardDraft(book: Book, key: string): Promise<void> {
  return book.transact((transaction) => removeDraft(transaction, key));
}
