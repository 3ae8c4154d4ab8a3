import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../overlays/use-confirm';
import { useBrowserLeaveGuard } from './use-browser-leave-guard';

/** Asks whether what was typed may be thrown away. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.discard'),
      cancelLabel: t('leave.stay'),
      danger: true,
    });
}

/**
 * Asks before the screen of a changed form is left. After a save, navigate inside the returned
 * function, which lets that through: `leave(() => goBack('/'))`.
 */
export function useLeaveGuard(
  changed: boolean,
  onDiscard?: () => void,
): (navigate: () => void) => void {
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();
  const saved = useRef(false);

  async function mayDiscard(): Promise<boolean> {
    const discard = await askToDiscard();
    if (discard) onDiscard?.();
    return discard;
  }

  usePreventRemove(changed, ({ data }) => {
    if (saved.current) navigation.dispatch(data.action);
    else void mayDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  useBrowserLeaveGuard(changed, mayDiscard);

  return (navigate) => {
    saved.current = true;
    navigate();
  };
}
