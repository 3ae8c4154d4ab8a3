import type { DealCursor } from '@dealbook/book/deals/list-deals';
import type { FigureFilter } from '@dealbook/book/reports/figure-filter';
import { figureLines, type FigureLine } from '@dealbook/book/reports/figure-lines';
import { formatQuantity } from '@dealbook/domain/deals/unit-words';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import type { EmptyStateProps } from '../../ui/empty-state';
import { DealList } from '../deals/deal-list';
import { usePagedBookQuery } from '../session/use-book-query';

interface FigureDealsProps {
  filter: FigureFilter;
  empty: EmptyStateProps;
  header?: ReactElement | null;
}

export function FigureDeals({ filter, empty, header }: FigureDealsProps): ReactNode {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const query = usePagedBookQuery(['figureLines', filter], (book, after: DealCursor | null) =>
    figureLines(book, filter, after),
  );

  function note({ deal, pendingMilli, value, brokerage }: FigureLine): string {
    if (filter.only === 'pending') {
      const quantity = formatQuantity({ ...deal, quantityMilli: pendingMilli }, language);
      return t(pendingMilli === deal.quantityMilli ? 'line.allPending' : 'line.pending', {
        quantity,
      });
    }
    const worth = value === null ? t('line.noValue') : formatRupees(value);
    return brokerage > 0
      ? t('line.withBrokerage', { worth, amount: formatRupees(brokerage) })
      : worth;
  }

  const notes = new Map(query.rows?.map((line) => [line.deal.id, note(line)]));
  return (
    <DealList
      deals={query.rows?.map(({ deal }) => deal)}
      noteOf={({ id }) => notes.get(id)}
      query={query}
      onEndReached={query.loadMore}
      empty={empty}
      ListHeaderComponent={header}
    />
  );
}
