import { countMarked, MOST_LISTED } from '@dealbook/book/sending/to-send';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/chip';
import { useSyncStatus } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';

function bounded(count: number): { number: string } {
  return { number: count < MOST_LISTED ? String(count) : `${MOST_LISTED - 1}+` };
}

/** For the deals list: each chip shows only while there is something behind it. */
export function SendingChips(): ReactNode {
  const { t } = useTranslation('sharing');
  const { restore } = useSyncStatus();
  const { data } = useBookQuery(['markedCounts'], countMarked, { enabled: !restore });
  if (restore || !data) return null;
  return (
    <>
      {data.disputed > 0 && (
        <Chip
          icon={TriangleAlert}
          label={t('disputes.chip', bounded(data.disputed))}
          onPress={() => router.push('/disputed')}
        />
      )}
      {data.needsSending > 0 && (
        <Chip
          label={t('toSend.chip', bounded(data.needsSending))}
          onPress={() => router.push('/to-send')}
        />
      )}
    </>
  );
}
