import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import type { Ink } from './theme/colors';

interface FactRowProps {
  label: string;
  /** An empty value hides the row. */
  value: string | null | undefined;
  strong?: boolean;
  color?: Ink;
}

export function FactRow({ label, value, strong, color }: FactRowProps): ReactNode {
  if (!value) return null;
  return (
    <Row accessible gap="lg" align="baseline">
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text grow selectable align="right" variant={strong ? 'strong' : 'body'} color={color}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '55%' } });
