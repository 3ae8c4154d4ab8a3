import { contactsTable, partyName } from '@dealbook/domain/contacts/contact';
import { matchesSearch, searchKey, searchWords } from '@dealbook/domain/text/search-key';
import { sql } from 'kysely';
import type { Book } from '../book';
import { byPartyName, contactsMatching, pageOfContacts } from '../contacts/contact-pages';
import { jsonList } from '../store/json-list';
import { findRow } from '../store/read-rows';
import { creatorNames } from './creators';
import type { DealFilter } from './deal-filter';
import { distinctValues } from './distinct-values';

/** Something that a filter can be set to. */
export interface FilterChoice {
  value: string;
  label: string;
  detail?: string | null;
}

export interface ChoicePage {
  rows: FilterChoice[];
  /** The offset of the next page. Null on the last. */
  next: number | null;
}

/** Archived contacts too, since their deals stay in the book. */
export async function partyChoices(book: Book, search: string, offset = 0): Promise<ChoicePage> {
  const contacts = contactsMatching(book, search).orderBy(byPartyName());
  const { rows, next } = await pageOfContacts(contacts, offset);
  return {
    rows: rows.map((party) => ({ value: party.id, label: partyName(party), detail: party.city })),
    next,
  };
}

/** Each item once, spelled as on its latest deal. */
export async function itemChoices(book: Book, search: string): Promise<ChoicePage> {
  const words = searchWords(search);
  const keys = (await distinctValues(book, 'itemKey')).filter((key) =>
    matchesSearch(searchKey(key), words),
  );
  const { rows } = await sql<{ item: string | null }>`
    select (
      select item from deals where itemKey = value and deleted = 0 order by dealDate desc limit 1
    ) as item from ${jsonList(keys)}`.execute(book.db);
  const items = rows.flatMap(({ item }) => item ?? []);
  return { rows: items.map((item) => ({ value: item, label: item })), next: null };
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
