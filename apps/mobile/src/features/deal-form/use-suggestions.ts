import { itemHistory, type ItemHistory } from '@dealbook/book/entry/item-history';
import { readSuggestions, type Suggestions } from '@dealbook/book/entry/suggestions';
import { nameKey } from '@dealbook/domain/text/name-key';
import { useWatch } from 'react-hook-form';
import { useBookQuery } from '../session/use-book-query';
import type { SectionProps } from './use-deal-form';

export interface ItemProps extends SectionProps {
  editedId: string | undefined;
}

export function useSuggestions(): Suggestions | undefined {
  return useBookQuery(['suggestions'], readSuggestions).data;
}

/** The history of the item that stands in the form. */
export function useItemHistory({ form, editedId }: ItemProps): ItemHistory | undefined {
  const item = nameKey(useWatch({ control: form.control, name: 'item' }));
  return useBookQuery(
    ['itemHistory', item, editedId],
    (book) => itemHistory(book, item, editedId),
    { keepPrevious: true },
  ).data;
}
