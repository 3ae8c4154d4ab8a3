import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Stack } from './layout';
import { useColors } from './theme/themed-styles';

/** For a wait on the network. Reads from the device's own book show none. */
export function Spinner({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <Stack padding="xl">
      <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
    </Stack>
  );
}
