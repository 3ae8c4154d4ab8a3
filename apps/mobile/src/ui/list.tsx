import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Divider } from './divider';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { Resting } from './resting';

/** Lets the last row scroll clear of a floating button. */
const END_ROOM = { paddingBottom: 88 };

// Holding the visible position, FlashList's default, would hide a new top row.
const FOLLOW_TOP = { disabled: true };

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'ListEmptyComponent'> {
  /** Undefined until it has been read. For a paged list, `onEndReached` asks for more. */
  data: readonly Item[] | undefined;
  keyExtractor: (item: Item, index: number) => string;
  empty: EmptyStateProps;
  /** A search or a filter is narrowing the list, so having no rows means "no match". */
  filtered?: boolean;
  noMatch?: Partial<EmptyStateProps>;
  /** The read behind the list: its failure is shown, with a way to try again. */
  query?: { isError: boolean; refetch: () => unknown };
  ref?: Ref<FlashListRef<Item>>;
}

export function List<Item>({
  empty,
  filtered,
  noMatch,
  query,
  ...props
}: ListProps<Item>): ReactNode {
  const { t } = useTranslation();
  if (query?.isError) {
    const retry = { label: t('tryAgain'), onPress: () => void query.refetch() };
    return <EmptyState icon={CircleAlert} tone="danger" title={t('list.failed')} action={retry} />;
  }
  const nothing = filtered
    ? { icon: SearchX, title: t('list.noMatch'), message: t('list.noMatchHint'), ...noMatch }
    : empty;
  return (
    <Resting>
      <FlashList
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={props.data ? <EmptyState {...nothing} /> : null}
        contentContainerStyle={END_ROOM}
        keyboardShouldPersistTaps="handled"
        // A browser takes any scroll for a drag, even the one that a shrinking list causes.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        maintainVisibleContentPosition={FOLLOW_TOP}
        onEndReachedThreshold={1.5}
        {...props}
      />
    </Resting>
  );
}
