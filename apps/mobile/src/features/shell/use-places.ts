import { router, usePathname } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users-round';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuardContext } from '../../ui/form/leave-guard-context';
import type { Place } from '../../ui/screen/navigation-bars';
import { useIsWide } from '../../ui/use-is-wide';

const TABS = [
  { name: 'deals', path: '/', icon: NotebookText },
  { name: 'contacts', path: '/contacts', icon: Users },
  { name: 'reports', path: '/reports', icon: ChartColumn },
  { name: 'settings', path: '/settings', icon: Settings },
] as const;

/** By the first word of a screen's address. All other screens belong to Deals. */
const TAB_OF_SECTION: Partial<Record<string, string>> = {
  contacts: '/contacts',
  reports: '/reports',
  bills: '/reports',
  collect: '/reports',
  settings: '/settings',
  import: '/settings',
  sync: '/settings',
};

/** The side bar marks the tab that a screen belongs to; the tab bar, the one that it covers. */
export function usePlaces(): Place[] {
  const { t } = useTranslation();
  const pathname = usePathname();
  const guardRef = useContext(LeaveGuardContext);
  const [lastTabPath, setLastTabPath] = useState('/');
  const isOnTab = TABS.some(({ path }) => path === pathname);
  if (isOnTab && lastTabPath !== pathname) setLastTabPath(pathname);
  const [, section = ''] = pathname.split('/');
  const currentPath = useIsWide() ? (TAB_OF_SECTION[section] ?? '/') : lastTabPath;

  async function openTab(path: string): Promise<void> {
    const confirmDiscard = guardRef?.current;
    if (confirmDiscard && !(await confirmDiscard())) return;
    // Dismissing the open screen would remove it from the browser's history.
    if (isOnTab) router.navigate(path);
    else router.push(path);
  }

  return TABS.map(({ name, path, icon }) => ({
    label: t(`tabs.${name}`),
    icon,
    current: path === currentPath,
    onPress: () => void openTab(path),
  }));
}
