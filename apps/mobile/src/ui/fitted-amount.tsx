import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Text } from './text';
import type { Ink } from './theme/colors';
import { getTextSize } from './theme/text-size';
import { getMaxFontScale, typography, type TextVariant } from './theme/typography';

/** The mean advance of the digits and commas of an amount in Inter semibold, rounded up. */
const GLYPH_WIDTH_EM = 0.58;

interface FittedAmountProps {
  text: string;
  variant?: TextVariant;
  align?: 'center';
  color?: Ink;
  selectable?: boolean;
}

/** Text with a prominent amount. Its font shrinks until the longest word fits on one line. */
export function FittedAmount({
  text,
  variant = 'display',
  ...props
}: FittedAmountProps): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const maxWordLength = Math.max(...text.split(' ').map((word) => word.length));
  const fittingFontSize = availableWidth / (maxWordLength * GLYPH_WIDTH_EM);
  const fontSize = Math.min(typography[variant].fontSize, fittingFontSize);
  const maxFontScale = Math.min(getMaxFontScale(variant), fittingFontSize / fontSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setAvailableWidth(layout.width);
  }

  return (
    <View onLayout={handleLayout}>
      <Text
        {...props}
        variant={variant}
        maxFontSizeMultiplier={maxFontScale}
        style={getTextSize(fontSize, typography[variant].lineHeight, maxFontScale)}
      >
        {text}
      </Text>
    </View>
  );
}
