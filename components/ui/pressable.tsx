import { type ReactNode, useRef } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const PRESS_TIMING = { duration: 110 };
const PRESSED_SCALE_CHANGE = 0.025;
const PRESSED_OPACITY_CHANGE = 0.25;

/** While a returned promise is pending, further presses are ignored. */
export type PressHandler = () => unknown;

export interface LabeledAction {
  label: string;
  onPress: PressHandler;
}

interface PressableProps extends Omit<NativePressableProps, 'onPressIn' | 'onPressOut'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Pressable({ onPress, role = 'button', style, ...pressableProps }: PressableProps) {
  const isPendingRef = useRef(false);
  const pressProgress = useSharedValue(0);
  const scaleChange = useReducedMotion() ? 0 : PRESSED_SCALE_CHANGE;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * PRESSED_OPACITY_CHANGE,
    transform: [{ scale: 1 - pressProgress.get() * scaleChange }],
  }));

  function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <AnimatedPressable
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
