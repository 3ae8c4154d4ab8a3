import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

function watchTheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function isDark(): boolean {
  return Appearance.getColorScheme() === 'dark';
}

/** In a browser `useColorScheme` misses a change that comes as its parent draws again. */
export function useIsDark(): boolean {
  return useSyncExternalStore(watchTheme, isDark);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds a style sheet for each theme, once, and returns the hook that picks the present one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles(): Styles {
    return useIsDark() ? dark : light;
  };
}
