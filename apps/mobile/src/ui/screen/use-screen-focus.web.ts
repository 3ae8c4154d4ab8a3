import { useIsFocused } from 'expo-router';
import { useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { PaneContext } from './pane-context';

/** True if the user is typing in a visible field, or is in a dialog. */
function isFocusInUse(): boolean {
  const element = document.activeElement?.closest('input, textarea, [aria-modal]');
  return element?.checkVisibility({ visibilityProperty: true }) ?? false;
}

function focusHeading(screen: HTMLElement): void {
  const heading = screen.querySelector('h1');
  if (!heading) return;
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}

/**
 * Returns the ref for a screen's root. A screen that becomes current takes the
 * keyboard focus: on the control that last had it, or else on its heading.
 */
export function useScreenFocus(): RefObject<View | null> {
  const screenRef = useRef<View>(null);
  const lastFocused = useRef<HTMLElement>(null);
  const isFocused = useIsFocused();
  const isCurrent = useContext(PaneContext) === 'active' && isFocused;

  useEffect(() => {
    const screen: unknown = screenRef.current;
    if (!(screen instanceof HTMLElement)) return;
    const hasFocus = (): boolean => screen.contains(document.activeElement);
    if (isCurrent && !hasFocus() && !isFocusInUse()) {
      lastFocused.current?.focus({ preventScroll: true });
      if (!hasFocus()) focusHeading(screen);
    }

    function recordFocus({ target }: FocusEvent): void {
      if (target instanceof HTMLElement) lastFocused.current = target;
    }
    screen.addEventListener('focusin', recordFocus);
    return () => screen.removeEventListener('focusin', recordFocus);
  }, [isCurrent]);

  return screenRef;
}
