import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../layout';
import { BarFontScaleLimit } from '../theme/font-scale-limit';
import { maxWidths, space } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import { Header, type HeaderProps } from './header';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { useScreenFocus } from './use-screen-focus';

interface ScreenProps extends HeaderProps {
  /** Stays under the header while the body scrolls: a search field, filter chips. */
  toolbar?: ReactNode;
  /** `scroll` has margins and gaps between its children; `fixed` has neither, and holds a List. */
  body?: 'scroll' | 'fixed';
  /** Stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof maxWidths;
  children?: ReactNode;
}

export function Screen({
  toolbar,
  body = 'scroll',
  footer,
  width = 'reading',
  children,
  ...header
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const screenRef = useScreenFocus();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const column: ViewStyle = { width: '100%', maxWidth: maxWidths[width], alignSelf: 'center' };
  const endInset = footer ? 0 : bottom;
  return (
    <View
      ref={screenRef}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={column}>
        <BarFontScaleLimit>
          <Header {...header} />
        </BarFontScaleLimit>
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>
      {body === 'fixed' ? (
        <Stack grow style={[column, { marginBottom: endInset }]}>
          {children}
        </Stack>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, { paddingBottom: space.xl + endInset }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}
        >
          <Stack
            gap="sm"
            paddingX="lg"
            paddingY="md"
            style={column}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <BarFontScaleLimit>{footer}</BarFontScaleLimit>
          </Stack>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  toolbar: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
}));
