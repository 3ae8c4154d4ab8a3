import { isFiltered, type DealFilter } from '@dealbook/book/deals/deal-filter';
import { listDeals, type DealCursor } from '@dealbook/book/deals/list-deals';
import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListHandle } from '../../ui/virtual-list-props';
import { useImportOffer } from '../import/use-import-offer';
import { useSyncStatus } from '../session/book-context';
import { usePagedBookQuery } from '../session/use-book-query';
import { DealList, type DealListLine } from './deal-list';
import type { DealRowProps } from './deal-row';

/** About three phone screens. Every search keystroke and filter change reads a new first page. */
const FIRST_PAGE_SIZE = 20;

export interface FilteredDealListProps {
  filter: DealFilter;
  onShowAll: () => void;
  selectedId?: string;
  onOpen?: DealRowProps['onOpen'];
}

export function FilteredDealList({
  filter,
  onShowAll,
  ...opening
}: FilteredDealListProps): ReactNode {
  const { t } = useTranslation(['deals', 'sync']);
  const { restore } = useSyncStatus();
  const filterKey = JSON.stringify(filter);
  const query = usePagedBookQuery(['deals', filterKey], async (book, after: DealCursor | null) => {
    const paging = after ? { after } : { limit: FIRST_PAGE_SIZE };
    const { deals, next } = await listDeals(book, filter, paging);
    return { rows: deals, next };
  });
  const list = useRef<ListHandle<DealListLine>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const arriving = { icon: CloudDownload, title: t('sync:restore.arriving') };
  const empty = {
    icon: NotebookText,
    title: t('empty.title'),
    message: t('empty.message'),
    action: { label: t('empty.create'), onPress: () => router.push('/deals/new') },
    secondaryAction: useImportOffer('deals'),
  };
  return (
    <DealList
      {...opening}
      ref={list}
      deals={query.rows}
      query={query}
      onEndReached={query.loadMore}
      empty={restore ? arriving : empty}
      filtered={isFiltered(filter) && !restore}
      noMatch={{
        title: t('noMatch.title'),
        message: t('noMatch.message'),
        secondaryAction: { label: t('noMatch.showAll'), onPress: onShowAll },
      }}
    />
  );
}
