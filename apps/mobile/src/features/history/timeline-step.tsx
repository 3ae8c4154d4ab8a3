import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDates } from '../../i18n/use-dates';
import type { Glyph } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme/colors';
import { space } from '../../ui/theme/metrics';
import { themedStyles } from '../../ui/theme/themed-styles';

interface TimelineStepProps {
  icon: Glyph;
  tone: Tone;
  title: string;
  by: string;
  at: number;
  children?: ReactNode;
}

export function TimelineStep({
  icon,
  tone,
  title,
  by,
  at,
  children,
}: TimelineStepProps): ReactNode {
  const styles = useStyles();
  const { moment } = useDates();
  return (
    <Row role="listitem" gap="md" align="stretch">
      <Stack align="center">
        <IconTile icon={icon} tone={tone} />
        <View style={styles.rail} />
      </Stack>
      <Stack grow gap="sm" style={styles.body}>
        <Stack>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="muted">{`${by} · ${moment(at)}`}</Text>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: colors.line },
  body: { paddingBottom: space.lg },
}));
