import { partyChoices, partyFinder, type PartyFinder } from '@dealbook/book/entry/party-choices';
import type { Contact } from '@dealbook/domain/contacts/contact';
import type { PartySlot } from '@dealbook/domain/deals/parties';
import BookUser from 'lucide-react-native/icons/book-user';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Chip, ChipRow } from '../../ui/chip';
import { Divider } from '../../ui/divider';
import { SearchField } from '../../ui/fields/search-field';
import { arrowStep, KeyScope } from '../../ui/form/key-scope';
import { useAction } from '../../ui/form/use-action';
import { Icon } from '../../ui/icon';
import { List } from '../../ui/list';
import { useIsWide } from '../../ui/use-is-wide';
import type { ListHandle } from '../../ui/virtual-list-props';
import { ContactRow } from '../contacts/contact-row';
import { useBook } from '../session/book-context';
import { usePagedBookQuery } from '../session/use-book-query';

export interface PartyChoiceProps {
  slot: PartySlot;
  chosenId: string | null;
  /** The deal's other parties. */
  takenIds: readonly (string | null)[];
  /** Undefined until it has been read. */
  finder: PartyFinder | undefined;
  search: string;
  onSearch: (search: string) => void;
  onChoose: (id: string | null) => void;
}

interface PartyListProps extends PartyChoiceProps {
  onNew: () => void;
  onPhonebook: () => void;
}

export function PartyList(props: PartyListProps): ReactNode {
  const { slot, chosenId, takenIds, search, onSearch, onChoose, onNew, onPhonebook } = props;
  const { t } = useTranslation(['dealForm', 'contacts']);
  const { phonebook } = useServices();
  const book = useBook();
  const atDesk = useIsWide();
  const list = useRef<ListHandle<Contact>>(null);
  const [cursor, setCursor] = useState(0);
  const wanted = { side: slot.side, search };
  const query = usePagedBookQuery(['partyChoices', wanted], (_, offset: number | null) =>
    partyChoices(book, wanted, offset ?? 0),
  );
  const contacts = query.rows;
  const isFree = ({ id }: Contact): boolean => !takenIds.includes(id);
  const free = contacts?.filter(isFree) ?? [];
  const freeIds = (find: PartyFinder): string[] =>
    find(search).filter((id) => !takenIds.includes(id));

  // A fast typist is ahead of the list, and any wait here would lose the keys that follow Enter.
  const enter = useAction(async () => {
    const id = freeIds(props.finder ?? (await partyFinder(book, slot.side)))[cursor];
    if (id) onChoose(id);
    else onNew();
  });

  function moveCursor(event: KeyboardEvent): boolean {
    const next = cursor + arrowStep(event);
    const item = free[next];
    const count = props.finder ? freeIds(props.finder).length : free.length;
    if (next === cursor || next < 0 || next >= count) return next !== cursor;
    setCursor(next);
    if (item) list.current?.scrollToItem({ item, viewPosition: 0.5, animated: false });
    return true;
  }

  return (
    <>
      <KeyScope gap="xs" paddingX="lg" paddingY="xs" onKey={moveCursor}>
        <SearchField
          label={t('contacts:search')}
          value={search}
          autoFocus={atDesk || search !== ''}
          onChangeText={(text) => {
            setCursor(0);
            onSearch(text);
          }}
          onSubmitEditing={() => atDesk && enter.run()}
        />
        <ChipRow>
          <Chip icon={UserPlus} label={t('contacts:new')} onPress={onNew} />
          {phonebook && (
            <Chip icon={BookUser} label={t('contacts:phonebook.title')} onPress={onPhonebook} />
          )}
          {!slot.required && chosenId !== null && (
            <Chip icon={X} label={t('noBroker')} onPress={() => onChoose(null)} />
          )}
        </ChipRow>
      </KeyScope>
      <Divider />
      <List
        ref={list}
        data={contacts}
        query={query}
        keyExtractor={({ id }) => id}
        onEndReached={query.loadMore}
        empty={{ icon: Users, title: t('contacts:empty.title'), message: t('noParties') }}
        filtered={search.trim() !== ''}
        noMatch={{ message: t('noPartyMatch') }}
        renderItem={({ item }) => (
          <ContactRow
            contact={item}
            disabled={!isFree(item)}
            note={isFree(item) ? undefined : t('taken')}
            selected={atDesk && item === free[cursor]}
            trailing={item.id === chosenId && <Icon icon={Check} color="accent" />}
            onPress={() => onChoose(item.id)}
          />
        )}
      />
    </>
  );
}
