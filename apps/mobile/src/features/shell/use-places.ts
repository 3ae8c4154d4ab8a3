import { router, usePathname } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../ui/screen/navigation-bars';

const TABS = [
  { name: 'deals', path: '/', icon: NotebookText },
  { name: 'contacts', path: '/contacts', icon: Users },
  { name: 'reports', path: '/reports', icon: ChartColumn },
  { name: 'settings', path: '/settings', icon: Settings },
] as const;

/** The four tabs. While a screen covers them, the one beneath it stays current. */
export function usePlaces(): Place[] {
  const { t } = useTranslation();
  const pathname = usePathname();
  const [current, setCurrent] = useState<string | null>(null);
  const onTab = TABS.some(({ path }) => path === pathname);
  if (onTab && current !== pathname) setCurrent(pathname);

  return TABS.map(({ name, path, icon }) => ({
    label: t(`tabs.${name}`),
    icon,
    current: path === current,
    onPress: () => (onTab ? router.navigate(path) : router.dismissTo(path)),
  }));
}
