import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoticePreview } from '@/components/modules/notifications/notice-preview';
import type { SheetAction } from '@/components/ui/action-sheet';
import { useConfirm } from '@/hooks/use-confirm';
import { useCancelEventMutation, useDeleteEventMutation } from '@/hooks/use-events';
import { useToast } from '@/hooks/use-toast';
import { getAnnouncementTitle } from '@/schema/announcement';
import type { Event } from '@/types/generated';

export function useHostMenuActions(event: Event): { actions: SheetAction[]; isPending: boolean } {
  const { t, i18n } = useTranslation('eventDetail', { keyPrefix: 'menu' });
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast, showErrorToast } = useToast();
  const cancelMutation = useCancelEventMutation();
  const deleteMutation = useDeleteEventMutation();

  function confirmAction(action: 'cancel' | 'delete'): Promise<boolean> {
    return confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      details: <NoticePreview eventId={event.id} />,
      confirmLabel: t(`${action}.label`),
      cancelLabel: t('keepEvent'),
      isDestructive: true,
    });
  }

  async function cancelEvent() {
    if (await confirmAction('cancel')) {
      await cancelMutation.mutateAsync(event.id);
    }
  }

  async function deleteEvent() {
    if (await confirmAction('delete')) {
      await deleteMutation.mutateAsync(event.id);
      showToast(t('delete.done'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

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
    label: t('cancel.label'),
    onPress: () => cancelEvent().catch(showErrorToast),
  };
  const deleteAction: SheetAction = {
    icon: 'trash-outline',
    label: t('delete.label'),
    isDestructive: true,
    onPress: () => deleteEvent().catch(showErrorToast),
  };

  return {
    actions: [
      announcementAction,
      duplicateAction,
      ...(event.status === 'active' ? [cancelAction] : []),
      deleteAction,
    ],
    isPending: cancelMutation.isPending || deleteMutation.isPending,
  };
}
