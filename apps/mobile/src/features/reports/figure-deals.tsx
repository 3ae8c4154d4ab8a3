import type { DealCursor } from '@dealbook/book/deals/list-deals';
import type { FigureFilter } from '@dealbook/book/reports/figure-filter';
import { figureLines } from '@dealbook/book/reports/figure-lines';
import type { ReactElement, ReactNode } from 'react';
import type { EmptyStateProps } from '../../ui/empty-state';
import { DealList } from '../deals/deal-list';
import { usePagedBookQuery } from '../session/use-book-query';
import { AmountsNote, PendingNote } from './figure-note';

interface FigureDealsProps {
  filter: FigureFilter;
  empty: EmptyStateProps;
  header?: ReactElement | null;
}

export function FigureDeals({ filter, empty, header }: FigureDealsProps): ReactNode {
  const query = usePagedBookQuery(['figureLines', filter], (book, after: DealCursor | null) =>
    figureLines(book, filter, after),
  );

  const Note = filter.only === 'pending' ? PendingNote : AmountsNote;
  const lines = new Map(query.rows?.map((line) => [line.deal.id, line]));
  return (
    <DealList
      deals={query.rows?.map(({ deal }) => deal)}
      noteOf={({ id }) => {
        const line = lines.get(id);
        return line && <Note {...line} />;
      }}
      query={query}
      onEndReached={query.loadMore}
      empty={empty}
      ListHeaderComponent={header}
    />
  );
}
