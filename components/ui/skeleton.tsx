import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, spacing } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { HStack, VStack } from './stack';

/** Pulses its `Skeleton` children together and announces them as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: spacing.lg }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ height, width = '100%', borderRadius = radius.card }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius, backgroundColor: colors.border, opacity: 0.7 }} />
  );
}

interface SkeletonRowsProps {
  rowCount?: number;
  leadingSize?: number;
}

/** Placeholders in the shape of `ListRow`. */
export function SkeletonRows({ rowCount = 6, leadingSize = sizes.tapTarget }: SkeletonRowsProps) {
  return Array.from({ length: rowCount }, (_, index) => (
    <HStack key={index} gap="md">
      <Skeleton width={leadingSize} height={leadingSize} borderRadius={radius.tile} />
      <VStack flex={1} gap="sm">
        <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={14} />
        <Skeleton width="40%" height={11} />
      </VStack>
    </HStack>
  ));
}
