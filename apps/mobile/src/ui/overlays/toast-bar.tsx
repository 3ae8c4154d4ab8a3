import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Offer } from '../button';
import { Icon } from '../icon';
import { Row } from '../layout';
import { KeyboardStickyView } from '../screen/keyboard';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { maxWidths, radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import { useOverlaySetters, type Toast } from './overlay-context';

const GLANCE_MS = 4000;
const DECIDE_MS = 12_000;

/** Clears a footer of two buttons, and a floating button above the tab bar. */
const LIFT = 144;

export function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { setToast } = useOverlaySetters();
  const { message, actions = [] } = toast;
  const failed = toast.tone === 'danger';
  const offers = actions.length > 0;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), failed || offers ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast, failed, offers, setToast]);

  return (
    <KeyboardStickyView
      style={[
        styles.place,
        offers ? styles.tappable : styles.seeThrough,
        { bottom: bottom + LIFT },
      ]}
    >
      <View role="alert" style={styles.toast}>
        <Row paddingY="md" paddingX="sm" style={styles.words}>
          {failed && <Icon icon={CircleAlert} color="onInverse" />}
          <Text color="onInverse">{message}</Text>
        </Row>
        {offers && <ToastActions actions={actions} close={() => setToast(null)} />}
      </View>
    </KeyboardStickyView>
  );
}

function ToastActions({
  actions,
  close,
}: {
  actions: readonly Offer[];
  close: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  function take(action: Offer): void {
    close();
    action.onPress();
  }
  return (
    <Row wrap gap="none" justify="flex-end" style={styles.actions}>
      {actions.map((action) => (
        <Tappable
          key={action.label}
          role="button"
          label={action.label}
          feedback="dim"
          onPress={() => take(action)}
          style={styles.action}
        >
          <Text variant="strong" color="accentOnInverse">
            {action.label}
          </Text>
        </Tappable>
      ))}
      <Tappable
        role="button"
        label={t('dismiss')}
        feedback="dim"
        onPress={close}
        style={styles.action}
      >
        <Icon icon={X} color="onInverse" />
      </Tappable>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  tappable: { pointerEvents: 'box-none' },
  seeThrough: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: maxWidths.narrow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  actions: { flexShrink: 1 },
  action: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    outlineColor: colors.accentOnInverse,
    outlineOffset: -4,
  },
}));
