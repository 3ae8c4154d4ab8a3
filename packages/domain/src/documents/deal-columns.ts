import type { Line } from '../bills/bill-line';
import type { BrokerageRate } from '../brokerage/brokerage-rate';
import { formatBrokerageRate } from '../brokerage/rate-words';
import { formatDate } from '../dates/date-words';
import { formatQuantity, rateUnitName } from '../deals/unit-words';
import { isCounted } from '../deals/units';
import { formatWeight } from '../deliveries/weighing';
import { amount, type Column } from './parts';

/** All that one party may see of a deal. */
export interface DealRow extends Omit<
  Line,
  'dealId' | 'side' | 'counterparty' | 'brokerageRate' | 'brokeragePaise'
> {
  particulars: string;
  brokerageRate: BrokerageRate | null;
  brokeragePaise: number | null;
}

export function tradedWith({ side, counterparty }: Pick<Line, 'side' | 'counterparty'>): string {
  return `${side === 'seller' ? 'Sold to' : 'Bought from'} ${counterparty}`;
}

export const DEAL_COLUMNS: readonly Column<DealRow>[] = [
  {
    title: 'Date',
    kind: 'short',
    cell: ({ dealDate }) => formatDate(dealDate, 'en'),
    note: ({ dealNo }) => (dealNo === null ? null : `Deal ${dealNo}`),
  },
  { title: 'Particulars', kind: 'text', cell: (row) => row.item, note: (row) => row.particulars },
  {
    title: 'Quantity',
    kind: 'figure',
    cell: ({ quantityMilli, quantityUnit }) =>
      quantityMilli === null ? '—' : formatQuantity({ quantityMilli, quantityUnit }, 'en'),
    note: ({ weightGrams, quantityUnit, rateUnit }) =>
      weightGrams && isCounted(quantityUnit) ? formatWeight(weightGrams, { rateUnit }, 'en') : null,
  },
  {
    title: 'Rate (₹)',
    kind: 'figure',
    cell: ({ ratePaise }) => amount(ratePaise),
    note: ({ rateUnit }) => rateUnitName(rateUnit, 'en'),
  },
  { title: 'Value (₹)', kind: 'figure', cell: ({ valuePaise }) => amount(valuePaise) },
];

export const BROKERAGE_COLUMN: Column<DealRow> = {
  title: 'Brokerage (₹)',
  kind: 'figure',
  cell: ({ brokeragePaise }) => amount(brokeragePaise),
  note: ({ brokerageRate: rate, quantityUnit }) =>
    rate && formatBrokerageRate(rate, quantityUnit, 'en'),
};
