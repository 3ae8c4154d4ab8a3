import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { tones, type Tone } from './theme/colors';
import { useColors } from './theme/themed-styles';

interface IconTileProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'success', size = 36 }: IconTileProps): ReactNode {
  const { ink, fill } = tones[tone];
  const backgroundColor = useColors()[fill];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor }}
    >
      <Icon icon={icon} color={ink} size={Math.round(size * 0.52)} />
    </Stack>
  );
}
