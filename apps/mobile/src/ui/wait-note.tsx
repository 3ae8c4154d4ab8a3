import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { radius } from './theme/metrics';
import { themedStyles, useColors } from './theme/themed-styles';

/** Floats over the screen during a wait, so that nothing moves and every tap still lands. */
export function WaitNote({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row paddingX="lg" paddingY="sm" style={styles.note}>
      <ActivityIndicator aria-label={message} color={colors.accentOnInverse} />
      <Text aria-hidden color="onInverse">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    position: 'absolute',
    bottom: '18%',
    alignSelf: 'center',
    pointerEvents: 'none',
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
}));
