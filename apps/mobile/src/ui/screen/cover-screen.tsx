import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../layout';
import { Text } from '../text';
import { maxWidths, radius, TARGET } from '../theme/metrics';
import { themedStyles } from '../theme/themed-styles';
import { useIsWide } from '../use-is-wide';
import { Wordmark } from '../wordmark';
import { CoverArt } from './cover-art';
import { KeyboardAwareScrollView } from './keyboard';

/** On a shorter phone the picture would push the form off the screen. */
const HEIGHT_FOR_ART = 780;

interface CoverScreenProps {
  headline: string;
  tagline: string;
  children: ReactNode;
}

/** The book's green cover, with a form below it on a phone and beside it on a wide screen. */
export function CoverScreen({ headline, tagline, children }: CoverScreenProps): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const inFront = useIsFocused();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {inFront && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={TARGET * 2}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, wide && styles.sideBySide]}
      >
        <View style={[styles.cover, wide && styles.half]}>
          <Stack gap={wide ? 'xxl' : 'lg'} padding="xl" style={styles.column}>
            <Wordmark color="onCover" />
            {(wide || height >= HEIGHT_FOR_ART) && (
              <View aria-hidden style={styles.art}>
                <CoverArt />
              </View>
            )}
            <Stack gap="xs">
              <Text variant="display" color="onCover">
                {headline}
              </Text>
              <Text color="onCover">{tagline}</Text>
            </Stack>
          </Stack>
        </View>
        <View style={[styles.page, wide ? styles.half : styles.below, { paddingBottom: bottom }]}>
          <Stack gap="lg" padding="xl" style={styles.column}>
            {children}
          </Stack>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.cover },
  content: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  half: { flexGrow: 1, flexBasis: 0, justifyContent: 'center' },
  cover: { justifyContent: 'center' },
  art: { aspectRatio: 340 / 150 },
  column: { width: '100%', maxWidth: maxWidths.narrow, alignSelf: 'center' },
  page: { backgroundColor: colors.ground },
  below: { flexGrow: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
}));
