import type { BillHead } from '@dealbook/domain/bills/bill';
import { taxName } from '@dealbook/domain/bills/tax';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { FactRow } from '../../ui/fact-row';
import { FittedAmount } from '../../ui/fitted-amount';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { usePeriodName } from '../reports/use-period-name';

interface BillTotalsProps {
  head: BillHead;
  badges?: ReactNode;
  /** Further facts. */
  children?: ReactNode;
}

export function BillTotals({ head, badges, children }: BillTotalsProps): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'bill' });
  const period = usePeriodName()({ from: head.periodFrom, to: head.periodTo });
  return (
    <Card role="group" aria-label={t('total')}>
      <Stack>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="heading">{head.party.name}</Text>
          {badges}
        </Row>
        <FittedAmount text={formatRupees(head.totalPaise)} />
      </Stack>
      <Divider />
      <FactRow label={t('period')} value={period} />
      <FactRow label={t('brokerage')} value={formatRupees(head.brokeragePaise)} />
      {head.taxes.map((tax) => (
        <FactRow key={tax.name} label={taxName(tax)} value={formatRupees(tax.paise)} />
      ))}
      {children}
    </Card>
  );
}
