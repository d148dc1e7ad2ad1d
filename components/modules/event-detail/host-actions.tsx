import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

import { useInviteAction } from '@/components/modules/invitations/use-invite-action';
import { HStack } from '@/components/ui/stack';
import { ToolbarButton } from '@/components/ui/toolbar-button';
import type { Event } from '@/types/generated';

export function HostActions({ event }: { event: Event }) {
  const { t } = useTranslation('eventDetail', { keyPrefix: 'hostActions' });
  const navigation = useNavigation();
  const inviteAction = useInviteAction(event);
  const params = { eventId: event.id };
  const isActive = event.status === 'active';

  return (
    <HStack gap="sm" wrap>
      <ToolbarButton
        icon="stats-chart-outline"
        label={t('insights')}
        onPress={() => navigation.navigate('Insights', params)}
      />
      {isActive && (
        <ToolbarButton
          icon="create-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('EditEvent', params)}
        />
      )}
      {isActive && !isPast(event.endAt) && (
        <ToolbarButton
          icon="person-add-outline"
          label={t('invite', { context: event.category })}
          {...inviteAction}
        />
      )}
    </HStack>
  );
}
