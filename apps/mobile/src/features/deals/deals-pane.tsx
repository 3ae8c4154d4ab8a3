import { filterToParams, isFiltered, type DealFilter } from '@dealbook/book/deals/deal-filter';
import { isBookEmpty } from '@dealbook/book/deals/is-book-empty';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../ui/chip';
import { FloatingButton } from '../../ui/floating-button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen/screen';
import { DraftReminder } from '../deal-form/draft-reminder';
import { ToDeliverChip } from '../deliveries/to-deliver-links';
import { SendingChips } from '../sharing/sending-chips';
import { useBookQuery } from '../session/use-book-query';
import { DealSearch } from './filter/deal-search';
import { FilterChips } from './filter/filter-chips';
import { FilteredDealList, type FilteredDealListProps } from './filtered-deal-list';

/** The filter lives in the address, so that links, Back and a reload all keep it. */
function setFilter(filter: DealFilter): void {
  router.setParams(filterToParams(filter));
}

/** The whole Deals tab on a phone, and the column beside the open deal at a desk. */
export function DealsPane(list: Omit<FilteredDealListProps, 'onShowAll'>): ReactNode {
  const { t } = useTranslation('deals');
  const { filter } = list;
  const isEmpty = useBookQuery(['isBookEmpty'], isBookEmpty).data === true && !isFiltered(filter);
  return (
    <Screen
      title={t('title')}
      body="fixed"
      actions={
        <IconButton
          icon={Download}
          label={t('export')}
          onPress={() => router.push({ pathname: '/export', params: filterToParams(filter) })}
        />
      }
      toolbar={
        !isEmpty && (
          <>
            <DealSearch
              search={filter.search ?? ''}
              onChange={(search) => setFilter({ ...filter, search })}
            />
            <ChipRow>
              <FilterChips filter={filter} onChange={setFilter} />
              <SendingChips />
              <ToDeliverChip />
            </ChipRow>
          </>
        )
      }
    >
      <DraftReminder />
      {!isEmpty && (
        <FloatingButton
          icon={Plus}
          label={t('newDeal')}
          onPress={() => router.push('/deals/new')}
        />
      )}
      <FilteredDealList {...list} onShowAll={() => setFilter({})} />
    </Screen>
  );
}
