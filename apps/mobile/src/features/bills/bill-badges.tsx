import type { IssuedBill } from '@dealbook/book/bills/read-bills';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';

const TONES = {
  cancelled: 'neutral',
  paid: 'success',
  partPaid: 'info',
  unpaid: 'warning',
} as const;

function stateOf({ bill, duePaise }: IssuedBill): keyof typeof TONES {
  if (bill.cancelledAt !== null) return 'cancelled';
  if (duePaise === 0) return 'paid';
  return duePaise < bill.totalPaise ? 'partPaid' : 'unpaid';
}

export function BillBadges({ issued }: { issued: IssuedBill }): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'state' });
  const state = stateOf(issued);
  return (
    <Row wrap gap="xs">
      {issued.clashes && <Badge tone="danger" label={t('clashes')} />}
      {issued.changed.size > 0 && <Badge tone="danger" label={t('changed')} />}
      <Badge tone={TONES[state]} label={t(state)} />
    </Row>
  );
}
