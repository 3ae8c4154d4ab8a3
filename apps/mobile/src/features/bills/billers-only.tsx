import { mayBill } from '@dealbook/domain/bills/draft';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen/screen';
import { useBook, useSyncStatus } from '../session/book-context';
import { AfterRestore } from '../sync/after-restore';

/** Wraps a whole screen of bills or receipts: it shows to a broker who has the whole book. */
export function BillersOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('bills');
  const isBiller = mayBill(useBook().membership);
  const { restore } = useSyncStatus();
  if (isBiller && !restore) return children;
  return (
    <Screen title={t('title')} back="/reports">
      <AfterRestore>
        <EmptyState icon={Lock} title={t('ownersOnly.title')} message={t('ownersOnly.message')} />
      </AfterRestore>
    </Screen>
  );
}
