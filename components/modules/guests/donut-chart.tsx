import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

const SIZE = 124;
const STROKE_WIDTH = 15;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const SEGMENT_GAP = 3;

interface Segment {
  value: number;
  color: ColorName;
}

/** Draws `segments` clockwise from the top, around `children`. The caller provides a legend. */
export function DonutChart({ segments, children }: PropsWithChildren<{ segments: Segment[] }>) {
  const { colors } = useTheme();
  const nonEmptySegments = segments.filter(({ value }) => value > 0);
  const arcs: Segment[] =
    nonEmptySegments.length > 0 ? nonEmptySegments : [{ value: 1, color: 'border' }];
  const lengthPerUnit = CIRCUMFERENCE / sumValues(arcs);
  const gap = arcs.length > 1 ? SEGMENT_GAP : 0;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          {arcs.map(({ value, color }, index) => (
            <Circle
              key={color}
              {...RING}
              fill="none"
              stroke={colors[color]}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[Math.max(value * lengthPerUnit - gap, 1), CIRCUMFERENCE]}
              strokeDashoffset={-sumValues(arcs.slice(0, index)) * lengthPerUnit}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function sumValues(segments: Segment[]): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

const styles = StyleSheet.create({
  chart: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
