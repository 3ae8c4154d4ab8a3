import type { ReactNode } from 'react';
import type { Offer } from './button';
import { Icon, type Glyph } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { BarFontScaleLimit } from './theme/font-scale-limit';
import { space } from './theme/metrics';
import { themedStyles } from './theme/themed-styles';

/**
 * A screen's main action, in the lower right corner of its parent. Put it before the List, so that
 * Tab reaches it without passing every row.
 */
export function FloatingButton({ label, icon, onPress }: Offer & { icon: Glyph }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable role="button" label={label} onPress={onPress} feedback="dim" style={styles.button}>
      <Icon icon={icon} color="onAccent" />
      <BarFontScaleLimit>
        <Text variant="strong" color="onAccent">
          {label}
        </Text>
      </BarFontScaleLimit>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    zIndex: 1,
    right: space.lg,
    bottom: space.lg,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: 20,
    borderRadius: 18,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
