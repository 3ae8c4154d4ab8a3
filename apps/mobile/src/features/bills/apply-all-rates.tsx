import { listUnbilledSides, type BillScope } from '@dealbook/book/bills/unbilled';
import { applyCurrentRates, findCurrentRates } from '@dealbook/book/brokerage/apply-rates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted } from '../../i18n/counted';
import { Banner } from '../../ui/banner';
import { useAction } from '../../ui/form/use-action';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { useToast } from '../../ui/overlays/use-toast';
import { ProgressBar } from '../../ui/progress-bar';
import { useProgress } from '../../services/use-progress';
import { useTotalsQuery } from '../reports/use-totals-query';
import { useBook } from '../session/book-context';

/** Offers the current rates to all unbilled deals in `scope` that were saved without one. */
export function ApplyAllRates({ scope }: { scope: BillScope }): ReactNode {
  const { t } = useTranslation('bills');
  const book = useBook();
  const confirm = useConfirm();
  const toast = useToast();
  const { done, begin } = useProgress();
  const { data: sides = [], isPlaceholderData } = useTotalsQuery(
    ['unratedSides', scope],
    async () => {
      const unbilledSides = await listUnbilledSides(book, scope);
      return findCurrentRates(
        book,
        unbilledSides.filter(({ hasRate }) => !hasRate),
      );
    },
  );
  const dealCount = new Set(sides.map(({ dealId }) => dealId)).size;
  const apply = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('unrated.confirm', counted(dealCount)),
      message: t('unrated.message'),
      confirmLabel: t('unrated.apply'),
    });
    if (!isConfirmed) return;
    const count = await applyCurrentRates(book, sides, begin());
    toast({ message: t('unpriced.applied', { count }) });
  });

  if (dealCount === 0 || isPlaceholderData) return null;
  if (apply.busy && done > 0) return <ProgressBar label={t('unrated.apply')} value={done} />;
  return (
    <Banner
      tone="warning"
      message={t('unrated.title', counted(dealCount))}
      action={{ label: t('unrated.apply'), onPress: apply.run, busy: apply.busy }}
    />
  );
}
