import type { ReactNode } from 'react';
import { Rect, Text as SvgText } from 'react-native-svg';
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
      <Rect
        key="bar"
        x={x - width / 2}
        y={TALLEST - height}
        width={width}
        height={height}
        rx={Math.min(4, width / 3, height / 2)}
        fill={isSelected ? colors.accent : resting}
      />,
      <SvgText
        key="tick"
        x={x}
        y={TALLEST + LABEL_ROOM - 4}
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
