import type { Deal } from '@dealbook/domain/deals/deal';
import type { SendingMarks } from '@dealbook/domain/sending/marks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { useSyncStatus } from '../session/book-context';

/** For a deal's row in a list. */
export function SendingMark({ deal }: { deal: Deal & Partial<SendingMarks> }): ReactNode {
  const { t } = useTranslation('sharing');
  // A restore brings the deals before their sends.
  if (useSyncStatus().restore) return null;
  if (deal.disputed) return <Badge tone="danger" label={t('mark.disputed')} />;
  if (!deal.needsSending) return null;
  return (
    <Text variant="label" color="warning">
      {t('mark.notSent')}
    </Text>
  );
}
