import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColors } from './themed-styles';

/** Themes what lies outside the app's own views: the status bar and the window behind them. */
export function SystemTheme(): ReactNode {
  const { ground } = useColors();
  useEffect(() => {
    void setBackgroundColorAsync(ground);
  }, [ground]);
  return <StatusBar style="auto" />;
}
