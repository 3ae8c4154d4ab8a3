import { blankDeal, type TypedDeal } from '@dealbook/domain/deals/deal-form';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { dealWith, repeatOf } from '@dealbook/domain/deals/next-deal';
import { partySlots } from '@dealbook/domain/deals/parties';
import type { Book } from '../book';
import { findContact } from '../contacts/find-contacts';
import { findRow } from '../store/read-rows';
import { findDraft } from './drafts';

/** A deal to repeat, or a contact and the side to put it on. */
export type DealOrigin = Partial<Record<'repeat' | 'contact' | 'side', string>>;

export interface BegunDeal {
  draftKey: string;
  fresh: TypedDeal;
  /** A deal that was left half typed, which the form shows in place of the fresh one. */
  unfinished: TypedDeal | null;
}

async function freshDeal(book: Book, origin: DealOrigin): Promise<TypedDeal> {
  const today = book.today();
  const deal = origin.repeat && (await findRow(book.db, dealsTable, origin.repeat));
  if (deal) return repeatOf(deal, today);
  const contact = origin.contact && (await findContact(book, origin.contact));
  const { ownerRole } = book.membership.workspace;
  return contact ? dealWith(contact, { ownerRole, today, side: origin.side }) : blankDeal(today);
}

async function withoutDeletedParties(book: Book, draft: TypedDeal): Promise<TypedDeal> {
  const typed = { ...draft };
  for (const { field } of partySlots(book.membership.workspace.ownerRole)) {
    if (!(await findContact(book, typed[field] ?? ''))) typed[field] = null;
  }
  return typed;
}

/** What the New Deal form opens with. With no origin it takes up any deal left half typed. */
export async function beginDeal(book: Book, origin: DealOrigin): Promise<BegunDeal> {
  const key = [origin.repeat, origin.contact, origin.side].filter(Boolean).join(' ');
  const draft = await findDraft(book, key || undefined);
  return {
    draftKey: draft?.key ?? key,
    fresh: await freshDeal(book, origin),
    unfinished: draft && (await withoutDeletedParties(book, draft.typed)),
  };
}
