import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../ui/screen/message-screen';
import { useGoHome } from './use-go-home';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const goHome = useGoHome();
  return (
    <MessageScreen
      icon={SearchX}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={goHome}
    />
  );
}
