import type { Book } from '@dealbook/book/book';
import type { ChoicePage, FilterChoice } from '@dealbook/book/deals/filter-choices';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../ui/fields/picker-field';
import { SearchField } from '../../../ui/fields/search-field';
import { List } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { usePagedBookQuery } from '../../session/use-book-query';

interface ChoiceFilterProps {
  label: string;
  anyLabel: string;
  searchLabel: string;
  chosen: string | null | undefined;
  readChoices: (book: Book, search: string, offset: number) => Promise<ChoicePage>;
  onChoose: (value: string | undefined) => void;
}

/** A filter whose choices are too many for chips. */
export function ChoiceFilter(props: ChoiceFilterProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={props.label}
        value={props.chosen}
        placeholder={props.anyLabel}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function ChoiceSheet({
  label,
  anyLabel,
  searchLabel,
  readChoices,
  onChoose,
  onClose,
}: ChoiceFilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const choices = usePagedBookQuery(
    ['filterChoices', label, search],
    (book, offset: number | null) => readChoices(book, search, offset ?? 0),
  );
  const any: FilterChoice[] = search === '' ? [{ value: '', label: anyLabel }] : [];

  function choose({ value }: FilterChoice): void {
    onClose();
    onChoose(value === '' ? undefined : value);
  }

  return (
    <Sheet
      open
      body="fixed"
      title={label}
      onClose={onClose}
      toolbar={
        <SearchField label={searchLabel} value={search} maxLength={100} onChangeText={setSearch} />
      }
    >
      <List
        data={choices.rows && [...any, ...choices.rows]}
        onEndReached={choices.loadMore}
        query={choices}
        keyExtractor={({ value }) => value}
        empty={{ icon: SearchX, title: t('list.noMatch'), message: t('list.noMatchHint') }}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.detail}
            trailing={null}
            onPress={() => choose(item)}
          />
        )}
      />
    </Sheet>
  );
}
