import { Stack as RouteStack } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { HeaderNoticeContext } from '../../ui/screen/header';
import { SideBar } from '../../ui/screen/navigation-bars';
import { useIsWide } from '../../ui/use-is-wide';
import { DealsDesk } from '../deals/deals-desk';
import { AddingUp } from '../reports/adding-up';
import { BookProvider } from '../session/book-context';
import { useSessionState } from '../session/session-context';
import { HeaderNotices } from '../sync/header-notices';
import { usePlaces } from './use-places';

export function BookLayout(): ReactNode {
  const state = useSessionState();
  const wide = useIsWide();
  if (state.name !== 'open') return null;
  return (
    <BookProvider open={state}>
      <Row grow gap="none" align="stretch">
        {wide && <BookSideBar />}
        <HeaderNoticeContext value={<HeaderNotices />}>
          <DealsDesk>
            <RouteStack screenOptions={{ headerShown: false }}>
              <RouteStack.Screen name="(tabs)" />
            </RouteStack>
          </DealsDesk>
        </HeaderNoticeContext>
      </Row>
      <AddingUp />
    </BookProvider>
  );
}

function BookSideBar(): ReactNode {
  return <SideBar places={usePlaces()} />;
}
