import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Offer } from './button';
import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { tones, type Tone } from './theme/colors';
import { radius } from './theme/metrics';
import { useMinTextWidth } from './theme/text-size';
import { useColors } from './theme/themed-styles';

const icons = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  /** An empty message hides the banner. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Offer;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = icons[tone],
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { ink, fill } = tones[tone];
  const minTextWidth = useMinTextWidth(title ? 300 : 220);
  if (!message) return null;
  return (
    <Row
      wrap
      gap="none"
      paddingX="md"
      justify="flex-end"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Row paddingY="md" align="flex-start" style={minTextWidth}>
        <Icon icon={icon} color={ink} />
        <Stack grow>
          {title ? (
            <Text variant="strong" color={ink}>
              {title}
            </Text>
          ) : null}
          <Text color={ink}>{message}</Text>
        </Stack>
      </Row>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.control },
});
