import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { COVER_ASPECT_RATIO, radius, spacing } from '@/config/theme';
import { useFormField } from '@/hooks/use-form-field';
import { useImageUpload } from '@/hooks/use-image-upload';
import { createStyles } from '@/hooks/use-theme';
import type { Category } from '@/types/generated';

import { EventCover } from './event-cover';
import { UploadErrorBanner } from './upload-error-banner';

interface CoverPickerProps {
  /** The form value: the URL of an uploaded image, or null. */
  name: string;
  eventId?: string;
  category: Category;
  /** Shown while the value is null, instead of the default cover of `category`. */
  fallbackUrl?: string | null;
}

/** An image that the user replaces from the camera or the library. */
export function CoverPicker({ name, eventId, category, fallbackUrl }: CoverPickerProps) {
  const { t } = useTranslation('eventForm');
  const styles = useStyles();
  const { value: url, error, setValue: setUrl } = useFormField<string | null>(name);
  const upload = useImageUpload((image) => setUrl(image.url));

  return (
    <VStack gap="sm">
      <EventCover
        eventId={eventId}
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
                onPress={() => setUrl(null)}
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
      <UploadErrorBanner upload={upload} />
      {!!error && <FieldError message={t('cover.refused')} />}
    </VStack>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    justifyContent: 'flex-end',
    padding: 10,
    borderRadius: radius.cover,
  },
  progressPanel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
}));
