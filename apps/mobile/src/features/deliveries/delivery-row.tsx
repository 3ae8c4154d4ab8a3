import type { Deal } from '@dealbook/domain/deals/deal';
import { formatQuantity } from '@dealbook/domain/deals/unit-words';
import type { Delivery } from '@dealbook/domain/deliveries/delivery';
import { deliveredGoods } from '@dealbook/domain/deliveries/goods';
import { formatWeight } from '@dealbook/domain/deliveries/weighing';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { RowFrame } from '../../ui/list-row';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { QueueMark } from '../sync/queue-mark';

export function DeliveryRow({ deal, delivery }: { deal: Deal; delivery: Delivery }): ReactNode {
  const { t } = useTranslation('deliveries');
  const dates = useDates();
  const language = useLanguage();
  const { id, deliveryDate, truckNo, billNo, netWeightGrams } = delivery;
  const { valuePaise } = deliveredGoods(deal, [delivery]);
  const details = [
    netWeightGrams && formatWeight(netWeightGrams, deal, language),
    billNo && t('bill', { billNo }),
  ];
  return (
    <RowFrame onPress={() => router.push(`/deals/${deal.id}/delivery?edit=${id}`)}>
      <SplitRow
        trailing={
          <Text variant="strong" figures>
            {formatQuantity(delivery, language)}
          </Text>
        }
      >
        <Text>{[dates.short(deliveryDate), truckNo].filter(Boolean).join(' · ')}</Text>
      </SplitRow>
      <SplitRow
        trailing={
          <>
            <QueueMark rowId={id} />
            {valuePaise !== null && (
              <Text variant="caption" color="muted" figures>
                {formatRupees(valuePaise)}
              </Text>
            )}
          </>
        }
      >
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </SplitRow>
    </RowFrame>
  );
}
