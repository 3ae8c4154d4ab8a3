import { dismissNotices, openNotices } from '@dealbook/book/sync/notices';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import type { Notice } from '@dealbook/domain/sync/notice';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../ui/form/use-action';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';

interface WordedNotice extends Notice {
  title: string;
  /** The address of its deal or contact. */
  path: string | null;
}

interface Notices {
  /** One for each row and kind, however often it happened. */
  notices: WordedNotice[];
  dismiss: (notices: readonly Notice[]) => void;
}

function matterOf({ kind, rowId }: Notice): string {
  return `${kind} ${rowId}`;
}

function topicOf({ kind, tableName }: Notice): 'renumbered' | 'deal' | 'contact' | 'other' {
  if (kind === 'renumbered') return kind;
  if (tableName === dealsTable.name) return 'deal';
  return tableName === contactsTable.name ? 'contact' : 'other';
}

export function useNotices(): Notices {
  const { t } = useTranslation('sync');
  const book = useBook();
  const { data: open = [] } = useBookQuery(['notices'], openNotices);
  const dismiss = useAction((chosen: readonly Notice[]) => {
    const matters = new Set(chosen.map(matterOf));
    const ids = open.flatMap((notice) => (matters.has(matterOf(notice)) ? notice.id : []));
    return dismissNotices(book, ids);
  });

  function worded(notice: Notice): WordedNotice {
    const topic = topicOf(notice);
    const path = topic === 'other' ? null : `/${notice.tableName}/${notice.rowId}`;
    return { ...notice, title: t(`notice.${topic}`), path };
  }

  const byMatter = new Map(open.map((notice) => [matterOf(notice), notice]));
  return { notices: Array.from(byMatter.values(), worded), dismiss: dismiss.run };
}
