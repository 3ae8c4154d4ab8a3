import type { DealCursor } from '@dealbook/book/deals/list-deals';
import { listDisputed } from '@dealbook/book/sending/to-send';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen/screen';
import { DealList } from '../deals/deal-list';
import { usePagedBookQuery } from '../session/use-book-query';
import { AfterRestore } from '../sync/after-restore';

export function DisputedScreen(): ReactNode {
  const { t } = useTranslation('sharing');
  const query = usePagedBookQuery(['disputed'], async (book, after: DealCursor | null) => {
    const { deals, next } = await listDisputed(book, after);
    return { rows: deals, next };
  });
  return (
    <Screen title={t('disputes.title')} back="/" body="fixed">
      <AfterRestore>
        <DealList
          deals={query.rows}
          query={query}
          onEndReached={query.loadMore}
          empty={{ icon: CheckCheck, title: t('disputes.empty'), message: t('disputes.emptyHint') }}
        />
      </AfterRestore>
    </Screen>
  );
}
