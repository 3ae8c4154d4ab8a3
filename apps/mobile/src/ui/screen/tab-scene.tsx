import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../use-is-wide';

/** The tab bar already clears the home bar, so the screens above it must not do so again. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  return (
    <SafeAreaInsetsContext value={wide ? insets : { ...insets, bottom: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}
