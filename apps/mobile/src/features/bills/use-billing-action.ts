import type { Billing } from '@dealbook/book/bills/issue-bills';
import { errorCode } from '@dealbook/domain/wire/errors';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { useAction, type Action } from '../../ui/form/use-action';
import { useBook, useSync } from '../session/book-context';

/** Work that needs the server. The screen shows its `problem`. */
export function useBillingAction(work: (billing: Billing) => Promise<void>): Action<[]> {
  const { t } = useTranslation('bills');
  const book = useBook();
  const { syncNow } = useSync();
  const { syncClient: client } = useServices();
  return useAction(() => work({ book, client, syncNow }), {
    inline: true,
    explain: (error) => (errorCode(error) === 'unreachable' ? t('needsConnection') : undefined),
  });
}
