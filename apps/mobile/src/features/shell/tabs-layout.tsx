import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../../ui/screen/navigation-bars';
import { TabScene } from '../../ui/screen/tab-scene';
import { useIsWide } from '../../ui/use-is-wide';
import { usePlaces } from './use-places';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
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
