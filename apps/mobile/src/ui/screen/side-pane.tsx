import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themed-styles';
import { PaneContext, type PaneState } from './pane-context';

/** The column of a list that stands beside its details. Hiding it keeps its state. */
export function SidePane({
  state,
  children,
}: {
  state: PaneState;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pane, state === 'hidden' && styles.hidden]}>
      <PaneContext value={state}>{children}</PaneContext>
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
