import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themed-styles';
import { CoveredContext } from './covered';

/** The column of a list that stands beside its details. Hiding it keeps its state. */
export function SidePane({
  hidden,
  children,
}: {
  hidden: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pane, hidden && styles.hidden]}>
      <CoveredContext value={hidden}>{children}</CoveredContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pane: {
    width: '47%',
    minWidth: 330,
    maxWidth: 520,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
  hidden: { display: 'none' },
}));
