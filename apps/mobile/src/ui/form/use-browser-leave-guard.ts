import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Guards the ways out that the router does not: a browser's Back, reload and closing the tab. */
export function useBrowserLeaveGuard(changed: boolean, mayDiscard: () => Promise<boolean>): void {
  const inFront = useIsFocused();
  const ask = useEffectEvent(mayDiscard);

  useEffect(() => {
    if (Platform.OS !== 'web' || !changed) return;
    const guarding = new AbortController();
    const { signal } = guarding;

    function holdBack(event: NavigateEvent): void {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      void ask().then((discard) => {
        if (!discard) return;
        guarding.abort();
        window.navigation.traverseTo(event.destination.key);
      });
    }

    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    if (inFront && 'navigation' in window)
      window.navigation.addEventListener('navigate', holdBack, { signal });
    return () => guarding.abort();
  }, [changed, inFront]);
}
