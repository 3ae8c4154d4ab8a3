import { Stack as RouteStack } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { LeaveGuardContext, type ConfirmDiscard } from '../../ui/form/leave-guard-context';
import { Row } from '../../ui/layout';
import { HeaderNoticeContext } from '../../ui/screen/header';
import { SideBar } from '../../ui/screen/navigation-bars';
import { useIsWide } from '../../ui/use-is-wide';
import { DealsDesk } from '../deals/deals-desk';
import { AddingUp } from '../reports/adding-up';
import { BookProvider } from '../session/book-context';
import { useSessionState } from '../session/session-context';
import { InterruptedHandOffSheet } from '../sharing/interrupted-hand-off-sheet';
import { HeaderNotices } from '../sync/header-notices';
import { BookScene, TABS_ROUTE } from './book-scene';
import { usePlaces } from './use-places';

export function BookLayout(): ReactNode {
  const state = useSessionState();
  const wide = useIsWide();
  const guardRef = useRef<ConfirmDiscard>(null);
  if (state.name !== 'open') return null;
  return (
    <BookProvider open={state}>
      <LeaveGuardContext value={guardRef}>
        <Row grow gap="none" align="stretch">
          {wide && <BookSideBar />}
          <HeaderNoticeContext value={<HeaderNotices />}>
            <DealsDesk>
              <BookRoutes />
            </DealsDesk>
          </HeaderNoticeContext>
        </Row>
      </LeaveGuardContext>
      <AddingUp />
      <InterruptedHandOffSheet />
    </BookProvider>
  );
}

function BookRoutes(): ReactNode {
  return (
    <RouteStack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <BookScene routeKey={route.key}>{children}</BookScene>}
    >
      <RouteStack.Screen name={TABS_ROUTE} options={{ animation: 'none', gestureEnabled: false }} />
    </RouteStack>
  );
}

function BookSideBar(): ReactNode {
  return <SideBar places={usePlaces()} />;
}
