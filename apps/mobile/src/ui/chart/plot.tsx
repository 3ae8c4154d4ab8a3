import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Svg } from 'react-native-svg';

export interface ChartProps {
  /** What the chart shows, for a screen reader. A ChartReadout gives it each value in turn. */
  label: string;
  selected: number;
  onSelect: (index: number) => void;
}

interface PlotProps extends Omit<ChartProps, 'selected'> {
  height: number;
  /** Where each mark stands across the plot, from 0 to 1. */
  positions: readonly number[];
  draw: (width: number) => ReactNode;
}

/** Marks can be far narrower than a thumb, so a touch anywhere selects the nearest one. */
export function Plot({ label, height, positions, onSelect, draw }: PlotProps): ReactNode {
  const [width, setWidth] = useState(0);
  function selectNearest({ nativeEvent }: GestureResponderEvent): void {
    const gaps = positions.map((position) => Math.abs(position * width - nativeEvent.locationX));
    onSelect(gaps.indexOf(Math.min(...gaps)));
  }
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectNearest}
      onResponderRelease={selectNearest}
    >
      <View style={styles.drawing}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {draw(width)}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
