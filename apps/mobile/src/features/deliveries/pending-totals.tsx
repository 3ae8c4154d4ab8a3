import {
  pendingTotals,
  type PendingGroup,
  type PendingTotal,
} from '@dealbook/book/deliveries/to-deliver';
import { formatQuantity } from '@dealbook/domain/deals/unit-words';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import type { EmptyStateProps } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { openFigure } from '../reports/open-figure';
import { useTotalsQuery } from '../reports/use-totals-query';

interface PendingTotalsProps {
  groups: readonly PendingGroup[];
  empty: EmptyStateProps;
}

export function PendingTotals({ groups, empty }: PendingTotalsProps): ReactNode {
  const { t } = useTranslation('deliveries');
  const query = useTotalsQuery(['pendingTotals', groups], async (book) => {
    const sections = await Promise.all(groups.map((by) => pendingTotals(book, by)));
    return sections.flatMap((totals) => (totals[0] ? [totals[0].by, ...totals] : []));
  });
  return (
    <List
      data={query.data}
      query={query}
      empty={empty}
      keyExtractor={(line) => (typeof line === 'string' ? line : `${line.by} ${line.key}`)}
      getItemType={(line) => typeof line}
      renderItem={({ item: line }) =>
        typeof line === 'string' ? (
          <SectionHeader inset title={t(`toDeliver.groups.${line}`)} />
        ) : (
          <TotalRow total={line} />
        )
      }
    />
  );
}

function TotalRow({ total: { by, key, name, lots, deals } }: { total: PendingTotal }): ReactNode {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const count = t('deals', { count: deals });
  return by === 'item' ? (
    <ListRow
      title={name}
      subtitle={count}
      value={lots.map((lot) => formatQuantity(lot, language)).join('\n')}
      onPress={() => openFigure({ only: 'pending', item: name })}
    />
  ) : (
    <ListRow
      title={name}
      subtitle={lots.map((lot) => `${lot.item} · ${formatQuantity(lot, language)}`).join('\n')}
      value={count}
      onPress={() => openFigure({ only: 'pending', side: by, contactId: key })}
    />
  );
}
