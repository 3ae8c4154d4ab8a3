import { nameKey } from '../text/name-key';
import type { Contact } from './contact';
import { parsePhone } from './phone';

/** As much of a contact as a phonebook knows. */
export type Person = Pick<Contact, 'name' | 'firm' | 'phone'>;

interface Entry {
  name: string;
  firm: string | null;
  numbers: readonly string[];
}

const LONGEST_NAME = 100;

/** A phonebook has no limits, and nobody is asked to mend its entries. */
function fitted(text: string | null): string | null {
  const cut = (text ?? '').replace(/\s+/g, ' ').trim().slice(0, LONGEST_NAME);
  return cut.replace(/[\p{Cc}\p{Surrogate}]/gu, '').trim() || null;
}

/** Two people are one if they share a number or, having none, a name and a firm. */
export function personKey({ name, firm, phone }: Person): string {
  return phone ?? `${nameKey(name)}\n${nameKey(firm ?? '')}`;
}

function peopleOf(entry: Entry): Person[] {
  const phones = entry.numbers.flatMap((number) => parsePhone(number) ?? []);
  const firm = fitted(entry.firm);
  return (phones.length > 0 ? phones : [null]).flatMap((phone) => {
    const name = fitted(entry.name) ?? firm ?? phone;
    return name === null ? [] : [{ name, firm, phone }];
  });
}

/** An entry appears once for each of its numbers, so that one tap chooses both. */
export function phonebookPeople(entries: readonly Entry[]): Person[] {
  const people = entries.flatMap(peopleOf);
  return [...new Map(people.map((person) => [listingKey(person), person])).values()];
}

/** Tells apart two entries that hold one number under different names. */
export function listingKey(person: Person): string {
  return `${person.name}\n${personKey(person)}`;
}
