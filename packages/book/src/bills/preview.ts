import {
  draftBill,
  MAX_BILL_LINES,
  type BillChoices,
  type Draft,
} from '@dealbook/domain/bills/draft';
import type { PayingSide } from '@dealbook/domain/brokerage/brokerage';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import type { Deal } from '@dealbook/domain/deals/deal';
import { compareDeals } from '@dealbook/domain/deals/deal-order';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import type { Book } from '../book';
import { findRow, readRows } from '../store/read-rows';
import { readProfile } from '../workspace/profile';
import { readCurrentLines } from './current-lines';
import { listUnbilledSides, type BillScope } from './unbilled';

export type BillTerms = BillScope & Omit<BillChoices, 'periodFrom' | 'periodTo'>;

export interface Preview extends Draft {
  choices: BillChoices;
  /** Left off the bill, never taken as zero. */
  unpriced: { deal: Deal; side: PayingSide }[];
  /** How many deals did not fit on this bill. */
  overflow: number;
  /** The brokerage on this bill and on those deals. */
  unbilledPaise: bigint;
}

export function getBillChoices({ period, withUndelivered, ...choices }: BillTerms): BillChoices {
  return { ...choices, periodFrom: period.from, periodTo: period.to };
}

/** Null if the book has no contact with `partyId`. */
export async function previewBill(
  book: Book,
  partyId: string,
  terms: BillTerms,
): Promise<Preview | null> {
  const profile = await readProfile(book);
  const party = await findRow(book.db, contactsTable, partyId);
  if (!profile || !party) return null;
  const sides = await listUnbilledSides(book, terms, partyId);
  const priced = sides.filter(({ paise }) => paise !== null);
  const unpricedIds = sides.flatMap(({ dealId, paise }) => (paise === null ? dealId : []));
  const unpricedDeals = await readRows(book.db, dealsTable, unpricedIds);
  const lines = await readCurrentLines(book, partyId, priced.slice(0, MAX_BILL_LINES));
  const choices = getBillChoices(terms);
  return {
    ...draftBill(profile, party, lines, choices),
    choices,
    unpriced: unpricedDeals.sort(compareDeals).map((deal) => ({
      deal,
      side: deal.sellerId === partyId ? 'seller' : 'buyer',
    })),
    overflow: Math.max(0, priced.length - MAX_BILL_LINES),
    unbilledPaise: sides.reduce((sum, { paise }) => sum + BigInt(paise ?? 0), 0n),
  };
}
