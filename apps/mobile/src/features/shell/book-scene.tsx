import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

export const TABS_ROUTE = '(tabs)';

/**
 * The side bar pushes a new tabs route, so that the open screen stays in the history. The routes
 * below it are unmounted, because each mounted screen reruns its queries at every commit.
 */
export function BookScene({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const isBelowTabs = useNavigationState(({ routes }) => {
    const index = routes.findIndex(({ key }) => key === routeKey);
    return index >= 0 && routes.slice(index + 1).some(({ name }) => name === TABS_ROUTE);
  });
  return isBelowTabs ? null : children;
}
