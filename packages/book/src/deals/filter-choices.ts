import { contactsTable, partyName } from '@dealbook/domain/contacts/contact';
import { matchesSearch, searchKey, searchWords } from '@dealbook/domain/text/search-key';
import { sql } from 'kysely';
import type { Book } from '../book';
import { jsonList } from '../store/json-list';
import { findRow } from '../store/read-rows';
import { contactHasWord } from './contact-search-key';
import { creatorNames } from './creators';
import type { DealFilter } from './deal-filter';
import { distinctValues } from './distinct-values';

/** Something that a filter can be set to. */
export interface FilterChoice {
  value: string;
  label: string;
  detail?: string | null;
}

/** Archived contacts too, since their deals stay in the book. */
export async function partyChoices({ db }: Book, search: string): Promise<FilterChoice[]> {
  const contacts = await db
    .selectFrom('contacts')
    .select(['id', 'name', 'firm', 'city'])
    .where('deleted', '=', 0)
    .where((eb) => eb.and(searchWords(search).map(contactHasWord)))
    .orderBy(sql`coalesce(firm, name) collate nocase`)
    .execute();
  return contacts.map((contact) => ({
    value: contact.id,
    label: partyName(contact),
    detail: contact.city,
  }));
}

/** Each item once, spelled as on its latest deal. */
export async function itemChoices(book: Book, search: string): Promise<FilterChoice[]> {
  const words = searchWords(search);
  const keys = (await distinctValues(book, 'itemKey')).filter((key) =>
    matchesSearch(searchKey(key), words),
  );
  const { rows } = await sql<{ item: string | null }>`
    select (
      select item from deals where itemKey = value and deleted = 0 order by dealDate desc limit 1
    ) as item from ${jsonList(keys)}`.execute(book.db);
  return rows.flatMap(({ item }) => (item === null ? [] : { value: item, label: item }));
}

interface FilterNames {
  party: string | null;
  creator: string | null;
}

export async function readFilterNames(
  book: Book,
  { contactId, createdBy }: DealFilter,
): Promise<FilterNames> {
  const contact = contactId ? await findRow(book.db, contactsTable, contactId) : null;
  const creator = createdBy && (await creatorNames(book)).get(createdBy);
  return {
    party: contact && partyName(contact),
    creator: creator ?? null,
  };
}
