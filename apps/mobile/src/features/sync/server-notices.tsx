import { readNamedDeals } from '@dealbook/book/deals/named-deals';
import { router, usePathname } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { NoticeLine } from '../../ui/notice-line';
import { useDealWords } from '../deals/use-deal-words';
import { useBookQuery } from '../session/use-book-query';
import { useNotices } from './use-notices';

/** One notice leads to its deal, and several to their list. A deal that is open shows its own. */
export function ServerNoticeLine(): ReactNode {
  const { t } = useTranslation('sync');
  const { notices, dismiss } = useNotices();
  const pathname = usePathname();
  const [first, ...later] = notices.filter(({ rowId }) => pathname !== `/deals/${rowId}`);
  if (!first) return null;
  const several = later.length > 0;
  return (
    <NoticeLine
      tone="info"
      icon={ArrowLeftRight}
      message={
        several ? t('notice.more', { notice: first.title, count: later.length }) : first.title
      }
      onPress={() => router.push(several || !first.path ? '/sync' : first.path)}
      onDismiss={() => dismiss([first, ...later])}
    />
  );
}

export function DealNotices({ dealId }: { dealId: string }): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { notices, dismiss } = useNotices();
  return notices
    .filter(({ rowId }) => rowId === dealId)
    .map((notice) => (
      <Banner
        key={notice.id}
        icon={ArrowLeftRight}
        title={notice.title}
        message={t(`notice.why.${notice.kind}`)}
        action={{ label: t('common:dismiss'), onPress: () => dismiss([notice]) }}
      />
    ));
}

export function NoticesCard(): ReactNode {
  const { t } = useTranslation('sync');
  const words = useDealWords();
  const { notices, dismiss } = useNotices();
  const ids = notices.map(({ rowId }) => rowId);
  const { data: deals = [] } = useBookQuery(['noticedDeals', ids], (book) =>
    readNamedDeals(book, ids),
  );
  if (notices.length === 0) return null;
  const names = new Map(
    deals.map((deal) => [deal.id, `${words.number(deal)} ${words.goods(deal)}`]),
  );
  return (
    <RowsCard>
      {notices.map(({ id, rowId, title, path }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={names.get(rowId)}
          onPress={path ? () => router.push(path) : undefined}
        />
      ))}
      <Button variant="text" label={t('notice.dismissAll')} onPress={() => dismiss(notices)} />
    </RowsCard>
  );
}
