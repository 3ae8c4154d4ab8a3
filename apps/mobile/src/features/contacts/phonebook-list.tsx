import { knownPeople } from '@dealbook/book/contacts/find-contacts';
import { formatNonBreakingPhone } from '@dealbook/domain/contacts/phone';
import { searchedDigits } from '@dealbook/domain/contacts/phone-search';
import { personKey, type Person } from '@dealbook/domain/contacts/phonebook';
import { matchesSearch, searchWords } from '@dealbook/domain/text/search-key';
import BookUser from 'lucide-react-native/icons/book-user';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { CheckboxRow } from '../../ui/fields/checkbox-row';
import { SearchField } from '../../ui/fields/search-field';
import { useAction } from '../../ui/form/use-action';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Spinner } from '../../ui/spinner';
import { useBookQuery } from '../session/use-book-query';
import { PhonebookDenied } from './phonebook-denied';
import { usePhonebook, type Listing } from './use-phonebook';

interface PhonebookListProps {
  firstSearch?: string;
  /** Those who are ticked, by `listingKey`. Without it, one tap picks one person. */
  ticked?: ReadonlyMap<string, Person>;
  onPick: (person: Person) => void;
  onNewContact: () => void;
}

function matching(listings: readonly Listing[], search: string): Listing[] {
  const words = searchWords(search);
  const digits = searchedDigits(search);
  return listings.filter(
    ({ person, searchKey }) =>
      matchesSearch(searchKey, words) || (digits !== null && person.phone?.includes(digits)),
  );
}

export function PhonebookList({
  firstSearch = '',
  ticked,
  onPick,
  onNewContact,
}: PhonebookListProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { phonebook } = useServices();
  const [search, setSearch] = useState(firstSearch);
  const query = usePhonebook();
  const known = useBookQuery(['knownPeople'], knownPeople).data;
  const chooseMore = useAction(async () => {
    await phonebook?.chooseMore();
    await query.refetch();
  });

  function row({ key, person }: Listing): ReactElement {
    const number = person.phone ? formatNonBreakingPhone(person.phone) : t('noNumber');
    const details = [person.firm, number].filter(Boolean).join(' · ');
    const badge = known?.has(personKey(person)) ? <Badge label={t('phonebook.known')} /> : null;
    const pick = (): void => onPick(person);
    return ticked ? (
      <CheckboxRow
        inset
        label={person.name}
        hint={details}
        trailing={badge}
        value={ticked.has(key)}
        onChange={pick}
      />
    ) : (
      <ListRow title={person.name} subtitle={details} trailing={badge} onPress={pick} />
    );
  }

  if (query.isPending) return <Spinner label={t('phonebook.reading')} />;
  if (query.data?.access === 'denied') {
    return (
      <PhonebookDenied
        onBackFromSettings={() => void query.refetch()}
        onNewContact={onNewContact}
      />
    );
  }
  const addByHand = { label: t('new'), onPress: onNewContact };
  return (
    <>
      <Stack gap="sm" paddingX="lg" paddingY="sm">
        <SearchField label={t('phonebook.search')} value={search} onChangeText={setSearch} />
        {query.data?.access === 'limited' && (
          <Banner
            message={t('phonebook.limited')}
            action={{ label: t('phonebook.chooseMore'), onPress: chooseMore.run }}
          />
        )}
      </Stack>
      <List
        data={query.data && matching(query.data.listings, search)}
        query={query}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => row(item)}
        empty={{ icon: BookUser, title: t('phonebook.empty'), action: addByHand }}
        filtered={search.trim() !== ''}
        noMatch={{ secondaryAction: addByHand }}
      />
    </>
  );
}
