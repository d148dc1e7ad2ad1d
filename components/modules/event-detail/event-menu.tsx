import { useTranslation } from 'react-i18next';

import { useSafetyActions } from '@/components/modules/safety/use-safety-actions';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useContactName } from '@/hooks/use-contacts';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Event } from '@/types/generated';

import { useHostMenuActions } from './use-host-menu-actions';

export function EventMenu({ event }: { event: Event }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hostMenu = useHostMenuActions(event);
  const getSafetyActions = useSafetyActions();
  const authorName = useContactName(event.host.phoneHash, event.host.displayName);
  const actions = event.isHost
    ? hostMenu.actions
    : getSafetyActions({ eventId: event.id, authorName, canBlock: true });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('actions.more')}
        isLoading={hostMenu.isPending}
        onPress={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={event.title}
        actions={actions}
      />
    </>
  );
}
