import type { CalendarDate } from '@dealbook/domain/dates/calendar-date';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useDates } from '../../i18n/use-dates';
import { List } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { DealRow, type DealRowProps } from './deal-row';

/** A day's header, or a deal under it. */
export type DealListLine = CalendarDate | NamedDeal;

type ListProps = ComponentProps<typeof List<DealListLine>>;

interface DealListProps extends Omit<ListProps, 'data' | 'renderItem' | 'keyExtractor'> {
  /** In order of date. Undefined until they have been read. */
  deals: readonly NamedDeal[] | undefined;
  noteOf?: (deal: NamedDeal) => DealRowProps['note'];
  selectedId?: string;
  onOpen?: DealRowProps['onOpen'];
}

function underDays(deals: readonly NamedDeal[]): DealListLine[] {
  return deals.flatMap((deal, index) =>
    deal.dealDate === deals[index - 1]?.dealDate ? [deal] : [deal.dealDate, deal],
  );
}

export function DealList({ deals, noteOf, selectedId, onOpen, ...list }: DealListProps): ReactNode {
  const dates = useDates();
  const lines = useMemo(() => deals && underDays(deals), [deals]);
  return (
    <List
      {...list}
      data={lines}
      keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
      getItemType={(line) => typeof line}
      renderItem={({ item: line }) =>
        typeof line === 'string' ? (
          <SectionHeader inset title={dates.day(line)} />
        ) : (
          <DealRow
            deal={line}
            note={noteOf?.(line)}
            selected={line.id === selectedId}
            onOpen={onOpen}
          />
        )
      }
    />
  );
}
