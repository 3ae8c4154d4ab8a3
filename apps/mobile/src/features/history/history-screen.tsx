import { errorCode } from '@dealbook/domain/wire/errors';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblems } from '../../i18n/use-problems';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen/screen';
import { Spinner } from '../../ui/spinner';
import { HistoryEvent } from './history-event';
import { useDealHistory } from './use-deal-history';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation('history');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDealHistory(id);
  const dealNo = query.data?.dealNo;
  return (
    <Screen
      title={t('title')}
      subtitle={dealNo ? t('deal', { dealNo }) : undefined}
      back={`/deals/${id}`}
    >
      <Timeline query={query} />
    </Screen>
  );
}

function Timeline({ query }: { query: ReturnType<typeof useDealHistory> }): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const problems = useProblems();
  const { data, error, isPending, refetch } = query;
  const retry = { label: t('common:tryAgain'), onPress: () => void refetch() };
  if (isPending) return <Spinner label={t('common:loading')} />;
  if (error && !data) {
    const isOffline = ['unreachable', 'timeout'].includes(errorCode(error) ?? '');
    const words = isOffline
      ? { title: t('offline'), message: t('offlineHint') }
      : { title: t('failed'), message: problems.ofError(error) };
    return <EmptyState icon={CloudOff} tone="neutral" {...words} action={retry} />;
  }
  if (!data?.events.length) {
    return <EmptyState icon={Clock} title={t('empty')} message={t('emptyHint')} />;
  }
  return (
    <>
      {error && <Banner tone="warning" message={t('outdated')} action={retry} />}
      <Stack role="list" paddingY="sm">
        {data.events.map((event) => (
          <HistoryEvent key={event.id} event={event} names={data.names} />
        ))}
      </Stack>
    </>
  );
}
