import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useAction } from '../../ui/form/use-action';
import { IconTile } from '../../ui/icon-tile';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useSync, useSyncStatus } from '../session/book-context';
import { RecoveryCard } from './recovery-card';
import { RefusedChanges } from './refused-changes';
import { NoticesCard } from './server-notices';
import { useSyncCondition } from './sync-condition';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const dates = useDates();
  const { syncedAt, trouble } = useSyncStatus();
  const { icon, tone, line, advice } = useSyncCondition();
  const syncNow = useAction(useSync().syncNow);
  return (
    <Screen title={t('title')} back="/">
      <Card gap="md">
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          <Stack grow role="status">
            <Text variant="heading">{line}</Text>
            {syncedAt !== null && (
              <Text variant="caption" color="muted">
                {t('lastSynced', { moment: dates.moment(syncedAt) })}
              </Text>
            )}
          </Stack>
        </Row>
        <Text color="muted">{advice}</Text>
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('syncNow')}
          onPress={syncNow.run}
          busy={syncNow.busy}
        />
      </Card>
      {trouble === 'not_member' && <RecoveryCard />}
      <RefusedChanges />
      <NoticesCard />
    </Screen>
  );
}
