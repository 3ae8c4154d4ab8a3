import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from './divider';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { VirtualList } from './virtual-list';
import type { VirtualListProps } from './virtual-list-props';

/** The padding lets the last row scroll clear of a floating button. */
const CONTENT_STYLE = { paddingBottom: 88 };

interface ListProps<Item> extends Omit<VirtualListProps<Item>, 'dataKey' | 'ListEmptyComponent'> {
  empty: EmptyStateProps;
  /** A search or a filter is narrowing the list, so having no rows means "no match". */
  filtered?: boolean;
  noMatch?: Partial<EmptyStateProps>;
  /** The read behind the list: its failure is shown, with a way to try again. */
  query?: { isError: boolean; refetch: () => unknown; dataKey?: string };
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
  const emptyState = filtered
    ? { icon: SearchX, title: t('list.noMatch'), message: t('list.noMatchHint'), ...noMatch }
    : empty;
  return (
    <VirtualList
      dataKey={query?.dataKey}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={props.data ? <EmptyState {...emptyState} /> : null}
      contentContainerStyle={CONTENT_STYLE}
      onEndReachedThreshold={1.5}
      {...props}
    />
  );
}
