import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../ui/screen/message-screen';
import { useSessionState } from '../session/session-context';

const HOMES = {
  starting: '/',
  failed: '/',
  open: '/',
  signed_out: '/sign-in',
  onboarding: '/onboarding',
  removed: '/removed',
} as const;

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const home = HOMES[useSessionState().name];
  return (
    <MessageScreen
      icon={SearchX}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('goHome'), onPress: () => router.dismissTo(home) }}
    />
  );
}
