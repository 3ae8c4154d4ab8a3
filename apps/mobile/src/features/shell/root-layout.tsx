import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from './app-providers';

export function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
