import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import type { Ink } from './theme/colors';
import { space } from './theme/metrics';
import { useMinTextWidth } from './theme/text-size';

interface FactRowProps {
  label: string;
  /** An empty value hides the row. */
  value: string | null | undefined;
  strong?: boolean;
  color?: Ink;
}

export function FactRow({ label, value, strong, color }: FactRowProps): ReactNode {
  const minTextWidth = useMinTextWidth(110);
  if (!value) return null;
  return (
    <Row accessible wrap gap="none" align="baseline" style={styles.row}>
      <Text color="muted">{label}</Text>
      <Text
        selectable
        align="right"
        variant={strong ? 'strong' : 'body'}
        color={color}
        style={value.includes(' ') ? minTextWidth : styles.whole}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.lg },
  // An amount that does not fit beside its label goes below it, unbroken.
  whole: { flexGrow: 1 },
});
