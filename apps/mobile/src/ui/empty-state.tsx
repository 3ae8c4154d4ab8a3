import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Offer } from './button';
import type { Glyph } from './icon';
import { IconTile } from './icon-tile';
import { Stack } from './layout';
import { Text } from './text';
import type { Tone } from './theme/colors';

export interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Offer;
  secondaryAction?: Offer | Offer[];
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction = [],
}: EmptyStateProps): ReactNode {
  return (
    <Stack
      gap="lg"
      paddingX="xl"
      paddingY="xxl"
      align="center"
      justify="center"
      style={styles.state}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="xs">
        {action && <Button {...action} />}
        {[secondaryAction].flat().map((offer) => (
          <Button key={offer.label} variant="text" {...offer} />
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center' },
});
