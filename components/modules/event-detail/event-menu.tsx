import { useTranslation } from 'react-i18next';

import { useHostMenuActions } from '@/components/modules/event-detail/use-host-menu-actions';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Event } from '@/types/generated';

export function EventMenu({ event }: { event: Event }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hostMenu = useHostMenuActions(event);
  const actions = event.isHost ? hostMenu.actions : [];

  if (actions.length === 0) {
    return null;
  }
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
