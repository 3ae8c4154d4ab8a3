import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from './theme/metrics';

export interface LayoutProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  paddingX?: Space;
  paddingY?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the remaining space of its parent. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Stack({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  grow,
  style,
  ...props
}: LayoutProps): ReactNode {
  const layout: ViewStyle = {
    // In a browser, an inline `gap` would override the `rowGap` or `columnGap` of `style`.
    rowGap: gap && space[gap],
    columnGap: gap && space[gap],
    paddingHorizontal: paddingX && space[paddingX],
    paddingVertical: paddingY && space[paddingY],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
