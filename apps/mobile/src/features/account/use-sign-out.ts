import { hasUnofferedRows } from '@dealbook/book/session/recovery';
import { countUnsent } from '@dealbook/book/sync/sync-status';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../ui/form/use-action';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { useBook, useSync } from '../session/book-context';
import { useSession } from '../session/session-context';

/** Always asks for confirmation: signing in again takes an e-mailed code and a full restore. */
export function useSignOut(): Action<[]> {
  const { t } = useTranslation('account');
  const book = useBook();
  const sync = useSync();
  const session = useSession();
  const confirm = useConfirm();

  async function getDataLossWarning(): Promise<{ title: string; message: string } | null> {
    if (await hasUnofferedRows({ book, sync })) {
      return { title: t('signOut.lost.title'), message: t('signOut.lost.message') };
    }
    const count = await countUnsent(book.db);
    if (count === 0) return null;
    return { title: t('signOut.unsent.title', { count }), message: t('signOut.unsent.message') };
  }

  return useAction(async () => {
    const warning = await getDataLossWarning();
    const isConfirmed = await confirm({
      ...(warning ?? { title: t('signOut.sent.title'), message: t('signOut.sent.message') }),
      confirmLabel: t(warning ? 'signOut.unsent.confirm' : 'signOut.sent.confirm'),
      cancelLabel: t('signOut.stay'),
      danger: warning !== null,
    });
    if (isConfirmed) await session.signOut();
  });
}
