import { applyCurrentRates } from '@dealbook/book/brokerage/apply-rates';
import { setBilledElsewhere } from '@dealbook/book/deals/change-deal';
import { mayBill } from '@dealbook/domain/bills/draft';
import { dealBrokerage, type SideBrokerage } from '@dealbook/domain/brokerage/brokerage';
import { formatBrokerageRate } from '@dealbook/domain/brokerage/rate-words';
import type { Deal } from '@dealbook/domain/deals/deal';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Toggle } from '../../ui/fields/toggle';
import { useAction } from '../../ui/form/use-action';
import { Stack } from '../../ui/layout';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useDeliveries } from '../deliveries/use-deliveries';
import { useBook } from '../session/book-context';
import { usePresentRate } from './use-present-rate';

/** Out of sight until the deal has a rate, or there is one that it could take. */
export function BrokerageCard({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation('brokerage');
  const { membership } = useBook();
  const { ownerRole } = membership.workspace;
  const deliveries = useDeliveries(deal.id);
  const sides = deliveries ? dealBrokerage(deal, deliveries, ownerRole) : [];
  const usual = {
    seller: usePresentRate('seller', deal.brokerId ?? deal.sellerId),
    buyer: usePresentRate('buyer', deal.brokerId ?? deal.buyerId),
  };
  if (!sides.some(({ side, rate }) => rate ?? usual[side])) return null;
  return (
    <Card role="group" aria-label={t('title')} paddingY="md">
      <Text role="heading" aria-level={2} variant="heading">
        {t('title')}
      </Text>
      {sides.map((each) => (
        <SideRow key={each.side} deal={deal} usual={usual[each.side]} {...each} />
      ))}
      {deal.imported && mayBill(membership) && <BilledElsewhereToggle deal={deal} />}
    </Card>
  );
}

function BilledElsewhereToggle({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation('brokerage');
  const book = useBook();
  const save = useAction((value: boolean) => setBilledElsewhere(book, deal, value));
  return <Toggle label={t('billedElsewhere')} value={deal.billedElsewhere} onChange={save.run} />;
}

interface SideRowProps extends SideBrokerage {
  deal: Deal;
  usual: SideBrokerage['rate'];
}

function SideRow({ deal, usual, side, partyId, rate, amount }: SideRowProps): ReactNode {
  const { t } = useTranslation('brokerage');
  const language = useLanguage();
  const book = useBook();
  const apply = useAction(() => applyCurrentRates(book, [{ dealId: deal.id, side, partyId }]));
  const isKnown = typeof amount === 'number';
  const payer = side === book.membership.workspace.ownerRole ? 'own' : side;
  const amountOrAction =
    !rate && usual ? (
      <Button
        variant="text"
        label={t('apply', { rate: formatBrokerageRate(usual, deal.quantityUnit, language) })}
        onPress={apply.run}
      />
    ) : (
      <Text selectable variant="strong" figures>
        {isKnown ? formatRupees(amount) : '—'}
      </Text>
    );
  return (
    <SplitRow trailing={amountOrAction}>
      <Stack accessible>
        <Text>{t(`pays.${payer}`)}</Text>
        <Text variant="caption" color={isKnown ? 'muted' : 'warning'}>
          {rate ? formatBrokerageRate(rate, deal.quantityUnit, language) : t('noRate')}
          {rate && !isKnown && ` · ${t(`notComputable.${rate.basis}`)}`}
        </Text>
      </Stack>
    </SplitRow>
  );
}
