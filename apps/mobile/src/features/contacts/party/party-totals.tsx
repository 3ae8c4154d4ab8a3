import { partyTotals } from '@dealbook/book/contacts/party-totals';
import { formatQuantity } from '@dealbook/domain/deals/unit-words';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { Card } from '../../../ui/card';
import { FittedAmount } from '../../../ui/fitted-amount';
import { Text } from '../../../ui/text';
import { useTotalsQuery } from '../../reports/use-totals-query';

export function PartyTotals({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation('contacts');
  const language = useLanguage();
  const totals = useTotalsQuery(['partyTotals', contactId], (book) => partyTotals(book, contactId));
  return totals.data?.map(({ side, deals, quantities, valuePaise, unvalued }) => (
    <Card key={side} gap="xs">
      <Text variant="caption" color="muted">
        {`${t(`party.side.${side}`)} · ${t('party.count', { count: deals })}`}
      </Text>
      <FittedAmount variant="title" text={unvalued === deals ? '—' : formatRupees(valuePaise)} />
      <Text>{quantities.map((quantity) => formatQuantity(quantity, language)).join(' · ')}</Text>
      {unvalued > 0 && (
        <Text variant="caption" color="warning">
          {t('party.unvalued', { count: unvalued })}
        </Text>
      )}
    </Card>
  ));
}
