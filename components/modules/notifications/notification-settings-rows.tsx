import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useUpdateUserMutation } from '@/hooks/use-account';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useCurrentUser } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';

/** The rows of a `RowGroup` in Settings. */
export function NotificationSettingsRows() {
  const { t } = useTranslation('notifications');
  const { gateways, notifications } = useServices();
  const { showErrorToast } = useToast();
  const { missingPermission, requestPermission } = useNotificationPermission();
  const { mutateAsync: updateUser, isPending, variables } = useUpdateUserMutation();
  const user = useCurrentUser();
  const pendingChanges = isPending ? variables : {};
  const pushEnabled = pendingChanges.pushEnabled ?? user.pushEnabled;

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label={t('settings.push')}
        value={pushEnabled}
        onChange={(value) => updateUser({ pushEnabled: value }).catch(showErrorToast)}
      />
      {missingPermission && (
        <GroupRow
          icon="alert-circle-outline"
          label={t('settings.permission')}
          description={t(`permission.${missingPermission}`)}
          hasChevron
          onPress={requestPermission}
        />
      )}
      {pushEnabled && gateways.push.hasExactAlarmSetting() && (
        <GroupRow
          icon="timer-outline"
          label={t('settings.exactAlarms')}
          description={t('settings.exactAlarmsDescription')}
          hasChevron
          onPress={() => notifications.openExactAlarmSettings().catch(showErrorToast)}
        />
      )}
      {user.verified && (
        <SwitchRow
          icon="chatbubble-outline"
          label={t('settings.smsFallback')}
          description={t('settings.smsFallbackDescription')}
          value={pendingChanges.smsFallbackEnabled ?? user.smsFallbackEnabled}
          onChange={(value) => updateUser({ smsFallbackEnabled: value }).catch(showErrorToast)}
        />
      )}
    </>
  );
}
