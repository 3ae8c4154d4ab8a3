import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Offer } from '../../ui/button';
import { useSessionState } from '../session/session-context';

const HOMES = {
  starting: '/',
  failed: '/',
  open: '/',
  signed_out: '/sign-in',
  onboarding: '/onboarding',
  removed: '/removed',
} as const;

/** The way out of a dead end, to the first screen that the session allows. */
export function useGoHome(): Offer {
  const { t } = useTranslation();
  const home = HOMES[useSessionState().name];
  return {
    label: t(home === '/' ? 'goHome' : 'back'),
    onPress: () => (router.canDismiss() ? router.dismissTo(home) : router.replace(home)),
  };
}
