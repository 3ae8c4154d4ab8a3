import type { Deal } from '@dealbook/domain/deals/deal';
import type { NamedDeal } from '@dealbook/domain/deals/named-deal';
import { dealValue, isTotalHidden } from '@dealbook/domain/deals/value';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../i18n/use-dates';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { FactRow } from '../../../ui/fact-row';
import { FittedAmount } from '../../../ui/fitted-amount';
import { Stack } from '../../../ui/layout';
import { SplitRow } from '../../../ui/split-row';
import { Text } from '../../../ui/text';
import { useBook } from '../../session/book-context';
import { StatusBadge } from '../status-badge';
import { useDealWords } from '../use-deal-words';

export function TermsCard({ deal }: { deal: NamedDeal }): ReactNode {
  const { t } = useTranslation('deals');
  const { ownerRole } = useBook().membership.workspace;
  const dates = useDates();
  const words = useDealWords();
  return (
    <Card>
      <SplitRow align="baseline" trailing={<StatusBadge status={deal.status} />}>
        <Text selectable role="heading" aria-level={2} variant="title">
          {words.goods(deal)}
        </Text>
      </SplitRow>
      <Text selectable>{words.bargain(deal)}</Text>
      <Total deal={deal} />
      <Divider />
      <FactRow label={t('detail.date')} value={dates.full(deal.dealDate)} />
      <FactRow label={t('detail.delivery')} value={deal.deliveryTerms} />
      <FactRow label={t('detail.payment')} value={deal.paymentTerms} />
      <FactRow label={t(`side.${ownerRole}`)} value={deal.parties[ownerRole]?.name} />
      <FactRow label={t('detail.reference')} value={deal.reference} />
      {deal.notes !== null && (
        <Stack>
          <Text color="muted">{t('detail.notes')}</Text>
          <Text selectable>{deal.notes}</Text>
        </Stack>
      )}
    </Card>
  );
}

function Total({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation('deals');
  if (isTotalHidden(deal)) return null;
  const paise = dealValue(deal);
  return (
    <Stack accessible>
      <FittedAmount
        selectable
        color={paise === null ? 'muted' : 'text'}
        text={paise === null ? '—' : formatRupees(paise)}
      />
      <Text variant="caption" color="muted">
        {t(paise === null ? 'detail.needsWeight' : 'detail.total')}
      </Text>
    </Stack>
  );
}
