import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useNotificationPermission } from '@/hooks/use-notification-permission';

export function PermissionBanner() {
  const { t } = useTranslation(['notifications', 'common']);
  const { missingPermission, requestPermission } = useNotificationPermission();
  if (!missingPermission) return null;

  const label =
    missingPermission === 'denied' ? t('common:actions.openSettings') : t('permission.turnOn');
  return (
    <Banner
      icon="notifications-off-outline"
      message={t(`permission.${missingPermission}`)}
      action={{ label, onPress: requestPermission }}
    />
  );
}
