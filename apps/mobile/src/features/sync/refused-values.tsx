import { dealSchema } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import type { Change } from '@dealbook/domain/wire/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { FactRow } from '../../ui/fact-row';
import { useDealWords } from '../deals/use-deal-words';

/** What the user had entered. The deal itself goes on showing what the server holds. */
export function RefusedValues({ change, deal }: { change: Change; deal: NamedDeal }): ReactNode {
  const { t } = useTranslation('deals');
  const dates = useDates();
  const words = useDealWords();
  const entered = dealSchema.partial().safeParse(change.values).data;
  if (change.table !== dealsTable.name || !entered) return null;
  const wanted = { ...deal, ...entered };
  return (
    <>
      <FactRow label={t('filter.status')} value={entered.status && t(`status.${entered.status}`)} />
      <FactRow label={t('detail.date')} value={entered.dealDate && dates.full(entered.dealDate)} />
      <FactRow label={words.goods(wanted)} value={entered.item && words.bargain(wanted)} />
      <FactRow label={t('detail.delivery')} value={entered.deliveryTerms} />
      <FactRow label={t('detail.payment')} value={entered.paymentTerms} />
      <FactRow label={t('detail.notes')} value={entered.notes} />
    </>
  );
}
