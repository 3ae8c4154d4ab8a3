import type { ReactNode } from 'react';
import { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { useColors } from '../theme/themed-styles';
import { Plot, type ChartProps } from './plot';

const HEIGHT = 112;
const MARGIN = 8;

interface Point {
  x: number;
  y: number;
}

/** Each value's place between the least and the greatest. Equal values stand in the middle. */
function spread(values: readonly number[]): number[] {
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  return values.map((value) => (greatest > least ? (value - least) / (greatest - least) : 0.5));
}

function outline(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** Only the first and the last tick are shown. */
export function LineChart({
  points,
  selected,
  ...plot
}: ChartProps & { points: readonly (Point & { tick: string })[] }): ReactNode {
  const colors = useColors();
  const across = spread(points.map(({ x }) => x));
  const up = spread(points.map(({ y }) => y));

  function draw(width: number): ReactNode {
    const line = across.map((share, index) => ({
      x: MARGIN + share * (width - 2 * MARGIN),
      y: MARGIN + (1 - (up[index] ?? 0)) * (HEIGHT - 3 * MARGIN),
    }));
    const floor = line.map(({ x }) => ({ x, y: HEIGHT })).reverse();
    const { x, y } = line[selected] ?? {};
    return (
      <>
        <Polygon points={outline([...line, ...floor])} fill={colors.accentSoft} />
        <Line x1={0} x2={width} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.line} />
        <Line x1={x} x2={x} y1={y} y2={HEIGHT} stroke={colors.accentMid} strokeDasharray="3 3" />
        <Polyline
          points={outline(line)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={x} cy={y} r={5} fill={colors.accent} stroke={colors.surface} strokeWidth={2} />
      </>
    );
  }

  return (
    <Stack gap="xs">
      <Plot {...plot} height={HEIGHT} positions={across} draw={draw} />
      <Row aria-hidden justify="space-between">
        {[0, -1].map((end) => (
          <Text key={end} variant="caption" color="muted">
            {points.at(end)?.tick}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
