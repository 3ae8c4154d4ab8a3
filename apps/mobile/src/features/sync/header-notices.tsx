import { router, usePathname, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { NoticeLine } from '../../ui/notice-line';
import { useIsWide } from '../../ui/use-is-wide';
import { useSyncStatus } from '../session/book-context';
import { FailedReadLine } from './failed-read-line';
import { RestoreProgress } from './restore-progress';
import { ServerNoticeLine } from './server-notices';
import { useSyncCondition } from './sync-condition';

/** What every screen's header says about syncing: nothing, while all is well. */
export function HeaderNotices(): ReactNode {
  const { trouble, restore } = useSyncStatus();
  const { name, line, icon, tone } = useSyncCondition();
  const isExplained = usePathname() === '/sync';
  const onTab = useSegments().includes('(tabs)');
  const wide = useIsWide();
  // A weak signal comes and goes, and a form must not jump under the thumb each time.
  const canWait = name === 'offline' || name === 'refused';
  const isWorthSaying = canWait ? onTab || wide : trouble !== null;
  return (
    <>
      {isWorthSaying && !isExplained && (
        <NoticeLine message={line} icon={icon} tone={tone} onPress={() => router.push('/sync')} />
      )}
      <FailedReadLine />
      {restore && (
        <Stack paddingX="lg" paddingY="sm">
          <RestoreProgress {...restore} />
        </Stack>
      )}
      {!isExplained && <ServerNoticeLine />}
    </>
  );
}
