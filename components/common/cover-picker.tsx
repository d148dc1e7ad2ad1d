import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/config/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useImageUpload } from '@/hooks/use-image-upload';
import { createStyles } from '@/hooks/use-theme';
import type { Category } from '@/types/generated';

import { EventCover } from './event-cover';

interface CoverPickerProps {
  category: Category;
  url: string | null;
  /** Shown while `url` is null, in place of the default cover of `category`. */
  fallbackUrl?: string | null;
  onChange: (url: string | null) => void;
}

/** An image that the user replaces from the camera or the library. */
export function CoverPicker({ category, url, fallbackUrl, onChange }: CoverPickerProps) {
  const { t } = useTranslation(['eventForm', 'common']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const upload = useImageUpload((image) => onChange(image.url));

  return (
    <VStack gap="sm">
      <EventCover
        category={category}
        url={upload.previewUri ?? url ?? fallbackUrl}
        style={styles.cover}
      >
        {upload.isUploading ? (
          <View style={styles.progressPanel}>
            <Text variant="label">{t('cover.uploading')}</Text>
            <ProgressBar progress={upload.progress} accessibilityLabel={t('cover.uploading')} />
          </View>
        ) : (
          <HStack gap="sm" justify="flex-end">
            {url !== null && (
              <IconButton
                variant="onImage"
                icon="trash-outline"
                accessibilityLabel={t('cover.remove')}
                onPress={() => onChange(null)}
              />
            )}
            {upload.isCameraAvailable && (
              <IconButton
                variant="onImage"
                icon="camera-outline"
                accessibilityLabel={t('cover.takePhoto')}
                onPress={upload.takePhoto}
              />
            )}
            <IconButton
              variant="onImage"
              icon="image-outline"
              accessibilityLabel={t('cover.pickImage')}
              onPress={() => upload.pickImages(1)}
            />
          </HStack>
        )}
      </EventCover>
      {upload.error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t('cover.uploadFailed', { reason: getErrorMessage(upload.error) })}
          action={{ label: t('common:actions.retry'), onPress: upload.retry }}
        />
      )}
    </VStack>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { aspectRatio: 2, justifyContent: 'flex-end', padding: 10, borderRadius: radius.cover },
  progressPanel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
}));
