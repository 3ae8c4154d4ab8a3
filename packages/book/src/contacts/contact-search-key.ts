import { contactsTable, type Contact } from '@dealbook/domain/contacts/contact';
import { searchKey, type SearchWord } from '@dealbook/domain/text/search-key';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Derivation } from '../store/derivation';
import type { ContactSearchKey } from '../store/derived-columns';

export const contactSearchKey: Derivation<Contact, ContactSearchKey> = {
  table: contactsTable,
  columns: ['searchKey'],
  compute: (contacts) =>
    contacts.map(({ name, firm, city }) => ({
      searchKey: searchKey([name, firm, city].join(' ')),
    })),
};

/** Holds for a contact whose name, firm or city has the word. */
export function contactHasWord({ needles }: SearchWord): RawBuilder<SqlBool> {
  const tests = needles.map((needle) => sql`instr(contacts.searchKey, ${needle})`);
  return sql`(${sql.join(tests, sql` or `)})`;
}
