import type { TradeRole } from '@dealbook/domain/workspaces/workspace';
import { sql } from 'kysely';
import type { Book } from '../book';
import {
  byPartyName,
  contactsMatching,
  pageOfContacts,
  type ContactPage,
} from '../contacts/contact-pages';
import { recentUse } from './recent-use';

/**
 * Who could take this side of a deal: those who lately and often did, then the rest of the
 * category, then everyone else, since today's buyer may be tomorrow's seller.
 */
export function partyChoices(
  book: Book,
  { side, search }: { side: TradeRole; search: string },
  offset = 0,
): Promise<ContactPage> {
  const query = contactsMatching(book, search)
    .leftJoin(recentUse(`${side}Id`).as('used'), 'used.value', 'contacts.id')
    .where('archived', '=', 0)
    .orderBy('used.score', 'desc')
    .orderBy(sql`instr(categories, ${side}) = 0`)
    .orderBy(byPartyName());
  return pageOfContacts(query, offset);
}
