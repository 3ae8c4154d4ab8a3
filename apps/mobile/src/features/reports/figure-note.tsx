import type { FigureLine } from '@dealbook/book/reports/figure-lines';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useQuantityWords } from '../deliveries/use-quantity-words';

export function PendingNote({ deal, pendingMilli }: FigureLine): ReactNode {
  const { t } = useTranslation(['reports', 'deliveries']);
  const inWords = useQuantityWords(deal);
  const done = 1 - pendingMilli / deal.quantityMilli;
  return (
    <Row gap="md">
      <Text variant="strong">{t('line.pending', { quantity: inWords(pendingMilli) })}</Text>
      <Stack grow aria-hidden>
        {done > 0 && <ProgressBar label={t('deliveries:progress.label')} value={done} />}
      </Stack>
    </Row>
  );
}

export function AmountsNote({ deal, quantityMilli, value, brokerage }: FigureLine): ReactNode {
  const { t } = useTranslation('reports');
  const inWords = useQuantityWords(deal);
  const worth = value === null ? t('line.noValue') : formatRupees(value);
  const isContract = quantityMilli === null || quantityMilli === deal.quantityMilli;
  return (
    <Row wrap align="baseline" justify="space-between" style={{ rowGap: 0 }}>
      <Text variant="strong" color={value === null ? 'warning' : 'text'}>
        {isContract ? worth : t('line.closed', { worth, quantity: inWords(quantityMilli) })}
      </Text>
      {brokerage > 0 && (
        <Text variant="label" color="accent" figures>
          {t('line.brokerage', { amount: formatRupees(brokerage) })}
        </Text>
      )}
    </Row>
  );
}
