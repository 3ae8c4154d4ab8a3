import { contactsTable, newContact, type Contact } from '@dealbook/domain/contacts/contact';
import type { ContactEntry } from '@dealbook/domain/contacts/contact-form';
import { personKey, type Person } from '@dealbook/domain/contacts/phonebook';
import type { TradeRole } from '@dealbook/domain/workspaces/workspace';
import type { Book } from '../book';
import { readRows } from '../store/read-rows';
import { knownPeople, tieOf, type ContactTie } from './find-contacts';

/** Returns the contact's id. */
export function addContact(book: Book, entry: ContactEntry): Promise<string> {
  return book.write((writer) => writer.create(contactsTable, newContact(entry)));
}

export function editContact(book: Book, shown: Contact, entry: ContactEntry): Promise<void> {
  return book.write((writer) => writer.update(contactsTable, shown, entry));
}

export function setArchived(book: Book, contact: Contact, archived: boolean): Promise<void> {
  return book.write((writer) => writer.update(contactsTable, contact, { archived }));
}

export function deleteContact(book: Book, contact: Contact): Promise<'deleted' | ContactTie> {
  return book.write(async (writer) => {
    const tie = await tieOf(writer, contact.id);
    if (tie) return tie;
    await writer.delete(contactsTable, contact);
    return 'deleted';
  });
}

/**
 * Returns one contact's id for each different person. Someone who is already a contact keeps
 * the book's details, gains the categories and comes out of the archive.
 */
export function addPeople(
  book: Book,
  people: readonly Person[],
  categories: TradeRole[],
): Promise<string[]> {
  return book.write(async (writer) => {
    const known = await knownPeople(writer);
    const wanted = [...new Map(people.map((person) => [personKey(person), person]))];
    const knownIds = wanted.flatMap(([key]) => known.get(key) ?? []);
    for (const contact of await readRows(writer.db, contactsTable, knownIds)) {
      const merged = [...new Set([...contact.categories, ...categories])];
      await writer.update(contactsTable, contact, { categories: merged, archived: false });
    }
    const strangers = wanted.filter(([key]) => !known.has(key));
    const added = strangers.map(([, person]) => newContact({ ...person, categories }));
    return [...knownIds, ...(await writer.createAll(contactsTable, added))];
  });
}
