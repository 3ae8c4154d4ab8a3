import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { tones, type Tone } from './theme/colors';
import { radius, space } from './theme/metrics';
import { useColors } from './theme/themed-styles';

interface NoticeLineProps {
  message: string;
  icon: Glyph;
  tone: Tone;
  onPress: () => void;
  onDismiss?: () => void;
}

/** One line under a screen's title, which leads to where it is explained. */
export function NoticeLine({
  message,
  icon,
  tone,
  onPress,
  onDismiss,
}: NoticeLineProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { ink, fill } = tones[tone];
  return (
    <Row
      gap="none"
      role="status"
      aria-live="polite"
      style={[styles.line, { backgroundColor: colors[fill] }]}
    >
      <Tappable role="button" label={null} feedback="dim" onPress={onPress} style={styles.words}>
        <Row paddingX="md" paddingY="xs">
          <Icon icon={icon} color={ink} size={18} />
          <Text grow variant="label" color={ink}>
            {message}
          </Text>
          {!onDismiss && <Icon icon={ChevronRight} color={ink} size={18} />}
        </Row>
      </Tappable>
      {onDismiss && <IconButton icon={X} label={t('dismiss')} color={ink} onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: space.lg, marginBottom: space.sm, borderRadius: radius.control },
  words: { flex: 1, borderRadius: radius.control },
});
