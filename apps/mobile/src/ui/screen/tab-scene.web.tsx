import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** In a browser the other tabs stay in the page, where the Tab key would still reach them. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const visibility = useIsFocused() ? 'inherit' : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}
