import { createBookWorkbook } from '@dealbook/book/export/export-book';
import { ServiceError } from '@dealbook/domain/wire/errors';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { ListRow } from '../../ui/list-row';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { useSync, useSyncStatus } from '../session/book-context';
import { useExport } from './use-export';

export function AllDataRow(): ReactNode {
  const { t } = useTranslation(['export', 'sync']);
  const { restore } = useSyncStatus();
  const { syncNow } = useSync();
  const { syncClient } = useServices();
  const confirm = useConfirm();
  const { run, busy, done } = useExport(async (book, progress) => {
    await syncNow();
    try {
      return await createBookWorkbook(book, syncClient, progress);
    } catch (error) {
      if (!(error instanceof ServiceError)) throw error;
      const isConfirmed = await confirm({
        title: t('allData.noHistory.title'),
        message: t('allData.noHistory.message'),
        confirmLabel: t('allData.noHistory.confirm'),
      });
      return isConfirmed ? createBookWorkbook(book, null, progress) : null;
    }
  });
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
