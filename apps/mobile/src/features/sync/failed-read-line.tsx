import { useQueryClient } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeLine } from '../../ui/notice-line';
import { failedReads } from '../session/failed-reads';

/** A card or a chip whose read has failed shows nothing, which would pass for "there are none". */
export function FailedReadLine(): ReactNode {
  const { t } = useTranslation('sync');
  const client = useQueryClient();
  const [reads] = useState(() => failedReads(client));
  return (
    useSyncExternalStore(reads.subscribe, reads.get) && (
      <NoticeLine message={t('unread')} icon={HardDrive} tone="danger" onPress={reads.retry} />
    )
  );
}
