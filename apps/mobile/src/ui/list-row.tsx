import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { IconRow } from './icon-row';
import { IconTile } from './icon-tile';
import { SplitRow } from './split-row';
import { Tappable } from './tappable';
import { Text } from './text';
import type { Tone } from './theme/colors';
import { space } from './theme/metrics';
import { themedStyles } from './theme/themed-styles';

interface RowFrameProps {
  onPress?: () => void;
  /** Replaces the row's own text for a screen reader. */
  accessibilityLabel?: string;
  /** The row whose details show beside the list. */
  selected?: boolean;
  disabled?: boolean;
}

/** The surface, margins and press of a row, for rows that lay out their own content. */
export function RowFrame({
  onPress,
  accessibilityLabel,
  selected,
  disabled,
  children,
}: RowFrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const style = [styles.row, selected && styles.selected];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Tappable
      role="button"
      label={accessibilityLabel ?? null}
      aria-current={selected}
      onPress={onPress}
      disabled={disabled}
      style={style}
    >
      {children}
    </Tappable>
  );
}

interface ListRowProps extends RowFrameProps {
  title: string;
  subtitle?: string | null;
  icon?: Glyph;
  /** The colour of the icon's tile. */
  tone?: Tone;
  value?: string;
  /** Takes the chevron's place. It may be a button only when the row has no `onPress`. */
  trailing?: ReactNode;
  danger?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  danger,
  tone = danger ? 'danger' : 'success',
  ...frame
}: ListRowProps): ReactNode {
  const titleColor = danger ? 'danger' : 'text';
  const hasChevron = frame.onPress && !frame.disabled && trailing === undefined;
  return (
    <RowFrame {...frame}>
      <IconRow icon={icon && <IconTile icon={icon} tone={frame.disabled ? 'neutral' : tone} />}>
        <SplitRow
          grow
          trailing={
            value ? (
              <Text variant="strong" figures>
                {value}
              </Text>
            ) : null
          }
        >
          <Text
            variant={subtitle ? 'strong' : 'body'}
            color={frame.disabled ? 'muted' : titleColor}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </SplitRow>
        {hasChevron ? <Icon icon={ChevronRight} color="muted" size={18} /> : trailing}
      </IconRow>
    </RowFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentSoft },
}));
