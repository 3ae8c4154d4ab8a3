import { useLayoutEffect, useState, type KeyboardEvent, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TARGET } from './theme/metrics';
import { themedStyles } from './theme/themed-styles';

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'role'> {
  role: 'button' | 'link' | 'checkbox' | 'radio' | 'tab';
  /** What a screen reader says; null when the text inside says it all. */
  label: string | null;
  onPress: () => void;
  /** `fill` shades what has no colour of its own; `dim` fades what has. */
  feedback?: 'fill' | 'dim';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The base of everything that can be tapped: a thumb's target that shows hover and press. */
export function Tappable({
  label,
  onPress,
  feedback = 'fill',
  style,
  ...props
}: TappableProps): ReactNode {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  // A row of a resting list never hears the pointer leave.
  useLayoutEffect(() => () => setHovered(false), []);

  // react-native-web answers the space bar on buttons only.
  const needsSpaceBar = Platform.OS === 'web' && props.role !== 'button' && !props.disabled;
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }
  const keys: object = needsSpaceBar ? { onKeyDown } : {};

  return (
    <Pressable
      {...props}
      {...keys}
      aria-label={label ?? undefined}
      onPress={() => onPress()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        styles.target,
        feedback === 'fill' && styles.ringInside,
        style,
        hovered && !props.disabled && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  ringInside: { outlineOffset: -2 },
  fillHovered: { backgroundColor: colors.sunken },
  fillPressed: { backgroundColor: colors.line },
  dimHovered: { opacity: 0.94 },
  dimPressed: { opacity: 0.72 },
}));
