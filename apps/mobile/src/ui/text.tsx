import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Ink } from './theme/colors';
import { useFontScaleLimit } from './theme/font-scale-limit';
import { getTextSize } from './theme/text-size';
import { useColors } from './theme/themed-styles';
import { getMaxFontScale, typography, type TextVariant } from './theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Fills the remaining width of a Row. */
  grow?: boolean;
  /** Digits of equal width, for amounts. Not the default, since it also widens Inter's hyphen. */
  figures?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  grow,
  figures,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { fontSize, lineHeight } = typography[variant];
  const maxFontScale = Math.min(
    maxFontSizeMultiplier ?? getMaxFontScale(variant),
    useFontScaleLimit(),
  );
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontScale === Infinity ? undefined : maxFontScale}
      style={[
        styles.text,
        styles[variant],
        getTextSize(fontSize, lineHeight, maxFontScale),
        grow && styles.grow,
        figures && styles.figures,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  grow: { flexGrow: 1, flexBasis: 0, minWidth: 0 },
  figures: { fontVariant: ['tabular-nums'] },
});
