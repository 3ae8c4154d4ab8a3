import { readNamedDeals } from '@dealbook/book/deals/named-deals';
import { router, useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen/screen';
import { useBookQuery } from '../../session/use-book-query';
import { AfterRestore } from '../../sync/after-restore';
import { DealDetail } from './deal-detail';

export function DealScreen(): ReactNode {
  const { t } = useTranslation(['deals', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBookQuery(['dealDetail', id], (book) => readNamedDeals(book, [id]));
  const deal = query.data?.[0];
  if (deal && !deal.deleted) return <DealDetail key={deal.id} deal={deal} />;

  const absence = deal ? 'deleted' : 'unknown';
  const reason = query.isError ? 'failed' : absence;
  const retry = { label: t('common:tryAgain'), onPress: () => void query.refetch() };
  const home = { label: t('common:goHome'), onPress: () => router.dismissTo('/') };
  return (
    <Screen title={t('detail.title')} back="/">
      {!query.isPending && (
        <AfterRestore>
          <EmptyState
            icon={FileQuestionMark}
            tone="neutral"
            title={t(`gone.${reason}.title`)}
            message={t(`gone.${reason}.message`)}
            action={query.isError ? retry : home}
          />
        </AfterRestore>
      )}
    </Screen>
  );
}
