import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Tappable } from './tappable';
import type { Ink } from './theme/colors';
import { radius } from './theme/metrics';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  color?: Ink;
  disabled?: boolean;
  /** -1 leaves out of the Tab order a button whose work typing does. */
  tabIndex?: 0 | -1;
}

export function IconButton({ icon, color, ...props }: IconButtonProps): ReactNode {
  return (
    <Tappable role="button" {...props} style={[styles.button, props.disabled && styles.disabled]}>
      <Icon icon={icon} color={color} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.38 },
});
