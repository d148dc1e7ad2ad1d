import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UploadErrorBanner } from '@/components/common/upload-error-banner';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { ProgressBar } from '@/components/ui/progress-bar';
import { GroupRow } from '@/components/ui/row-group';
import { VStack } from '@/components/ui/stack';
import { spacing } from '@/config/theme';
import { useFormField } from '@/hooks/use-form-field';
import { useImageUpload } from '@/hooks/use-image-upload';
import type { EventFormValues } from '@/schema/event-form-values';
import { occasionLimits } from '@/schema/occasion';

import { PhotoGrid } from './photo-grid';

export function PhotosRow() {
  const { t } = useTranslation(['occasions', 'eventForm', 'common']);
  const { setValues } = useFormikContext<EventFormValues>();
  const { value: urls, error } = useFormField<string[]>('photoUrls');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const upload = useImageUpload(
    ({ url }) => void setValues((values) => ({ ...values, photoUrls: [...values.photoUrls, url] })),
  );
  const maxCount = occasionLimits.photoCount;
  const isFull = urls.length >= maxCount;
  const canAdd = !isFull && !upload.isUploading;

  return (
    <GroupRow
      icon="images-outline"
      label={t('photos.label')}
      description={urls.length > 0 ? `${urls.length} / ${maxCount}` : undefined}
      placeholder={isFull ? undefined : t('common:actions.add')}
      error={error}
      onPress={canAdd ? () => upload.pickImages(maxCount - urls.length) : undefined}
    >
      {(urls.length > 0 || upload.isUploading || upload.error) && (
        <VStack gap="md" style={styles.content}>
          <PhotoGrid urls={urls} columnCount={4} onPress={setSelectedIndex} />
          {upload.isUploading && (
            <ProgressBar
              progress={upload.progress}
              accessibilityLabel={t('eventForm:cover.uploading')}
            />
          )}
          <UploadErrorBanner upload={upload} />
        </VStack>
      )}
      {selectedIndex !== null && (
        <PhotoActionSheet index={selectedIndex} onClose={() => setSelectedIndex(null)} />
      )}
    </GroupRow>
  );
}

function PhotoActionSheet({ index, onClose }: { index: number; onClose: () => void }) {
  const { t } = useTranslation(['occasions', 'common']);
  const { value: urls, setValue: setUrls } = useFormField<string[]>('photoUrls');
  const { setValue: setCoverUrl } = useFormField<string>('coverUrl');
  const url = urls[index];
  if (!url) return null;

  const otherUrls = urls.filter((_, otherIndex) => otherIndex !== index);
  const movePhoto = (newIndex: number) =>
    setUrls([...otherUrls.slice(0, newIndex), url, ...otherUrls.slice(newIndex)]);
  const actions: (SheetAction | false)[] = [
    { icon: 'image-outline', label: t('photos.useAsCover'), onPress: () => setCoverUrl(url) },
    index > 0 && {
      icon: 'arrow-back-outline',
      label: t('photos.moveEarlier'),
      onPress: () => movePhoto(index - 1),
    },
    index < otherUrls.length && {
      icon: 'arrow-forward-outline',
      label: t('photos.moveLater'),
      onPress: () => movePhoto(index + 1),
    },
    {
      icon: 'trash-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: () => setUrls(otherUrls),
    },
  ];

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t('photos.position', { position: index + 1, totalCount: urls.length })}
      actions={actions.filter((action) => action !== false)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
