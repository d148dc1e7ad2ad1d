import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/action-sheet';
import { getAnnouncementTitle } from '@/schema/announcement';
import type { Event } from '@/types/generated';

import { useEventCommands } from './use-event-commands';

export function useHostMenuActions(event: Event): { actions: SheetAction[]; isPending: boolean } {
  const { t, i18n } = useTranslation('eventDetail', { keyPrefix: 'menu' });
  const navigation = useNavigation();
  const { cancelEvent, deleteEvent, isCancelling, isDeleting } = useEventCommands();

  const announcementAction: SheetAction = {
    icon: 'megaphone-outline',
    label: getAnnouncementTitle(i18n, event),
    onPress: () => navigation.navigate('Announcement', { eventId: event.id }),
  };
  const duplicateAction: SheetAction = {
    icon: 'copy-outline',
    label: t('duplicate'),
    onPress: () => navigation.navigate('DuplicateEvent', { eventId: event.id }),
  };
  const cancelAction: SheetAction = {
    icon: 'close-circle-outline',
    label: t('cancel.label', { context: event.category }),
    onPress: () => cancelEvent(event),
  };
  const deleteAction: SheetAction = {
    icon: 'trash-outline',
    label: t('delete.label', { context: event.category }),
    isDestructive: true,
    onPress: () => deleteEvent(event),
  };

  return {
    actions: [
      announcementAction,
      duplicateAction,
      ...(event.status === 'active' ? [cancelAction] : []),
      deleteAction,
    ],
    isPending: isCancelling || isDeleting,
  };
}
