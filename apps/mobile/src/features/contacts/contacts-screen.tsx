import {
  contactGroups,
  listContacts,
  type ContactGroup,
  type DirectoryCursor,
  type DirectoryLine,
} from '@dealbook/book/contacts/directory';
import { toAddressText } from '@dealbook/domain/text/address-text';
import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Chip, ChipRow } from '../../ui/chip';
import { SearchField } from '../../ui/fields/search-field';
import { FloatingButton } from '../../ui/floating-button';
import { IconButton } from '../../ui/icon-button';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen/screen';
import { SectionHeader } from '../../ui/section-header';
import { useImportOffer } from '../import/use-import-offer';
import { usePagedBookQuery } from '../session/use-book-query';
import { ContactRow } from './contact-row';

function keyOf(line: DirectoryLine): string {
  return line.kind === 'heading' ? line.group : `${line.group} ${line.contact.id}`;
}

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const { phonebook } = useServices();
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState<ContactGroup | null>(null);
  const query = usePagedBookQuery(
    ['contacts', search, only],
    (book, from: DirectoryCursor | null) => listContacts(book, { search, only }, from),
  );
  const isSearching = search.trim() !== '';
  const hasNoRows = query.rows?.length === 0;

  function addContact(): void {
    const params = {
      ...(only && { category: only }),
      ...(hasNoRows && isSearching && { search: toAddressText(search) }),
    };
    router.push({ pathname: '/contacts/new', params });
  }

  const adding = { icon: Plus, label: t('new'), onPress: addContact };

  function row(line: DirectoryLine): ReactElement {
    if (line.kind === 'heading') {
      return <SectionHeader inset title={t(`group.${line.group}`)} detail={String(line.count)} />;
    }
    return (
      <ContactRow
        contact={line.contact}
        onPress={() => router.push(`/contacts/${line.contact.id}`)}
      />
    );
  }

  const importing = phonebook && {
    icon: BookUser,
    label: t('phonebook.import'),
    onPress: () => router.push('/contacts/phonebook'),
  };
  const fromPhonebook = importing ? [{ ...importing, label: t('phonebook.title') }] : [];
  const fromFile = useImportOffer('contacts');
  const toolbar = (
    <>
      <SearchField label={t('search')} value={search} onChangeText={setSearch} />
      <ChipRow>
        {[null, ...contactGroups].map((group) => (
          <Chip
            key={group ?? 'all'}
            label={group ? t(`group.${group}`) : t('all')}
            selected={group === only}
            onPress={() => setOnly(group)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <Screen
      title={t('title')}
      body="fixed"
      toolbar={toolbar}
      actions={importing && <IconButton {...importing} />}
    >
      {query.rows && (!hasNoRows || isSearching) && <FloatingButton {...adding} />}
      <List
        key={only}
        data={query.rows}
        query={query}
        keyExtractor={keyOf}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => row(item)}
        onEndReached={query.loadMore}
        filtered={isSearching}
        empty={{
          icon: Users,
          title: t(only ? 'empty.group' : 'empty.title'),
          message: only ? undefined : t('empty.message'),
          action: adding,
          secondaryAction: only ? undefined : [...fromPhonebook, fromFile],
        }}
      />
    </Screen>
  );
}
