import { formatRupees } from '@dealbook/domain/numbers/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useOpenAccounts } from './use-open-accounts';

export function ToCollectRow(): ReactNode {
  const { t } = useTranslation('receipts');
  const { query, due } = useOpenAccounts();
  return (
    <ListRow
      title={t('title')}
      value={query.data && formatRupees(due)}
      onPress={() => router.push('/collect')}
    />
  );
}
