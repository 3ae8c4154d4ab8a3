import { partyName } from '@dealbook/domain/contacts/contact';
import { sql } from 'kysely';
import type { Book } from '../book';
import { jsonList } from '../store/json-list';

/** Selects `item` as a group's latest deal spells it: SQLite reads it from the row with the max. */
export const latestSpelling = ['item', sql<string>`max(dealDate)`.as('latestDate')] as const;

export async function partyNames(
  { db }: Book,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const contacts = await db
    .selectFrom('contacts')
    .select(['id', 'name', 'firm'])
    .where('id', 'in', jsonList(ids))
    .execute();
  return new Map(contacts.map((contact) => [contact.id, partyName(contact)]));
}
