import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLasting } from '../../ui/use-lasting';
import { WaitNote } from '../../ui/wait-note';
import { useIsAddingUp } from './use-totals-query';

const NOTICEABLE_MS = 400;

/** Totals over years of deals take seconds, during which the earlier figures stay on the screen. */
export function AddingUp(): ReactNode {
  const { t } = useTranslation('reports');
  const isSlow = useLasting(useIsAddingUp(), NOTICEABLE_MS);
  return isSlow && <WaitNote message={t('addingUp')} />;
}
