import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { NoticeLine } from '../../ui/notice-line';
import { useSyncStatus } from '../session/book-context';
import { RestoreProgress } from './restore-progress';
import { ServerNoticeLine } from './server-notices';
import { useSyncCondition } from './sync-condition';

/** What every screen's header says about syncing: nothing, while all is well. */
export function HeaderNotices(): ReactNode {
  const { trouble, restore } = useSyncStatus();
  const { name, line, icon, tone } = useSyncCondition();
  const isExplained = usePathname() === '/sync';
  return (
    <>
      {(trouble !== null || name === 'refused') && !isExplained && (
        <NoticeLine message={line} icon={icon} tone={tone} onPress={() => router.push('/sync')} />
      )}
      {restore && (
        <Stack paddingX="lg" paddingY="sm">
          <RestoreProgress {...restore} />
        </Stack>
      )}
      <ServerNoticeLine />
    </>
  );
}
