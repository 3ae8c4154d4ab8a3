import type { Contact } from '@dealbook/domain/contacts/contact';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Book } from '../book';
import { byPartyName, contactsMatching, pageOfContacts } from './contact-pages';

export const contactGroups = ['buyer', 'seller', 'broker', 'archived'] as const;

/** A contact is in the group of each of its categories, or else among the archived alone. */
export type ContactGroup = (typeof contactGroups)[number];

export interface DirectoryCursor {
  group: ContactGroup;
  offset: number;
}

export type DirectoryLine =
  | { kind: 'heading'; group: ContactGroup; count: number }
  | { kind: 'contact'; group: ContactGroup; contact: Contact };

interface DirectoryPage {
  rows: DirectoryLine[];
  next: DirectoryCursor | null;
}

function isIn(group: ContactGroup): RawBuilder<SqlBool> {
  return group === 'archived' ? sql`archived` : sql`not archived and instr(categories, ${group})`;
}

/** The contacts that match, by group and then by name, with a heading before each group. */
export async function listContacts(
  book: Book,
  { search, only }: { search: string; only: ContactGroup | null },
  from?: DirectoryCursor | null,
): Promise<DirectoryPage> {
  const groups = only ? [only] : contactGroups.slice(from ? contactGroups.indexOf(from.group) : 0);
  const lines: DirectoryLine[] = [];
  for (const group of groups) {
    const members = contactsMatching(book, search).where(isIn(group));
    const offset = group === from?.group ? from.offset : 0;
    const { rows: contacts, next } = await pageOfContacts(members.orderBy(byPartyName()), offset);
    if (offset === 0 && contacts.length > 0) {
      const counting = members.clearSelect().select((eb) => eb.fn.countAll<number>().as('count'));
      lines.push({ kind: 'heading', group, ...(await counting.executeTakeFirstOrThrow()) });
    }
    lines.push(...contacts.map((contact) => ({ kind: 'contact' as const, group, contact })));
    if (next !== null) return { rows: lines, next: { group, offset: next } };
  }
  return { rows: lines, next: null };
}
