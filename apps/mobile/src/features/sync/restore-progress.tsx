import type { RestoreProgress as Progress } from '@dealbook/book/sync/sync-state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export function RestoreProgress({ done, total }: Progress): ReactNode {
  const { t } = useTranslation('sync');
  const share = total > 0 ? Math.min(done / total, 1) : 0;
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text variant="label">{t('line.restoring')}</Text>
        <Text variant="caption" color="muted" figures>
          {`${Math.round(share * 100)}%`}
        </Text>
      </Row>
      <ProgressBar label={t('line.restoring')} value={share} />
    </Stack>
  );
}
