import apple from '@iconify-icons/logos/apple';
import google from '@iconify-icons/logos/google-icon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useIsDark } from './theme/use-is-dark';

const LOGOS = { apple, google };

export type Brand = keyof typeof LOGOS;

/** Google's keeps its own colours. Apple's has none, and may only be black or white. */
export function Logo({ brand }: { brand: Brand }): ReactNode {
  const { width = 0, height = 0, body } = LOGOS[brand];
  const fill = useIsDark() ? 'white' : 'black';
  const xml = `<svg viewBox="0 0 ${width} ${height}" fill="${fill}">${body}</svg>`;
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={20} height={20} />
    </View>
  );
}
