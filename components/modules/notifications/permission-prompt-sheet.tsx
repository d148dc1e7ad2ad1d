import { useTranslation } from 'react-i18next';

import { IconIllustration } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useContactsState } from '@/hooks/use-contacts';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useNotificationsState } from '@/hooks/use-notifications';
import { useServices } from '@/providers/services-provider';
import { hasContactsAccess } from '@/store/contacts-store';

/** Explains the system prompt when the user gets a first reminder or notification. */
export function PermissionPromptSheet() {
  const { t } = useTranslation('notifications');
  const { dismissPermissionPrompt, postponePermissionPrompt } = useServices().notifications;
  const { missingPermission, requestPermission } = useNotificationPermission();
  const isDue = useNotificationsState((state) => state.isPermissionPromptDue);
  const isPastContactsGate = useContactsState((state) => hasContactsAccess(state.permission));

  return (
    <Sheet
      isOpen={isDue && isPastContactsGate && missingPermission !== null}
      onClose={postponePermissionPrompt}
      title={t('permission.title')}
    >
      <Text color="textMuted">{t('permission.message')}</Text>
      <VStack align="center" style={{ paddingVertical: spacing.md }}>
        <IconIllustration icon="notifications-outline" />
      </VStack>
      <VStack gap="sm">
        <Button label={t('permission.allow')} onPress={requestPermission} />
        <Button
          variant="secondary"
          label={t('permission.decline')}
          onPress={dismissPermissionPrompt}
        />
      </VStack>
    </Sheet>
  );
}
