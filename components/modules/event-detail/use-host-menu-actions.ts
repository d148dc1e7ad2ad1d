import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/action-sheet';
import { useConfirm } from '@/hooks/use-confirm';
import { useCancelEventMutation, useDeleteEventMutation } from '@/hooks/use-events';
import { useToast } from '@/hooks/use-toast';
import type { Event } from '@/types/generated';

export function useHostMenuActions(event: Event): { actions: SheetAction[]; isPending: boolean } {
  const { t } = useTranslation('eventDetail', { keyPrefix: 'menu' });
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast, showErrorToast } = useToast();
  const cancelMutation = useCancelEventMutation();
  const deleteMutation = useDeleteEventMutation();

  function confirmAction(action: 'cancel' | 'delete'): Promise<boolean> {
    return confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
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
    actions: [duplicateAction, ...(event.status === 'active' ? [cancelAction] : []), deleteAction],
    isPending: cancelMutation.isPending || deleteMutation.isPending,
  };
}
