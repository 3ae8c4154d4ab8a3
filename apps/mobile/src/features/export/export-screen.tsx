import { filterFromParams } from '@dealbook/book/deals/deal-filter';
import { mayBill } from '@dealbook/domain/bills/draft';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen/screen';
import { useBook } from '../session/book-context';
import { AfterRestore } from '../sync/after-restore';
import { DealsExport } from './deals-export';
import { RegisterExport } from './register-export';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('export');
  const { membership } = useBook();
  const filter = filterFromParams(useLocalSearchParams());
  return (
    <Screen title={t('title')} back="/">
      <AfterRestore>
        <DealsExport filter={filter} />
        {mayBill(membership) && <RegisterExport />}
      </AfterRestore>
    </Screen>
  );
}
