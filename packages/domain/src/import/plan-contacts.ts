import { partyName, type Contact, type NewContact } from '../contacts/contact';
import { inSlices, stage, type Progress } from '../sheets/progress';
import { questioner, type Answers } from './answers';
import { contactReader } from './contact-rows';
import type { Layout } from './layout';
import { addToMultimap } from './multimap';
import { mayBeOneCity, partyKey } from './party-finder';
import type { ContactsPlan } from './plan';
import { readRows } from './read-rows';

const DETAILS = ['phone', 'firm', 'city', 'addressLine', 'taxId', 'notes'] as const;

/** A contact as it will stand after the rows so far. `booked` is for one that may yet be completed. */
interface Listed {
  contact: NewContact;
  booked?: Contact;
}

function isSameName(one: string, other: string): boolean {
  return partyKey(one) === partyKey(other);
}

/** A party that came from a deal register has its firm for a name, and no person yet. */
function isFirmOf(party: NewContact, person: NewContact): boolean {
  return party.firm === null && person.firm !== null && isSameName(party.name, person.firm);
}

function isSamePerson(listed: NewContact, row: NewContact): boolean {
  // One man may trade under two firms, and each is billed by itself.
  if (listed.firm !== null && row.firm !== null && !isSameName(listed.firm, row.firm)) return false;
  if (listed.phone !== null && row.phone !== null) return listed.phone === row.phone;
  const isNamedAlike =
    isSameName(listed.name, row.name) || isFirmOf(listed, row) || isFirmOf(row, listed);
  return isNamedAlike && mayBeOneCity(listed.city, row.city);
}

/** Only what the book lacks: nothing that it has is lost. */
function additions(booked: Contact, row: NewContact): Partial<NewContact> {
  const lacking = DETAILS.filter((field) => booked[field] === null && row[field] !== null);
  const details = Object.fromEntries(lacking.map((field) => [field, row[field]]));
  return isFirmOf(booked, row) ? { ...details, name: row.name } : details;
}

/** A row with a number is compared by name only with contacts that have none. */
function keysOf(contact: NewContact): { filed: string[]; sought: string[] } {
  const name = partyKey(partyName(contact));
  const unreachable = `${name}\nno phone`;
  return contact.phone === null
    ? { filed: [name, unreachable], sought: [name] }
    : { filed: [contact.phone, name], sought: [contact.phone, unreachable] };
}

export async function planContacts(
  layout: Layout,
  answers: Partial<Answers>,
  contacts: readonly Contact[],
  progress: Progress,
): Promise<ContactsPlan> {
  const { ask, asked } = questioner(answers);
  const { entries, problems } = await readRows(layout, contactReader, stage(progress, 0, 0.8));
  const plan: ContactsPlan = {
    kind: 'contacts',
    added: [],
    known: [],
    completed: [],
    problems,
    questions: [],
    answers,
  };

  const index = new Map<string, Listed[]>();
  function list(listed: Listed): void {
    for (const key of keysOf(listed.contact).filed) addToMultimap(index, key, listed);
  }
  for (const booked of contacts) list({ contact: booked, booked });

  function place(line: number, contact: NewContact): void {
    const same = keysOf(contact)
      .sought.flatMap((key) => index.get(key) ?? [])
      .find((listed) => isSamePerson(listed.contact, contact));
    const edits = same?.booked ? additions(same.booked, contact) : {};
    if (!same) {
      if (contact.categories.length === 0) contact.categories = ask('categories');
      plan.added.push({ line, contact });
      list({ contact });
    } else if (same.booked && Object.keys(edits).length > 0) {
      plan.completed.push({ line, contact: same.booked, edits });
      list(Object.assign(same, { contact: { ...same.booked, ...edits }, booked: undefined }));
    } else {
      plan.known.push({ line, contact: same.contact });
    }
  }

  await inSlices(entries, stage(progress, 0.8, 1), (rows) => {
    for (const { line, contact } of rows) place(line, contact);
  });
  return { ...plan, questions: [...asked] };
}
