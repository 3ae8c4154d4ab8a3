import { filterFromParams } from '@dealbook/book/deals/deal-filter';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen/screen';
import { AfterRestore } from '../sync/after-restore';
import { DealsExport } from './deals-export';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('export');
  const filter = filterFromParams(useLocalSearchParams());
  return (
    <Screen title={t('title')} back="/">
      <AfterRestore>
        <DealsExport filter={filter} />
      </AfterRestore>
    </Screen>
  );
}
