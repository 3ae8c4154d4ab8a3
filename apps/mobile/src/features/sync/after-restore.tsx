import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { useSyncStatus } from '../session/book-context';

interface AfterRestoreProps {
  /** Shows nothing meanwhile, for a chip or a single figure. */
  silent?: boolean;
  children: ReactNode;
}

/** Holds back whatever would be wrong on part of the book: exports, totals, bills. */
export function AfterRestore({ silent, children }: AfterRestoreProps): ReactNode {
  const { t } = useTranslation('sync');
  const { restore } = useSyncStatus();
  if (!restore) return children;
  if (silent) return null;
  return (
    <EmptyState icon={CloudDownload} title={t('restore.arriving')} message={t('restore.wait')} />
  );
}
