import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../ui/screen/message-screen';
import { useGoHome } from './use-go-home';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const goHome = useGoHome();
  return (
    <MessageScreen
      icon={TriangleAlert}
      tone="warning"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('tryAgain'), onPress: () => void retry() }}
      secondaryAction={goHome}
    />
  );
}
