import { View } from 'react-native';

import { type ColorName, radius } from '@/config/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({ progress, accessibilityLabel, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

interface SegmentedBarProps {
  segments: readonly { value: number; color: ColorName }[];
  accessibilityLabel: string;
}

/** Shows each segment's share of the total. */
export function SegmentedBar({ segments, accessibilityLabel }: SegmentedBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const visibleSegments = segments.filter(({ value }) => value > 0);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.bar, visibleSegments.length === 0 && styles.track]}
    >
      {visibleSegments.map(({ value, color }) => (
        <View key={color} style={{ flex: value, minWidth: 4, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 10, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.pill },
  track: { backgroundColor: colors.border },
}));
