import { listingKey, phonebookPeople, type Person } from '@dealbook/domain/contacts/phonebook';
import { searchKey } from '@dealbook/domain/text/search-key';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Phonebook, PhonebookAccess } from '../../services/services';
import { useServices } from '../../services/services-context';

export interface Listing {
  key: string;
  person: Person;
  searchKey: string;
}

interface PhonebookReading {
  access: PhonebookAccess;
  listings: Listing[];
}

async function readPhonebook(phonebook: Phonebook | null): Promise<PhonebookReading> {
  const access = (await phonebook?.requestAccess()) ?? 'denied';
  const entries = phonebook && access !== 'denied' ? await phonebook.entries() : [];
  const listings = phonebookPeople(entries).map((person) => ({
    key: listingKey(person),
    person,
    searchKey: searchKey([person.name, person.firm].join(' ')),
  }));
  return { access, listings };
}

/** Asks for access and reads the phonebook. Nothing of it is kept once the list is closed. */
export function usePhonebook(): UseQueryResult<PhonebookReading> {
  const { phonebook } = useServices();
  return useQuery({
    queryKey: ['phonebook'],
    queryFn: () => readPhonebook(phonebook),
    // Reading again on return to the app would ask again after Android's own permission dialog.
    staleTime: Infinity,
    gcTime: 0,
  });
}
