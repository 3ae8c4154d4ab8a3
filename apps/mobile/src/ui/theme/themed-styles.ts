import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { useIsDark } from './use-is-dark';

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
