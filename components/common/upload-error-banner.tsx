import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { useImageUpload } from '@/hooks/use-image-upload';

export function UploadErrorBanner({ upload }: { upload: ReturnType<typeof useImageUpload> }) {
  const { t } = useTranslation(['eventForm', 'common']);
  const getErrorMessage = useErrorMessage();
  if (!upload.error) return null;

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={t('cover.uploadFailed', { reason: getErrorMessage(upload.error) })}
      action={{ label: t('common:actions.retry'), onPress: upload.retry }}
    />
  );
}
