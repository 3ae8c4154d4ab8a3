import type { Deal } from '@dealbook/domain/deals/deal';
import { nextStatuses } from '@dealbook/domain/deals/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import { useBook } from '../../session/book-context';
import { useStatusChange } from '../use-status-change';

export function StatusSteps({ deal }: { deal: Deal }): ReactNode {
  const { t } = useTranslation('deals');
  const change = useStatusChange(deal);
  const steps = nextStatuses(useBook().membership.role, deal.status);
  if (steps.length === 0) return null;
  return (
    <Columns>
      {steps.map((status) => (
        <Button
          key={status}
          variant={status === 'cancelled' ? 'outline' : 'secondary'}
          label={t(`step.${status}`)}
          busy={change.busy}
          onPress={() => change.run(status)}
        />
      ))}
    </Columns>
  );
}
