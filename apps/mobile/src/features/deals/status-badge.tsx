import type { DealStatus } from '@dealbook/domain/deals/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme/colors';

const TONES: Record<DealStatus, Tone> = {
  open: 'warning',
  confirmed: 'info',
  delivered: 'success',
  cancelled: 'neutral',
};

export function StatusBadge({ status }: { status: DealStatus }): ReactNode {
  const { t } = useTranslation('deals');
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}
