import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useInviteAction } from '@/components/modules/invitations/use-invite-action';
import { Button, type ButtonProps } from '@/components/ui/button';
import { HStack } from '@/components/ui/stack';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';
import type { Event } from '@/types/generated';

export function HostActions({ event }: { event: Event }) {
  const { t } = useTranslation('eventDetail', { keyPrefix: 'hostActions' });
  const navigation = useNavigation();
  const inviteAction = useInviteAction(event);
  const params = { eventId: event.id };
  const isActive = event.status === 'active';

  return (
    <HStack gap="sm" wrap>
      <HostAction
        icon="stats-chart-outline"
        label={t('insights')}
        onPress={() => navigation.navigate('Insights', params)}
      />
      {isActive && (
        <HostAction
          icon="create-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('EditEvent', params)}
        />
      )}
      {isActive && <HostAction icon="person-add-outline" label={t('invite')} {...inviteAction} />}
    </HStack>
  );
}

function HostAction({
  icon,
  ...buttonProps
}: Pick<ButtonProps, 'icon' | 'label' | 'isLoading' | 'onPress'>) {
  const isCompactWindow = useIsCompactWindow();
  return (
    <Button
      variant="secondary"
      size="medium"
      icon={isCompactWindow ? undefined : icon}
      style={{ flexGrow: 1 }}
      {...buttonProps}
    />
  );
}
