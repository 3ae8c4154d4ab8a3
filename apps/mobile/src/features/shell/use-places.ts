import { router, usePathname } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
  const [beneath, setBeneath] = useState('/');
  const onTab = TABS.some(({ path }) => path === pathname);
  if (onTab && beneath !== pathname) setBeneath(pathname);
  const [, section = ''] = pathname.split('/');
  const current = useIsWide() ? (TAB_OF_SECTION[section] ?? '/') : beneath;

  return TABS.map(({ name, path, icon }) => ({
    label: t(`tabs.${name}`),
    icon,
    current: path === current,
    onPress: () => (onTab ? router.navigate(path) : router.dismissTo(path)),
  }));
}
