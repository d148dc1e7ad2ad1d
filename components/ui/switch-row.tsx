import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { GroupRow, type GroupRowProps } from './row-group';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<
  GroupRowProps,
  'label' | 'icon' | 'description' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A `GroupRow` whose whole area toggles `value`. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <GroupRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.chartNeutral,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onImage,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
