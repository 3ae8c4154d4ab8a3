import type { Deal } from '@dealbook/domain/deals/deal';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { awaitsMessage, partyStates } from '@dealbook/domain/sending/party-state';
import { tradeRoles } from '@dealbook/domain/workspaces/workspace';
import { sql } from 'kysely';
import type { Book } from '../book';
import type { DealsQuery } from '../deals/filtered-deals';
import { pageOfDeals } from '../deals/list-deals';
import { jsonList } from '../store/json-list';
import { readCorrespondence } from './correspondence';

/** The count and the list stop here, however large the book. Older deals follow as these go. */
export const MOST_TO_SEND = 100;

export interface WaitingDeal {
  deal: NamedDeal;
  /** The party has an earlier version of the terms. */
  changed: boolean;
}

export interface WaitingParty {
  partyId: string;
  name: string;
  deals: WaitingDeal[];
}

function dealsToSend({ db }: Book): DealsQuery {
  // A literal, so that SQLite can tell that the partial index serves.
  return db.selectFrom('deals').where('needsSending', '=', sql.lit(1));
}

export async function countToSend(book: Book): Promise<number> {
  return (await dealsToSend(book).select('id').limit(MOST_TO_SEND).execute()).length;
}

/** The party with the latest deal comes first. */
export async function listToSend(book: Book): Promise<WaitingParty[]> {
  const { deals } = await pageOfDeals(book, dealsToSend(book), { limit: MOST_TO_SEND });
  const correspondenceOf = await readCorrespondence(book.db, deals);
  const waiting = new Map<string, WaitingParty>();
  for (const deal of deals) {
    for (const party of partyStates(deal, correspondenceOf(deal.id))) {
      if (!awaitsMessage(deal, party)) continue;
      const { partyId, side, state } = party;
      const name = deal.parties[side]?.name ?? '';
      const entry = waiting.get(partyId) ?? { partyId, name, deals: [] };
      entry.deals.push({ deal, changed: state === 'changed' });
      waiting.set(partyId, entry);
    }
  }
  return [...waiting.values()];
}

/** The deals that could go to a party in one message with these: all of its own on their days. */
export async function dealsOfSameDays(
  book: Book,
  partyId: string,
  dealIds: readonly Deal['id'][],
): Promise<NamedDeal[]> {
  const { db } = book;
  const days = db.selectFrom('deals').select('dealDate').where('id', 'in', jsonList(dealIds));
  const query = db
    .selectFrom('deals')
    .where('dealDate', 'in', days)
    .where((eb) => eb.or(tradeRoles.map((side) => eb(`${side}Id`, '=', partyId))))
    .where((eb) => eb('status', '!=', 'cancelled').or('id', 'in', jsonList(dealIds)))
    .where('deleted', '=', 0);
  return (await pageOfDeals(book, query, { limit: MOST_TO_SEND })).deals;
}
