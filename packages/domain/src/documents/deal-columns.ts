import type { Line } from '../bills/bill-line';
import type { BrokerageRate } from '../brokerage/brokerage-rate';
import { formatBrokerageRate } from '../brokerage/rate-words';
import { formatQuantity, rateUnitName } from '../deals/unit-words';
import { isCounted } from '../deals/units';
import { formatWeight } from '../deliveries/weighing';
import type { Language } from '../text/language';
import { LABELS, PHRASES } from './labels';
import { formatDocumentDate } from './locale';
import { formatAmount } from './parts';
import type { Column } from './table';

/** The fields of a deal that one party is allowed to see. */
export interface DealRow extends Omit<
  Line,
  'dealId' | 'side' | 'counterparty' | 'brokerageRate' | 'brokeragePaise'
> {
  particulars: string;
  brokerageRate: BrokerageRate | null;
  brokeragePaise: number | null;
}

/** `Sold to Malwa Agro` or `Bought from Malwa Agro`. */
export function describeTrade(
  { side, counterparty }: Pick<Line, 'side' | 'counterparty'>,
  language: Language,
): string {
  const { soldTo, boughtFrom } = PHRASES[language];
  return side === 'seller' ? soldTo(counterparty) : boughtFrom(counterparty);
}

export const DEAL_COLUMNS: readonly Column<DealRow>[] = [
  {
    title: 'date',
    kind: 'short',
    formatCell: ({ dealDate }, language) => formatDocumentDate(dealDate, language),
    formatNote: ({ dealNo }, language) =>
      dealNo === null ? null : `${LABELS.deal[language]} ${dealNo}`,
  },
  {
    title: 'particulars',
    kind: 'text',
    formatCell: (row) => row.item,
    formatNote: (row) => row.particulars,
  },
  {
    title: 'quantity',
    kind: 'figure',
    formatCell: ({ quantityMilli, quantityUnit }, language) =>
      quantityMilli === null ? '—' : formatQuantity({ quantityMilli, quantityUnit }, language),
    formatNote: ({ weightGrams, quantityUnit, rateUnit }, language) =>
      weightGrams && isCounted(quantityUnit)
        ? formatWeight(weightGrams, { rateUnit }, language)
        : null,
  },
  {
    title: 'rateColumn',
    kind: 'figure',
    formatCell: ({ ratePaise }) => formatAmount(ratePaise),
    formatNote: ({ rateUnit }, language) => rateUnitName(rateUnit, language),
  },
  {
    title: 'valueColumn',
    kind: 'figure',
    formatCell: ({ valuePaise }) => formatAmount(valuePaise),
  },
];

export const BROKERAGE_COLUMN: Column<DealRow> = {
  title: 'brokerageColumn',
  kind: 'figure',
  formatCell: ({ brokeragePaise }) => formatAmount(brokeragePaise),
  formatNote: ({ brokerageRate, quantityUnit }, language) =>
    brokerageRate && formatBrokerageRate(brokerageRate, quantityUnit, language),
};
