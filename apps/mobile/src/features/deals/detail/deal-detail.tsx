import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen/screen';
import { BrokerageCard } from '../../brokerage/brokerage-card';
import { DeliveriesCard } from '../../deliveries/deliveries-card';
import { HistoryButton } from '../../history/history-button';
import { PartiesCard } from '../../sharing/parties-card';
import { AfterRestore } from '../../sync/after-restore';
import { RefusedChanges } from '../../sync/refused-changes';
import { DealNotices } from '../../sync/server-notices';
import { Authorship } from './authorship';
import { DeleteDeal } from './delete-deal';
import { StatusSteps } from './status-steps';
import { TermsCard } from './terms-card';

export function DealDetail({ deal }: { deal: NamedDeal }): ReactNode {
  const { t } = useTranslation(['deals', 'common']);
  const { id, dealNo } = deal;
  return (
    <Screen
      title={dealNo === null ? t('pendingNumber') : t('detail.numbered', { dealNo })}
      back="/"
      actions={
        <>
          <Button
            variant="text"
            label={t('detail.repeat')}
            onPress={() => router.push(`/deals/new?repeat=${id}`)}
          />
          <Button
            variant="text"
            label={t('common:edit')}
            onPress={() => router.push(`/deals/${id}/edit`)}
          />
        </>
      }
    >
      <DealNotices dealId={id} />
      <RefusedChanges dealId={id} />
      <TermsCard deal={deal} />
      <PartiesCard deal={deal} />
      <StatusSteps deal={deal} />
      <AfterRestore silent>
        <DeliveriesCard deal={deal} />
        <BrokerageCard deal={deal} />
      </AfterRestore>
      <Row>
        <Authorship deal={deal} />
        <HistoryButton dealId={id} />
      </Row>
      <DeleteDeal deal={deal} />
    </Screen>
  );
}
