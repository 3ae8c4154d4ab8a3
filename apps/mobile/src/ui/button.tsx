import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Logo, type Brand } from './logo';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space } from './theme/metrics';
import { useColors } from './theme/themed-styles';
import { useLasting } from './use-lasting';

const SPINNER_DELAY_MS = 600;

const variants = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'accent', fill: 'accentSoft' },
  outline: { ink: 'text', fill: 'surface' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
  text: { ink: 'accent', fill: null },
} as const;

interface ButtonProps {
  label: string;
  /** Says more than `label` to a screen reader, and begins with it. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: Glyph;
  brand?: Brand;
  disabled?: boolean;
  busy?: boolean;
  /** Shares the width of a Row. */
  grow?: boolean;
}

/** Something to do, as offered by a banner, a toast or an empty list. */
export interface Offer {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  brand,
  disabled = false,
  busy = false,
  grow,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const spinning = useLasting(busy, SPINNER_DELAY_MS);
  const { fill } = variants[variant];
  const ink = disabled ? 'muted' : variants[variant].ink;
  return (
    <Tappable
      role="button"
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      feedback={fill ? 'dim' : 'fill'}
      style={[
        styles.button,
        fill ? { backgroundColor: colors[disabled ? 'sunken' : fill] } : styles.bare,
        variant === 'outline' && { borderWidth: 1, borderColor: colors.outline },
        grow && styles.grow,
      ]}
    >
      {spinning ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      {brand && <Logo brand={brand} />}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  bare: { paddingHorizontal: space.sm },
  grow: { flex: 1 },
});
