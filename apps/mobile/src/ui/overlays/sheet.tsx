import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { KeyboardAvoidingView } from '../screen/keyboard';
import { Text } from '../text';
import { BarFontScaleLimit } from '../theme/font-scale-limit';
import { radius, space } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import { useIsWide } from '../use-is-wide';
import { Backdrop } from './backdrop';
import { OverlaysContext } from './overlay-context';
import { OverlayOutlet } from './overlay-outlet';

interface PanelProps {
  title: string;
  onClose: () => void;
  /** Stays under the title: a search field. */
  toolbar?: ReactNode;
  /** `scroll` is as tall as its children, with margins; `fixed` is tall and bare, for a List. */
  body?: 'scroll' | 'fixed';
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone, a dialog on a wide screen. Its children exist only while it is open. */
export function Sheet({ open, ...panel }: PanelProps & { open: boolean }): ReactNode {
  return open ? <OpenSheet {...panel} /> : null;
}

function OpenSheet(panel: PanelProps): ReactNode {
  const id = useId();
  const { question, outlets } = useContext(OverlaysContext);
  const covered = question !== null || outlets.slice(0, -1).includes(id);
  return (
    <Backdrop label={panel.title} covered={covered} onClose={panel.onClose}>
      <Panel {...panel} />
      <OverlayOutlet id={id} />
    </Backdrop>
  );
}

function Panel({
  title,
  onClose,
  toolbar,
  body = 'scroll',
  footer,
  children,
}: PanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const translateY = useRise();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.place, wide ? styles.centred : { paddingTop: top + space.xl }]}
    >
      <Animated.View
        style={[
          styles.panel,
          wide && styles.dialog,
          body === 'fixed' && styles.tall,
          { paddingBottom: bottom, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <Text grow role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <IconButton icon={X} label={t('close')} color="muted" onPress={onClose} />
        </Row>
        {toolbar ? <Stack style={styles.toolbar}>{toolbar}</Stack> : null}
        {body === 'fixed' ? (
          <Stack grow>{children}</Stack>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Stack gap="sm" paddingX="lg" paddingY="md" style={styles.footer}>
            <BarFontScaleLimit>{footer}</BarFontScaleLimit>
          </Stack>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function useRise(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(space.xxl));
  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset]);
  return offset;
}

const useStyles = themedStyles((colors) => ({
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', margin: space.xxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { maxHeight: 720, borderRadius: radius.sheet },
  tall: { flexGrow: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  toolbar: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.line },
}));
