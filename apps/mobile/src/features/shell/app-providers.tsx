import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../i18n/create-i18n';
import { useServices } from '../../services/services-context';
import { OverlayProvider } from '../../ui/overlays/overlay-context';
import { OverlayOutlet } from '../../ui/overlays/overlay-outlet';
import { KeyboardProvider } from '../../ui/screen/keyboard';
import { SystemTheme } from '../../ui/theme/system-theme';
import { useColors } from '../../ui/theme/themed-styles';
import { useIsDark } from '../../ui/theme/use-is-dark';

function createQueryClient(): QueryClient {
  // The book is on the device, so reads and saves must run while offline too.
  const always = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: always, mutations: always } });
}

function useNavigationTheme(): Theme {
  const dark = useIsDark();
  const { ground, accent } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: ground, card: ground, primary: accent },
    }),
    [dark, ground, accent],
  );
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { languages } = useServices();
  const [i18n] = useState(() => createI18n(languages.preferred()));
  const [queryClient] = useState(createQueryClient);
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={useNavigationTheme()}>
          <KeyboardProvider>
            <OverlayProvider>
              <SystemTheme />
              {children}
              <OverlayOutlet id="app" />
            </OverlayProvider>
          </KeyboardProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
