import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NoFontScaleLimit } from '../theme/font-scale-limit';
import { themedStyles } from '../theme/themed-styles';

interface BackdropProps {
  label: string;
  /** Another dialog is in front of this one. */
  covered?: boolean;
  /** Called for Escape, Android's Back and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

export function Backdrop({ label, covered, onClose, children }: BackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        {/* Not a Pressable, which would take the dialog's first keyboard focus. */}
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // Or a touch browser would go on to click whatever lies beneath.
            event.preventDefault();
            onClose();
          }}
        />
        <NoFontScaleLimit>{children}</NoFontScaleLimit>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.scrim,
  },
}));
