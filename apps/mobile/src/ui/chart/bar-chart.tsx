import type { ReactNode } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';
import { useColors } from '../theme/themed-styles';
import { typography } from '../theme/typography';
import { Plot, type ChartProps } from './plot';

const TALLEST = 112;
const LABEL_ROOM = 22;
const WIDEST = 44;
/** A bar of nothing still marks its place. */
const STUB = 3;

interface Bar {
  value: number;
  /** A letter or two, or empty. */
  tick: string;
}

/** Rounded at the top, and square where it stands. */
function barOutline(left: number, width: number, height: number): string {
  const r = Math.min(5, width / 3, height);
  const top = `q0 ${-r} ${r} ${-r} h${width - 2 * r} q${r} 0 ${r} ${r}`;
  return `M${left} ${TALLEST} v${r - height} ${top} V${TALLEST} z`;
}

export function BarChart({
  bars,
  selected,
  ...plot
}: ChartProps & { bars: readonly Bar[] }): ReactNode {
  const colors = useColors();
  const most = Math.max(1, ...bars.map(({ value }) => value));
  const centre = (index: number): number => (index + 0.5) / bars.length;

  function drawBar({ value, tick }: Bar, index: number, plotWidth: number): ReactNode {
    const x = centre(index) * plotWidth;
    const width = Math.min(WIDEST, (0.72 * plotWidth) / bars.length);
    const height = Math.max(STUB, (value / most) * TALLEST);
    const isSelected = index === selected;
    const resting = value > 0 ? colors.accentMid : colors.line;
    const { fontFamily, fontSize, fontWeight } = typography[isSelected ? 'label' : 'caption'];
    return [
      <Path
        key="bar"
        d={barOutline(x - width / 2, width, height)}
        fill={isSelected ? colors.accent : resting}
      />,
      <SvgText
        key="tick"
        transform={`translate(${x} ${TALLEST + LABEL_ROOM - 4})`}
        textAnchor="middle"
        fill={isSelected ? colors.text : colors.muted}
        {...{ fontFamily, fontSize, fontWeight }}
      >
        {tick}
      </SvgText>,
    ];
  }

  return (
    <Plot
      {...plot}
      height={TALLEST + LABEL_ROOM}
      positions={bars.map((_, index) => centre(index))}
      draw={(width) => bars.map((bar, index) => drawBar(bar, index, width))}
    />
  );
}
