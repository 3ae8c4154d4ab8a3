import type { DealFilter } from '@dealbook/book/deals/deal-filter';

export interface FilterProps {
  filter: DealFilter;
  onChange: (filter: DealFilter) => void;
}
