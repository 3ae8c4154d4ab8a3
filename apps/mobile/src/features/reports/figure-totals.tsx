import type { FigureFilter } from '@dealbook/book/reports/figure-filter';
import { tallyDeals } from '@dealbook/book/reports/tallies';
import { formatAmount, showsBrokerage } from '@dealbook/domain/reports/tally';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import { useTotalsQuery } from './use-totals-query';

export function FigureTotals({ filter }: { filter: FigureFilter }): ReactNode {
  const { t } = useTranslation('reports');
  const { role, workspace } = useBook().membership;
  const tally = useTotalsQuery(['figureTotals', filter], (book) => tallyDeals(book, filter)).data;
  if (!tally?.deals) return null;
  return (
    <Stack paddingX="lg">
      <Card role="group" aria-label={t('figure.totals')} gap="xs">
        <Text variant="heading">{t('deals', { count: tally.deals })}</Text>
        <FactRow
          strong
          label={t(`total.${workspace.ownerRole}`)}
          value={formatAmount(tally, 'value')}
        />
        {showsBrokerage(role, tally) && (
          <FactRow strong label={t('measure.brokerage')} value={formatAmount(tally, 'brokerage')} />
        )}
      </Card>
    </Stack>
  );
}
