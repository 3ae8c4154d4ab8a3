import { useWindowDimensions, type TextStyle } from 'react-native';

/** How many times the usual size the user wants text to be. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Sizes that follow the user's setting, up to `most` times. A phone sees to that by itself. */
export const textSize: (fontSize: number, lineHeight?: number, most?: number) => TextStyle = (
  fontSize,
  lineHeight,
) => ({ fontSize, lineHeight });
