import { useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';
import { useFontScaleLimit } from './font-scale-limit';

/** Fills a wrapping row, which wraps rather than give it less than `width` times the font scale. */
export function useMinTextWidth(
  width: number,
): Pick<ViewStyle, 'flexGrow' | 'flexShrink' | 'flexBasis'> {
  const fontScale = Math.min(useWindowDimensions().fontScale, useFontScaleLimit());
  return { flexGrow: 1, flexShrink: 1, flexBasis: width * fontScale };
}

/** Sizes that follow the font scale up to `maxScale`. A phone applies the scale natively. */
export const getTextSize: (
  fontSize: number,
  lineHeight?: number,
  maxScale?: number,
) => TextStyle = (fontSize, lineHeight) => ({ fontSize, lineHeight });
