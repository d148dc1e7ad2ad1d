import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomablePhoto } from '@/components/modules/occasions/zoomable-photo';
import { IconButton } from '@/components/ui/icon-button';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { GUTTER, radius, spacing, themes } from '@/config/theme';
import type { Image } from '@/types/generated';
import type { RootScreenProps } from '@/types/navigation';

export function PhotoViewerScreen({ route, navigation }: RootScreenProps<'PhotoViewer'>) {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation(['occasions', 'common']);
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<Image>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  function showPhoto(index: number) {
    setCurrentIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <FlatList
        ref={listRef}
        data={photos}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            photo={item}
            label={t('photos.position', { position: index + 1, totalCount: photos.length })}
            width={width}
            height={height}
          />
        )}
      />
      <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
        <IconButton
          variant="onImage"
          icon="close"
          accessibilityLabel={t('common:actions.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <HStack gap="sm" style={[styles.pager, { bottom: insets.bottom + spacing.md }]}>
        <IconButton
          variant="onImage"
          icon="chevron-back"
          accessibilityLabel={t('photos.previous')}
          isDisabled={currentIndex === 0}
          onPress={() => showPhoto(currentIndex - 1)}
        />
        <Text variant="control" color="onImage" aria-live="polite" style={styles.counter}>
          {`${currentIndex + 1} / ${photos.length}`}
        </Text>
        <IconButton
          variant="onImage"
          icon="chevron-forward"
          accessibilityLabel={t('photos.next')}
          isDisabled={currentIndex === photos.length - 1}
          onPress={() => showPhoto(currentIndex + 1)}
        />
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: themes.dark.colors.background },
  closeButton: { position: 'absolute', left: GUTTER },
  pager: { position: 'absolute', alignSelf: 'center' },
  counter: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: themes.dark.colors.imageOverlay,
  },
});
