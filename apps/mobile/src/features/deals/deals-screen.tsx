import { filterFromParams } from '@dealbook/book/deals/deal-filter';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { useIsWide } from '../../ui/use-is-wide';
import { DealsPane } from './deals-pane';

/** On a wide screen the desk holds the list, and this is the place beside it where a deal opens. */
export function DealsScreen(): ReactNode {
  const { t } = useTranslation('deals');
  const filter = filterFromParams(useLocalSearchParams());
  return useIsWide() ? (
    <EmptyState
      icon={FileText}
      tone="neutral"
      title={t('desk.title')}
      message={
        Platform.OS === 'web' ? `${t('desk.message')}\n${t('desk.keys')}` : t('desk.message')
      }
    />
  ) : (
    <DealsPane filter={filter} />
  );
}
