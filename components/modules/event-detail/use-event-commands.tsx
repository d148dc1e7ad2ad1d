import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoticePreview } from '@/components/modules/notifications/notice-preview';
import { useConfirm } from '@/hooks/use-confirm';
import { useCancelEventMutation, useDeleteEventMutation } from '@/hooks/use-events';
import { useToast } from '@/hooks/use-toast';

/** Cancels or deletes an event after confirmation. A failure appears as a toast. */
export function useEventCommands() {
  const { t } = useTranslation('eventDetail', { keyPrefix: 'menu' });
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast, showErrorToast } = useToast();
  const cancelMutation = useCancelEventMutation();
  const deleteMutation = useDeleteEventMutation();

  function confirmCommand(command: 'cancel' | 'delete', eventId: string): Promise<boolean> {
    return confirm({
      title: t(`${command}.title`),
      message: t(`${command}.message`),
      details: <NoticePreview eventId={eventId} />,
      confirmLabel: t(`${command}.label`),
      cancelLabel: t('keepEvent'),
      isDestructive: true,
    });
  }

  async function cancelEvent(eventId: string) {
    if (await confirmCommand('cancel', eventId)) {
      cancelMutation.mutate(eventId, { onError: showErrorToast });
    }
  }

  async function deleteEvent(eventId: string) {
    if (await confirmCommand('delete', eventId)) {
      await deleteMutation.mutateAsync(eventId).then(closeEventScreens, showErrorToast);
    }
  }

  function closeEventScreens() {
    showToast(t('delete.done'));
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
  }

  return {
    cancelEvent,
    deleteEvent,
    isCancelling: cancelMutation.isPending,
    /** Stays true after the deletion, while the screens close. */
    isDeleting: deleteMutation.isPending || deleteMutation.isSuccess,
  };
}
