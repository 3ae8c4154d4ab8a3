import { countToDeliver } from '@dealbook/book/deliveries/to-deliver';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/chip';
import { ListRow } from '../../ui/list-row';
import { useSyncStatus } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';

const MOST_COUNTED = 99;

function open(): void {
  router.push('/to-deliver');
}

function useCount(): { count: number; deals: string } {
  const count =
    useBookQuery(['countToDeliver'], (book) => countToDeliver(book, MOST_COUNTED + 1)).data ?? 0;
  return { count, deals: count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count) };
}

/** Hidden during a restore, when deals have arrived ahead of their deliveries. */
export function ToDeliverChip(): ReactNode {
  const { t } = useTranslation('deliveries');
  const { restore } = useSyncStatus();
  const { count, deals } = useCount();
  if (count === 0 || restore) return null;
  return <Chip label={t('toDeliver.chip', { deals })} onPress={open} />;
}

export function ToDeliverRow(): ReactNode {
  const { t } = useTranslation(['deliveries', 'reports']);
  const { count, deals } = useCount();
  const value =
    count > MOST_COUNTED ? t('toDeliver.manyDeals', { deals }) : t('reports:deals', { count });
  return <ListRow title={t('toDeliver.title')} value={value} onPress={open} />;
}
