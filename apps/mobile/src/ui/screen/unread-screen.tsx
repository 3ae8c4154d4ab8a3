import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../empty-state';
import type { HeaderProps } from './header';
import { Screen } from './screen';

interface UnreadScreenProps extends HeaderProps {
  query: { isError: boolean; isSuccess: boolean; refetch: () => unknown };
  /** What to say when the read found nothing. */
  missing: string;
}

/** Stands for a screen whose subject is still being read, could not be read, or is not there. */
export function UnreadScreen({ query, missing, ...header }: UnreadScreenProps): ReactNode {
  const { t } = useTranslation();
  const retry = { label: t('tryAgain'), onPress: () => void query.refetch() };
  return (
    <Screen {...header}>
      {query.isSuccess && <EmptyState icon={SearchX} tone="neutral" title={missing} />}
      {query.isError && (
        <EmptyState icon={CircleAlert} tone="danger" title={t('crash.title')} action={retry} />
      )}
    </Screen>
  );
}
