import { contactsTable, type Contact } from '@dealbook/domain/contacts/contact';
import { searchedDigits } from '@dealbook/domain/contacts/phone-search';
import { searchWords } from '@dealbook/domain/text/search-key';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Book } from '../book';
import { contactHasWord } from './contact-search-key';
import type { BookSchema } from '../store/schema';
import { fromStored, type Stored } from '../store/stored-row';

const PAGE_SIZE = 50;

export interface ContactPage {
  rows: Contact[];
  /** The offset of the next page. Null on the last. */
  next: number | null;
}

function phoneHas(search: string): RawBuilder<SqlBool> {
  return sql`instr(contacts.phone, ${searchedDigits(search)})`;
}

/** The contacts that have every word of the search in their name, firm, city or number. */
export function contactsMatching(
  { db }: Book,
  search: string,
): SelectQueryBuilder<BookSchema, 'contacts', Stored<Contact>> {
  return db
    .selectFrom('contacts')
    .selectAll('contacts')
    .where('contacts.deleted', '=', 0)
    .where((eb) => {
      const words = searchWords(search).map((word) =>
        eb.or([contactHasWord(word), phoneHas(word.text)]),
      );
      return eb.and(words);
    });
}

export function byPartyName(): RawBuilder<unknown> {
  return sql`coalesce(contacts.firm, contacts.name) collate nocase, contacts.id`;
}

/** Contacts are few enough to page by offset, which suits any order. */
export async function pageOfContacts<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, Stored<Contact>>,
  offset: number,
): Promise<ContactPage> {
  const rows = await query
    .limit(PAGE_SIZE + 1)
    .offset(offset)
    .execute();
  return {
    rows: rows.slice(0, PAGE_SIZE).map((row) => fromStored(contactsTable, row)),
    next: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
