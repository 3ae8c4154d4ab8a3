import type { Deal } from '@dealbook/domain/deals/deal';
import { blankDeal, typedDeal, type TypedDeal } from '@dealbook/domain/deals/deal-form';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { dealWith, repeatOf } from '@dealbook/domain/deals/next-deal';
import { partySlots } from '@dealbook/domain/deals/parties';
import type { Book } from '../book';
import { findContact } from '../contacts/find-contacts';
import { findRow } from '../store/read-rows';
import { listDrafts, type Draft } from './drafts';

/** A deal to repeat, or a contact and the side to put it on. */
export type DealOrigin = Partial<Record<'repeat' | 'contact' | 'side', string>>;

export interface BegunDeal {
  draftKey: string;
  /** The edited deal, or null for a new deal. */
  dealId: string | null;
  fresh: TypedDeal;
  /** A deal that was left half typed, which the form shows in place of the fresh one. */
  unfinished: TypedDeal | null;
}

export interface BegunEdit extends BegunDeal {
  /** The deal as it was when the form opened. */
  original: Deal;
}

async function freshDeal(book: Book, origin: DealOrigin): Promise<TypedDeal> {
  const today = book.today();
  const deal = origin.repeat && (await findRow(book.db, dealsTable, origin.repeat));
  if (deal) return repeatOf(deal, today);
  const contact = origin.contact && (await findContact(book, origin.contact));
  const { ownerRole } = book.membership.workspace;
  return contact ? dealWith(contact, { ownerRole, today, side: origin.side }) : blankDeal(today);
}

/** Overlays `draft` on `fresh`, and clears each party whose contact has been deleted. */
async function applyDraft(book: Book, fresh: TypedDeal, draft: Draft): Promise<TypedDeal> {
  const typed = { ...fresh, ...draft.typed };
  for (const { field } of partySlots(book.membership.workspace.ownerRole)) {
    if (!(await findContact(book, typed[field] ?? ''))) typed[field] = null;
  }
  return typed;
}

/** Returns the New Deal form's initial state. An empty `origin` resumes the latest new-deal draft. */
export async function beginDeal(book: Book, origin: DealOrigin): Promise<BegunDeal> {
  const originKey = [origin.repeat, origin.contact, origin.side].filter(Boolean).join(' ');
  const drafts = await listDrafts(book);
  const draft = drafts.find(({ key, dealId }) => (originKey ? key === originKey : dealId === null));
  const fresh = await freshDeal(book, origin);
  return {
    draftKey: draft?.key ?? originKey,
    dealId: null,
    fresh,
    unfinished: draft ? await applyDraft(book, fresh, draft) : null,
  };
}

/** Returns the Edit Deal form's initial state, or null if the deal is missing or deleted. */
export async function beginEdit(book: Book, dealId: string): Promise<BegunEdit | null> {
  const original = await findRow(book.db, dealsTable, dealId);
  if (!original || original.deleted) return null;
  const draftKey = `edit ${dealId}`;
  const draft = (await listDrafts(book)).find(({ key }) => key === draftKey);
  const fresh = typedDeal(original);
  const unfinished = draft ? await applyDraft(book, fresh, draft) : null;
  return { draftKey, dealId, original, fresh, unfinished };
}
