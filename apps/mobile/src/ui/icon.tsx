import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Ink } from './theme/colors';
import { useColors } from './theme/themed-styles';

/** The default export of `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: Ink;
  size?: number;
}

/** Always decorative: the words or the control around it carry the meaning. */
export function Icon({ icon: Shape, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} />
    </View>
  );
}
