import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, type LayoutProps } from './layout';
import { space } from './theme/metrics';
import { useMinTextWidth } from './theme/text-size';

interface SplitRowProps extends LayoutProps {
  /** An amount, a badge or a button. */
  trailing: ReactNode;
}

/** Puts `trailing` beside `children`, or below them when they would be too narrow for a word. */
export function SplitRow({ trailing, children, style, ...props }: SplitRowProps): ReactNode {
  const minTextWidth = useMinTextWidth(110);
  return (
    <Row wrap gap="none" {...props} style={[styles.row, style]}>
      <Stack style={minTextWidth}>{children}</Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: space.md } });
