import { queuedChanges } from '@dealbook/book/queue/pending-changes';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { useSyncStatus } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { useNoticeableWait } from './use-noticeable-wait';

/** Marks a list row whose change was refused or is still waiting. */
export function QueueMark({ rowId }: { rowId: string }): ReactNode {
  const { refused } = useSyncStatus();
  const waiting = useNoticeableWait();
  // The key keeps a recycled row from showing the mark of the row that it was before.
  return (waiting || refused > 0) && <Mark key={rowId} rowId={rowId} waiting={waiting} />;
}

function Mark({ rowId, waiting }: { rowId: string; waiting: boolean }): ReactNode {
  const { t } = useTranslation('sync');
  const { data: queued = [] } = useBookQuery(['queued', rowId], ({ db }) =>
    queuedChanges(db, [rowId]),
  );
  const refusal = queued.find((change) => change.refusal)?.refusal;
  if (refusal) return <Badge label={t(`refusal.${refusal}`)} tone="danger" />;
  if (!waiting || queued.length === 0) return null;
  return (
    <Stack accessible role="img" aria-label={t('unsynced')}>
      <Icon icon={CloudUpload} color="muted" size={16} />
    </Stack>
  );
}
