import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { tones, type Tone } from './theme/colors';
import { radius, space } from './theme/metrics';
import { useColors } from './theme/themed-styles';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const colors = useColors();
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.badge },
});
