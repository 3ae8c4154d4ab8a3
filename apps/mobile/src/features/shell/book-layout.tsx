import { Stack as RouteStack } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import { SideBar } from '../../ui/screen/navigation-bars';
import { useIsWide } from '../../ui/use-is-wide';
import { BookProvider } from '../session/book-context';
import { useSessionState } from '../session/session-context';
import { usePlaces } from './use-places';

export function BookLayout(): ReactNode {
  const state = useSessionState();
  const wide = useIsWide();
  if (state.name !== 'open') return null;
  return (
    <BookProvider open={state}>
      <Row grow gap="none" align="stretch">
        {wide && <BookSideBar />}
        <Stack grow>
          <RouteStack screenOptions={{ headerShown: false }}>
            <RouteStack.Screen name="(tabs)" />
          </RouteStack>
        </Stack>
      </Row>
    </BookProvider>
  );
}

function BookSideBar(): ReactNode {
  return <SideBar places={usePlaces()} />;
}
