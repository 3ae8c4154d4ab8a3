import { newContact, partyName, type Contact, type NewContact } from '../contacts/contact';
import type { WrittenParty } from './deal-rows';
import { addToMultimap } from './multimap';
import { wordsOf } from './vocabulary';

/** A contact of the book, or one that the import would create. */
export type Party = Contact | NewContact;

/** "M/s. R.K. Traders" and "RK Traders" are one party. */
export function partyKey(name: string): string {
  return wordsOf(name.replace(/^m\/s\b/i, '')).join('') || name;
}

/** A city that either side leaves out tells nothing apart. */
export function mayBeOneCity(one: string | null, other: string | null): boolean {
  return one === null || other === null || partyKey(one) === partyKey(other);
}

function preferring(parties: Party[], isPreferred: (party: Party) => boolean): Party[] {
  const preferred = parties.length > 1 ? parties.filter(isPreferred) : parties;
  return preferred.length > 0 ? preferred : parties;
}

export interface PartyFinder {
  /** Everyone that the name can mean. Two people of one firm in one city count once. */
  find: (written: WrittenParty) => Party[];
  create: (written: WrittenParty) => NewContact;
}

/** A party is found by its firm, by its own name, or by either with its city after it. */
export function partyFinder(contacts: readonly Contact[]): PartyFinder {
  const index = new Map<string, Party[]>();
  function learn(party: Party): void {
    const names = [partyName(party), party.name].flatMap((name) => [
      name,
      `${name} ${party.city ?? ''}`.trim(),
    ]);
    for (const key of new Set(names.map(partyKey))) addToMultimap(index, key, party);
  }
  contacts.forEach(learn);

  return {
    find({ side, name, city }) {
      const key = partyKey(name);
      const named = (index.get(key) ?? []).filter((party) => mayBeOneCity(party.city, city));
      if (named.length < 2) return named;
      const likeliest = [
        (party: Party) => partyKey(partyName(party)) === key,
        (party: Party) => city !== null && party.city !== null,
        (party: Party) => !party.archived,
        (party: Party) => party.categories.includes(side),
      ].reduce(preferring, named);
      const identities = likeliest.map((party) =>
        partyKey(`${partyName(party)} ${party.city ?? ''}`),
      );
      return likeliest.filter((_, at) => identities.indexOf(identities[at] ?? '') === at);
    },
    create({ side, name, city }) {
      const party = newContact({ name, city, categories: [side] });
      learn(party);
      return party;
    },
  };
}
