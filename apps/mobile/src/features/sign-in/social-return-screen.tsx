import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { MessageScreen } from '../../ui/screen/message-screen';
import { WaitScreen } from '../../ui/screen/wait-screen';
import { useSession } from '../session/session-context';
import { isOutOfReach } from './use-sign-in-action';

/** Where Google's and Apple's pages lead back to. Once signed in, the route's guard moves on. */
export function SocialReturnScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const { code, error: refusal } = useLocalSearchParams<{ code?: string; error?: string }>();
  const { auth } = useServices();
  const session = useSession();
  const { mutate: finish, error } = useMutation({
    mutationFn: (returned: string) => auth.finishSocial(returned).then(session.resume),
  });

  useEffect(() => {
    if (code) finish(code);
  }, [code, finish]);

  if (refusal === 'cancelled') return <Redirect href="/sign-in" />;
  if (code && !error) return <WaitScreen />;

  const back = { label: t('social.back'), onPress: () => router.dismissTo('/sign-in') };
  const advice =
    code && isOutOfReach(error)
      ? {
          message: t('unreachable'),
          action: { label: t('common:tryAgain'), onPress: () => finish(code) },
          secondaryAction: back,
        }
      : { message: t('social.failedHint'), action: back };
  return <MessageScreen icon={LogIn} tone="warning" title={t('social.failed')} {...advice} />;
}
