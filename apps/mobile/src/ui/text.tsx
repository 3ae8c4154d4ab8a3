import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Ink } from './theme/colors';
import { textSize } from './theme/text-size';
import { useColors } from './theme/themed-styles';
import { typography } from './theme/typography';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Takes the room that is left in a Row. */
  grow?: boolean;
  /** Digits of equal width, for amounts. Not the default, since it also widens Inter's hyphen. */
  figures?: boolean;
}

/** Type that is already large grows less, so that a long amount still fits a phone. */
const MOST_GROWTH: Partial<Record<keyof typeof typography, number>> = { display: 1.3, title: 1.7 };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  grow,
  figures,
  maxFontSizeMultiplier = MOST_GROWTH[variant],
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { fontSize, lineHeight } = typography[variant];
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        styles[variant],
        textSize(fontSize, lineHeight, maxFontSizeMultiplier ?? undefined),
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
