import { countUnsent } from '@dealbook/book/sync/sync-status';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../ui/form/use-action';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { useBook } from '../session/book-context';
import { useSession } from '../session/session-context';

/** It always asks, because coming back takes an e-mailed code and a whole restore. */
export function useSignOut(): Action<[]> {
  const { t } = useTranslation('account');
  const book = useBook();
  const session = useSession();
  const confirm = useConfirm();
  return useAction(async () => {
    const count = await countUnsent(book.db);
    const kind = count > 0 ? 'unsent' : 'sent';
    const sure = await confirm({
      title: t(`signOut.${kind}.title`, { count }),
      message: t(`signOut.${kind}.message`),
      confirmLabel: t(`signOut.${kind}.confirm`),
      cancelLabel: t('signOut.stay'),
      danger: count > 0,
    });
    if (sure) await session.signOut();
  });
}
