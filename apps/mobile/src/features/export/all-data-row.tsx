import { bookWorkbook } from '@dealbook/book/export/export-book';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useSyncStatus } from '../session/book-context';
import { useExport } from './use-export';

export function AllDataRow(): ReactNode {
  const { t } = useTranslation(['export', 'sync']);
  const { restore } = useSyncStatus();
  const { run, busy, done } = useExport(bookWorkbook);
  const state = busy
    ? t('allData.writing', { percent: Math.round(done * 100) })
    : t('allData.summary');
  return (
    <ListRow
      icon={HardDriveDownload}
      title={t('allData.title')}
      subtitle={restore ? t('sync:restore.arriving') : state}
      disabled={Boolean(restore)}
      trailing={null}
      onPress={run}
    />
  );
}
