import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { TabBar } from '../../ui/screen/navigation-bars';
import { TabScene } from '../../ui/screen/tab-scene';
import { useIsWide } from '../../ui/use-is-wide';
import { usePlaces } from './use-places';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      // A browser's Back retraces every tab, whereas Android's returns to the first.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={() => <BookTabBar />}
    />
  );
}

function BookTabBar(): ReactNode {
  const places = usePlaces();
  return useIsWide() ? null : <TabBar places={places} />;
}
