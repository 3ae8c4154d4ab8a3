import { partyName } from '@dealbook/domain/contacts/contact';
import type { Names } from '@dealbook/domain/export/book-columns';
import type { Book } from '../book';

/** Knows deleted contacts too. */
export async function partyNamer({ db }: Book): Promise<Names['party']> {
  const contacts = await db.selectFrom('contacts').select(['id', 'name', 'firm']).execute();
  const names = new Map(contacts.map((contact) => [contact.id, partyName(contact)]));
  return (id) => names.get(id ?? '');
}
