import { contactsTable, type Contact } from '@dealbook/domain/contacts/contact';
import { personKey } from '@dealbook/domain/contacts/phonebook';
import type { Book } from '../book';
import { findRow, readRows } from '../store/read-rows';

type Reader = Pick<Book, 'db'>;

/** Null when it has been deleted. */
export async function findContact({ db }: Reader, id: string): Promise<Contact | null> {
  const contact = await findRow(db, contactsTable, id);
  return contact?.deleted ? null : contact;
}

export async function contactsWithPhone({ db }: Reader, phone: string): Promise<Contact[]> {
  const contacts = await readRows(db, contactsTable, [phone], 'phone');
  return contacts.filter(({ deleted }) => !deleted);
}

/** Each contact's id under its `personKey`. Of two with one key, an archived one gives way. */
export async function knownPeople({ db }: Reader): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('contacts')
    .select(['id', 'name', 'firm', 'phone'])
    .where('deleted', '=', 0)
    .orderBy('archived', 'desc')
    .execute();
  return new Map(rows.map((row) => [personKey(row), row.id]));
}

export type ContactTie = 'on_a_deal' | 'has_account';

/** What keeps a contact from being deleted. Deleted rows count too: the history names it. */
export async function tieOf({ db }: Reader, id: string): Promise<ContactTie | null> {
  const deal = await db
    .selectFrom('deals')
    .select('id')
    .where((eb) => eb.or({ buyerId: id, sellerId: id, brokerId: id }))
    .limit(1)
    .executeTakeFirst();
  if (deal) return 'on_a_deal';
  for (const table of ['openingBalances', 'bills', 'receipts'] as const) {
    const posting = db.selectFrom(table).select('id').where('partyId', '=', id).limit(1);
    if (await posting.executeTakeFirst()) return 'has_account';
  }
  return null;
}
