import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from './theme/metrics';
import { themedStyles } from './theme/themed-styles';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = value > 0 ? Math.round(Math.min(value, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.line },
  done: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
