import { searchedDigits } from '@dealbook/domain/contacts/phone-search';
import { matchesSearch, searchWords } from '@dealbook/domain/text/search-key';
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

interface WantedParty {
  side: TradeRole;
  search: string;
}

/**
 * Who could take this side of a deal: those who lately and often did, then the rest of the
 * category, then everyone else, since today's buyer may be tomorrow's seller.
 */
function rankedParties(
  book: Book,
  { side, search }: WantedParty,
): ReturnType<typeof contactsMatching> {
  return contactsMatching(book, search)
    .leftJoin(recentUse(`${side}Id`).as('used'), 'used.value', 'contacts.id')
    .where('archived', '=', 0)
    .orderBy('used.score', 'desc')
    .orderBy(sql`instr(categories, ${side}) = 0`)
    .orderBy(byPartyName());
}

export function partyChoices(book: Book, wanted: WantedParty, offset = 0): Promise<ContactPage> {
  return pageOfContacts(rankedParties(book, wanted), offset);
}

/** The ids that `partyChoices` gives for a search, with no wait for the database. */
export type PartyFinder = (search: string) => string[];

export async function partyFinder(book: Book, side: TradeRole): Promise<PartyFinder> {
  const parties = await rankedParties(book, { side, search: '' })
    .clearSelect()
    .select(['contacts.id', 'contacts.searchKey', 'contacts.phone'])
    .execute();
  return (search) =>
    searchWords(search)
      .reduce((found, word) => {
        const digits = searchedDigits(word.text);
        return found.filter(
          ({ searchKey, phone }) =>
            matchesSearch(searchKey, [word]) || (digits !== null && phone?.includes(digits)),
        );
      }, parties)
      .map(({ id }) => id);
}
