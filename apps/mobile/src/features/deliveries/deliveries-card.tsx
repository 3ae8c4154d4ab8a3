import type { Deal } from '@dealbook/domain/deals/deal';
import { unitPlural } from '@dealbook/domain/deals/unit-words';
import { isCounted } from '@dealbook/domain/deals/units';
import type { Delivery } from '@dealbook/domain/deliveries/delivery';
import { deliveredGoods } from '@dealbook/domain/deliveries/goods';
import { formatWeight } from '@dealbook/domain/deliveries/weighing';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Divider } from '../../ui/divider';
import { FactRow } from '../../ui/fact-row';
import { Stack } from '../../ui/layout';
import { useStatusChange } from '../deals/use-status-change';
import { DeliveryProgress } from './delivery-progress';
import { DeliveryRow } from './delivery-row';
import { useDeliveries } from './use-deliveries';

export function DeliveriesCard({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation(['deliveries', 'deals']);
  const deliveries = useDeliveries(deal.id);
  const change = useStatusChange(deal);
  const isCancelled = deal.status === 'cancelled';
  const hasAny = Boolean(deliveries?.length);
  if (!deliveries || (isCancelled && !hasAny)) return null;
  return (
    <Card role="group" aria-label={t('title')} gap="none" padding="none">
      <DeliveryProgress deal={deal} deliveries={deliveries} />
      {deliveries.map((delivery) => (
        <Fragment key={delivery.id}>
          <DeliveryRow deal={deal} delivery={delivery} />
          <Divider />
        </Fragment>
      ))}
      <Stack gap="md" padding="lg" style={!hasAny && { paddingTop: 0 }}>
        {hasAny && <DeliveredTotals deal={deal} deliveries={deliveries} />}
        {isCancelled ? (
          <Banner tone="warning" message={t('onCancelled')} />
        ) : (
          <Columns minWidth={140}>
            <Button
              variant="secondary"
              label={t('add')}
              onPress={() => router.push(`/deals/${deal.id}/delivery`)}
            />
            {hasAny && deal.status === 'open' && (
              <Button
                variant="secondary"
                label={t('deals:step.delivered')}
                onPress={() => change.run('delivered')}
              />
            )}
          </Columns>
        )}
      </Stack>
    </Card>
  );
}

function DeliveredTotals({ deal, deliveries }: { deal: Deal; deliveries: Delivery[] }): ReactNode {
  const { t } = useTranslation('deliveries');
  const language = useLanguage();
  const { quantityMilli, weightGrams, valuePaise } = deliveredGoods(deal, deliveries);
  return (
    <Stack gap="xs">
      {weightGrams !== null && isCounted(deal.quantityUnit) && (
        <FactRow label={t('weight')} value={formatWeight(weightGrams, deal, language)} />
      )}
      <FactRow
        strong
        label={t(deal.status === 'delivered' ? 'finalValue' : 'value')}
        value={valuePaise === null ? '—' : formatRupees(valuePaise)}
      />
      {quantityMilli === null && (
        <Banner
          tone="warning"
          message={t('otherUnit', { unit: unitPlural(deal.quantityUnit, language) })}
        />
      )}
    </Stack>
  );
}
