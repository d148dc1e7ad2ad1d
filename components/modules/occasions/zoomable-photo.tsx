import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Image as Photo } from '@/types/generated';

const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  photo: Photo;
  label: string;
  width: number;
  height: number;
}

/** A pinch magnifies the area between the fingers until they are lifted. */
export function ZoomablePhoto({ photo, label, width, height }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) =>
      focalOffset.set({ x: focalX - width / 2, y: focalY - height / 2 }),
    )
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={{ width, height }}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            alt={label}
            source={{ uri: photo.url }}
            placeholder={{ uri: photo.thumbnailUrl }}
            contentFit="contain"
            placeholderContentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
