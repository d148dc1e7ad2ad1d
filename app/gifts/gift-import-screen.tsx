import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/error-banner';
import { Gutter } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { ImportIntro } from '@/components/modules/gift-import/import-intro';
import { ImportPreview } from '@/components/modules/gift-import/import-preview';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useGiftImportPreview } from '@/hooks/use-gift-files';
import type { RootScreenProps } from '@/types/navigation';

export function GiftImportScreen({ navigation }: RootScreenProps<'GiftImport'>) {
  const { t } = useTranslation('gifts');
  const { previewedFile, isPending, error, chooseFile, chooseDateOrder } = useGiftImportPreview();

  if (!previewedFile) {
    return (
      <ScrollScreen
        header={<ScreenHeader title={t('import.title')} />}
        footer={
          <>
            <ErrorBanner error={error} />
            <Button
              icon="document-outline"
              label={t('import.chooseFile')}
              isLoading={isPending}
              onPress={chooseFile}
            />
          </>
        }
      >
        <ImportIntro />
      </ScrollScreen>
    );
  }
  return (
    <ImportPreview
      key={previewedFile.file.uri}
      previewedFile={previewedFile}
      header={
        <>
          <ScreenHeader title={previewedFile.file.name}>
            <IconButton
              icon="folder-open-outline"
              accessibilityLabel={t('import.chooseAnotherFile')}
              isLoading={isPending}
              onPress={chooseFile}
            />
          </ScreenHeader>
          {error && (
            <Gutter>
              <ErrorBanner error={error} />
            </Gutter>
          )}
        </>
      }
      onChooseDateOrder={chooseDateOrder}
      onImported={() => navigation.popTo('Main', { screen: 'Gifts', params: { year: 'all' } })}
    />
  );
}
