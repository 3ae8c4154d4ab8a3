import type { NewContact } from '../contacts/contact';
import type { WrittenDeal } from './deal-rows';

/** The input from which an imported row's id is derived. It depends on the file alone. */
export interface IdSeed {
  /** The id's time field, in milliseconds. It makes ids sort in file order. */
  timestamp: number;
  content: unknown[];
}

export function getContactIdSeed(contact: NewContact, line: number): IdSeed {
  return { timestamp: line, content: [contact.name, contact.firm, contact.city, contact.phone] };
}

/** Excludes units and status, because those may come from the user's answers. */
export function getDealIdSeed({ terms, parties, indexInDay }: WrittenDeal): IdSeed {
  const { dealDate, item, quality, quantityMilli, ratePaise } = terms;
  return {
    timestamp: Date.parse(dealDate) + indexInDay,
    content: [item, quality, quantityMilli, ratePaise, ...parties.map(({ name }) => name)],
  };
}
