import type { Deal } from '@dealbook/domain/deals/deal';
import type { Delivery } from '@dealbook/domain/deliveries/delivery';
import {
  deliveredQuantity,
  excessQuantity,
  pendingQuantity,
} from '@dealbook/domain/deliveries/goods';
import { groupDigits, plainDecimal } from '@dealbook/domain/numbers/decimal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useQuantityWords } from './use-quantity-words';

interface ProgressProps {
  deal: Deal;
  deliveries: readonly Delivery[];
}

function stageOf({
  deal,
  deliveries,
}: ProgressProps): 'excess' | 'pending' | 'cancelled' | 'closed' | 'complete' {
  if (excessQuantity(deal, deliveries) > 0) return 'excess';
  if (pendingQuantity(deal, deliveries) > 0) return 'pending';
  if (deal.status === 'cancelled') return 'cancelled';
  const isShort = deliveries.length > 0 && deliveredQuantity(deal, deliveries) < deal.quantityMilli;
  return isShort ? 'closed' : 'complete';
}

function bare(quantityMilli: number): string {
  return groupDigits(plainDecimal(quantityMilli, 3));
}

export function DeliveryProgress({ deal, deliveries }: ProgressProps): ReactNode {
  const { t } = useTranslation('deliveries');
  const inWords = useQuantityWords(deal);
  const stage = stageOf({ deal, deliveries });
  const delivered = deliveredQuantity(deal, deliveries);
  return (
    <Stack gap="sm" paddingX="lg" paddingY="md">
      <Row wrap justify="space-between" align="baseline">
        <Text role="heading" aria-level={2} variant="heading">
          {t('title')}
        </Text>
        <Text variant="caption" color={stage === 'excess' ? 'warning' : 'muted'}>
          {t(`progress.${stage}`, {
            contract: inWords(deal.quantityMilli),
            delivered: bare(delivered),
            pending: bare(pendingQuantity(deal, deliveries)),
            excess: inWords(excessQuantity(deal, deliveries)),
          })}
        </Text>
      </Row>
      {deliveries.length > 0 && (
        <ProgressBar label={t('progress.label')} value={delivered / deal.quantityMilli} />
      )}
    </Stack>
  );
}
