import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useContext, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../overlays/use-confirm';
import { LeaveGuardContext } from './leave-guard-context';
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

  async function confirmDiscard(): Promise<boolean> {
    const discard = await askToDiscard();
    if (discard) onDiscard?.();
    return discard;
  }

  usePreventRemove(changed, ({ data }) => {
    if (saved.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  useBrowserLeaveGuard(changed, confirmDiscard);

  // The side bar unmounts a screen without removing its route, which `usePreventRemove` misses.
  const guardRef = useContext(LeaveGuardContext);
  const isFocused = useIsFocused();
  useImperativeHandle(changed && isFocused ? guardRef : null, () => confirmDiscard);

  return (navigate) => {
    saved.current = true;
    navigate();
  };
}
