import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NoticePreview } from '@/components/modules/notifications/notice-preview';
import { useConfirm } from '@/hooks/use-confirm';
import { useCancelEventMutation, useDeleteEventMutation } from '@/hooks/use-events';
import { useToast } from '@/hooks/use-toast';
import type { Event } from '@/types/generated';

/** Cancels or deletes an event after confirmation. A failure appears as a toast. */
export function useEventCommands() {
  const { t } = useTranslation('eventDetail', { keyPrefix: 'menu' });
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast, showErrorToast } = useToast();
  const cancelMutation = useCancelEventMutation();
  const deleteMutation = useDeleteEventMutation();

  function confirmCommand(command: 'cancel' | 'delete', event: Event): Promise<boolean> {
    const context = event.category;
    return confirm({
      title: t(`${command}.title`, { context }),
      message: t(`${command}.message`, { context }),
      details: <NoticePreview eventId={event.id} />,
      confirmLabel: t(`${command}.label`, { context }),
      cancelLabel: t('keepEvent', { context }),
      isDestructive: true,
    });
  }

  async function cancelEvent(event: Event) {
    if (await confirmCommand('cancel', event)) {
      cancelMutation.mutate(event.id, { onError: showErrorToast });
    }
  }

  async function deleteEvent(event: Event) {
    if (await confirmCommand('delete', event)) {
      await deleteMutation
        .mutateAsync(event.id)
        .then(() => closeEventScreens(event), showErrorToast);
    }
  }

  function closeEventScreens(event: Event) {
    showToast(t('delete.done', { context: event.category }));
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
