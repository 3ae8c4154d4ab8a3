import type { Deal } from '@dealbook/domain/deals/deal';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { awaitsMessage, partyStates } from '@dealbook/domain/sending/party-state';
import { MAX_DEALS_IN_MESSAGE } from '@dealbook/domain/sending/send';
import { tradeRoles } from '@dealbook/domain/workspaces/workspace';
import { sql, type SqlBool } from 'kysely';
import type { Book } from '../book';
import type { DealsQuery } from '../deals/filtered-deals';
import { pageOfDeals, type DealCursor, type DealPage } from '../deals/list-deals';
import { jsonList } from '../store/json-list';
import { readCorrespondence } from './correspondence';

/** The count and the list stop here, however large the book. Older deals follow as these go. */
export const MOST_LISTED = 100;

export interface WaitingDeal {
  deal: NamedDeal;
  /** The party has an earlier version of the terms. */
  changed: boolean;
}

/** What one party has yet to be sent, as much of it as one message holds. */
export interface WaitingMessage {
  partyId: string;
  name: string;
  deals: WaitingDeal[];
}

type Mark = 'needsSending' | 'disputed';

function marked({ db }: Book, mark: Mark): DealsQuery {
  // A literal, so that SQLite can tell that the partial index serves.
  return db.selectFrom('deals').where(mark, '=', sql.lit(1));
}

export async function countMarked(book: Book): Promise<Record<Mark, number>> {
  const count = async (mark: Mark): Promise<number> =>
    (await marked(book, mark).select('id').limit(MOST_LISTED).execute()).length;
  return { needsSending: await count('needsSending'), disputed: await count('disputed') };
}

export function listDisputed(book: Book, after: DealCursor | null): Promise<DealPage> {
  return pageOfDeals(book, marked(book, 'disputed'), { after });
}

/** The party with the latest deal comes first. */
export async function listToSend(book: Book): Promise<WaitingMessage[]> {
  const { deals } = await pageOfDeals(book, marked(book, 'needsSending'), { limit: MOST_LISTED });
  const correspondenceOf = await readCorrespondence(book.db, deals);
  const messages: WaitingMessage[] = [];
  for (const deal of deals) {
    for (const party of partyStates(deal, correspondenceOf(deal.id))) {
      if (!awaitsMessage(deal, party)) continue;
      const { partyId, side, state } = party;
      const waiting = { deal, changed: state === 'changed' };
      const withRoom = messages.find(
        (message) => message.partyId === partyId && message.deals.length < MAX_DEALS_IN_MESSAGE,
      );
      if (withRoom) withRoom.deals.push(waiting);
      else messages.push({ partyId, name: deal.parties[side]?.name ?? '', deals: [waiting] });
    }
  }
  return messages;
}

/** The deals that could go to a party in one message with these: all of its own on their days. */
export async function dealsOfSameDays(
  book: Book,
  partyId: string,
  dealIds: readonly Deal['id'][],
): Promise<NamedDeal[]> {
  const { db } = book;
  const days = db.selectFrom('deals').select('dealDate').where('id', 'in', jsonList(dealIds));
  const sides = tradeRoles.map((side) => sql.id(`${side}Id`));
  const query = db
    .selectFrom('deals')
    .where('dealDate', 'in', days)
    // Given `or`, SQLite would go through all of the party's deals and not just these days'.
    .where(sql<SqlBool>`${partyId} in (${sql.join(sides)})`)
    .where((eb) => eb('status', '!=', 'cancelled').or('id', 'in', jsonList(dealIds)))
    .where('deleted', '=', 0);
  return (await pageOfDeals(book, query, { limit: MOST_LISTED })).deals;
}
