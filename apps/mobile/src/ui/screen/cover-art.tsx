import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/themed-styles';

/** A page of the ledger, and the message that it became. It has no words to translate. */
export function CoverArt(): ReactNode {
  const { cover, coverRule, onCover, paperRule, gold } = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 340 150">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect
          width={200}
          height={124}
          rx={14}
          fill={coverRule}
          transform="rotate(4 122 74) translate(22 12)"
        />
        <G transform="rotate(-4 108 74)">
          <Rect transform="translate(6 12)" width={206} height={124} rx={14} fill={onCover} />
          <Path d="M6.5 54h205M6.5 95h205M44 12.5v123" stroke={paperRule} strokeWidth={1.5} />
          <Path d="m19 34 4 4 8-9M19 75l4 4 8-9M19 116l4 4 8-9" stroke={cover} strokeWidth={2.5} />
          <Path
            d="M58 28h52M58 69h38M58 110h60M172 34h24M172 75h24M172 116h24"
            stroke={cover}
            strokeWidth={6}
          />
          <Path d="M58 41h76M58 82h64M58 123h46" stroke={paperRule} strokeWidth={5} />
          {[27, 68, 109].map((top) => (
            <Path
              key={top}
              d={`M152 ${top}h10m-10 4h10m-8-4c7 0 7 8 0 8h-2l7 6`}
              stroke={cover}
              strokeWidth={1.7}
            />
          ))}
        </G>
        <Path
          d="M240 56h80a14 14 0 0 1 14 14v66l-14-12h-80a14 14 0 0 1-14-14V70a14 14 0 0 1 14-14z"
          fill={gold}
        />
        <Path d="M243 75h72M243 89h48" stroke={cover} strokeWidth={6} />
        <Path d="m294 107 5 5 10-11m-2 10 1 1 10-11" stroke={cover} strokeWidth={2.5} />
        <Path
          d="M236 22c24-4 42 4 48 22"
          stroke={onCover}
          strokeWidth={2.5}
          strokeDasharray="0.1 8"
        />
        <Circle cx={236} cy={22} r={3.5} fill={gold} />
      </G>
    </Svg>
  );
}
