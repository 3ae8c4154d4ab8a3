import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space } from './theme/metrics';
import { themedStyles } from './theme/themed-styles';
import { useIsWide } from './use-is-wide';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  selected?: boolean;
  icon?: Glyph;
  trailingIcon?: Glyph;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  /** -1 leaves out of the Tab order a chip that other keys reach. */
  tabIndex?: 0 | -1;
}

// A button that stays on is "pressed" to a browser and "selected" to a phone.
const BUTTON_STATE = Platform.select({ web: 'aria-pressed', default: 'aria-selected' });

export function Chip({
  label,
  accessibilityLabel = label,
  selected,
  icon,
  trailingIcon,
  role = 'button',
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'text';
  const state = { [role === 'button' ? BUTTON_STATE : 'aria-checked']: selected };
  return (
    <Tappable
      {...props}
      {...state}
      role={role}
      label={accessibilityLabel}
      feedback="dim"
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected, props.disabled && styles.disabled]}>
        {icon && <Icon icon={icon} color={ink} size={16} />}
        <Text variant="label" color={ink} numberOfLines={2}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={ink} size={16} />}
      </View>
    </Tappable>
  );
}

/**
 * One line of chips that scrolls sideways, through the screen's margins to its edges. A mouse
 * cannot scroll so, and at a desk the chips wrap.
 */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (useIsWide()) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    outlineOffset: -3,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  disabled: { opacity: 0.5 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
}));
