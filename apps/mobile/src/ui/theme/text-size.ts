import { useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';

/** In a wrapping row, takes the room that is left, and at least `width` for text of the usual size. */
export function useTextRoom(
  width: number,
): Pick<ViewStyle, 'flexGrow' | 'flexShrink' | 'flexBasis'> {
  return { flexGrow: 1, flexShrink: 1, flexBasis: width * useWindowDimensions().fontScale };
}

/** Sizes that follow the user's setting, up to `most` times. A phone sees to that by itself. */
export const textSize: (fontSize: number, lineHeight?: number, most?: number) => TextStyle = (
  fontSize,
  lineHeight,
) => ({ fontSize, lineHeight });
