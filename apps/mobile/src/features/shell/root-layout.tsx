import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { WaitScreen } from '../../ui/screen/wait-screen';
import { FailedScreen } from '../session/failed-screen';
import { SessionProvider, useSessionState } from '../session/session-context';
import { AppProviders } from './app-providers';
import { CrashScreen } from './crash-screen';
import { LinkAfterSignIn } from './link-after-sign-in';

/** A screen that throws is replaced alone, so the others keep their state and sync goes on. */
export const routerSettings = { screenErrorBoundary: CrashScreen };

export function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <SessionProvider>
        <GuardedRoutes />
        <LinkAfterSignIn />
      </SessionProvider>
    </AppProviders>
  );
}

/** A route that the session's state forbids gives way to the first one that it allows. */
function GuardedRoutes(): ReactNode {
  const state = useSessionState();
  // No guard runs before the state is known, so a reload or a link keeps its address.
  if (state.name === 'starting') return <WaitScreen />;
  if (state.name === 'failed') return <FailedScreen error={state.error} />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={state.name === 'open'}>
        <Stack.Screen name="(book)" />
      </Stack.Protected>
      <Stack.Protected guard={state.name === 'signed_out'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="social-return" />
      </Stack.Protected>
      <Stack.Protected guard={state.name === 'onboarding'}>
        <Stack.Screen name="onboarding" />
        <Stack.Screen name="join" />
      </Stack.Protected>
      <Stack.Protected guard={state.name === 'removed'}>
        <Stack.Screen name="removed" />
      </Stack.Protected>
    </Stack>
  );
}
