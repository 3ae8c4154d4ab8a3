import { dismissNotices, openNotices } from '@dealbook/book/sync/notices';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import type { Notice } from '@dealbook/domain/sync/notice';
import { router, usePathname } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { useAction } from '../../ui/form/use-action';
import { NoticeLine } from '../../ui/notice-line';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';

interface Notices {
  /** One for each row and kind, however often it happened. */
  notices: Notice[];
  dismiss: (notice: Notice) => void;
}

function matterOf({ kind, rowId }: Notice): string {
  return `${kind} ${rowId}`;
}

function useNotices(): Notices {
  const book = useBook();
  const { data: open = [] } = useBookQuery(['notices'], openNotices);
  const dismiss = useAction((notice: Notice) =>
    dismissNotices(
      book,
      open.flatMap((other) => (matterOf(other) === matterOf(notice) ? other.id : [])),
    ),
  );
  const byMatter = new Map(open.map((notice) => [matterOf(notice), notice]));
  return { notices: [...byMatter.values()], dismiss: dismiss.run };
}

function topicOf({ kind, tableName }: Notice): 'renumbered' | 'deal' | 'contact' | 'other' {
  if (kind === 'renumbered') return kind;
  if (tableName === dealsTable.name) return 'deal';
  return tableName === contactsTable.name ? 'contact' : 'other';
}

/** The oldest open notice, leading to its deal. A deal that is in front shows its own. */
export function ServerNoticeLine(): ReactNode {
  const { t } = useTranslation('sync');
  const { notices, dismiss } = useNotices();
  const pathname = usePathname();
  const [first, ...later] = notices.filter(({ rowId }) => pathname !== `/deals/${rowId}`);
  if (!first) return null;
  const topic = topicOf(first);
  const notice = t(`notice.${topic}`);
  const place = topic === 'contact' ? 'contacts' : 'deals';
  return (
    <NoticeLine
      tone="info"
      icon={ArrowLeftRight}
      message={later.length > 0 ? t('notice.more', { notice, count: later.length }) : notice}
      onPress={() => (topic === 'other' ? dismiss(first) : router.push(`/${place}/${first.rowId}`))}
      onDismiss={() => dismiss(first)}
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
        title={t(`notice.${topicOf(notice)}`)}
        message={t(`notice.why.${notice.kind}`)}
        action={{ label: t('common:dismiss'), onPress: () => dismiss(notice) }}
      />
    ));
}
