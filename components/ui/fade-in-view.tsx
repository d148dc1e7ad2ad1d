import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

/** Fades its content up when it mounts. Reanimated skips this under reduced motion. */
export function FadeInView(props: ViewProps) {
  return <Animated.View entering={FadeInDown.duration(240)} {...props} />;
}
