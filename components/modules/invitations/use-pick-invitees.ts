import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAudiencePicker } from '@/hooks/use-audience-picker';
import { useConfirm } from '@/hooks/use-confirm';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useUpdateInviteListMutation } from '@/hooks/use-invitations';
import { useToast } from '@/hooks/use-toast';
import { useRequireVerification } from '@/hooks/use-verification';
import { useServices } from '@/providers/services-provider';
import { hasErrorCode, isTransientError } from '@/services/api-error';
import type { Event } from '@/types/generated';
import { applyListChanges, findListChanges, type ListChanges } from '@/utils/list-changes';

import { useConfirmInviteeRemoval } from './use-confirm-invitee-removal';

/** Edits the invite list in the Audience picker, and continues to sending when people were added. */
export function usePickInvitees({ id: eventId, category, inviteList }: Event) {
  const { t } = useTranslation(['invitations', 'common']);
  const navigation = useNavigation();
  const { unsavedInviteChanges } = useServices();
  const confirm = useConfirm();
  const confirmInviteeRemoval = useConfirmInviteeRemoval();
  const getErrorMessage = useErrorMessage();
  const { showErrorToast } = useToast();
  const pickAudience = useAudiencePicker();
  const requireVerification = useRequireVerification();
  const updateInviteList = useUpdateInviteListMutation(eventId);

  /** The picker has closed by now, so a failure keeps `changes` for its next opening. */
  async function saveChanges(changes: ListChanges): Promise<boolean> {
    try {
      await updateInviteList.mutateAsync(changes);
      unsavedInviteChanges.delete(eventId);
      return true;
    } catch (error) {
      unsavedInviteChanges.set(eventId, changes);
      if (!isTransientError(error) && !hasErrorCode(error, 'version_conflict')) {
        showErrorToast(error);
        return false;
      }
      const shouldRetry = await confirm({
        title: t('listNotSaved'),
        message: getErrorMessage(error),
        confirmLabel: t('common:actions.retry'),
        cancelLabel: t('common:actions.close'),
      });
      return shouldRetry && saveChanges(changes);
    }
  }

  async function pickInvitees() {
    if (!requireVerification()) return;
    const selectedHashes = inviteList ?? [];
    const unsavedChanges = unsavedInviteChanges.get(eventId);
    const draftHashes = unsavedChanges && applyListChanges(selectedHashes, unsavedChanges);
    const hashes = await pickAudience({
      list: 'invite',
      selectedHashes,
      draftHashes,
      eventId,
      category,
    });
    unsavedInviteChanges.delete(eventId);
    if (!hashes) return;

    const pickedChanges = findListChanges(selectedHashes, hashes);
    const isRemovalConfirmed = await confirmInviteeRemoval(pickedChanges);
    const changes = isRemovalConfirmed ? pickedChanges : { ...pickedChanges, removedHashes: [] };
    const { addedHashes, removedHashes } = changes;
    if (addedHashes.length + removedHashes.length === 0) return;

    const isSaved = await saveChanges(changes);
    // The host can have left the screen during the question or the request.
    if (isSaved && addedHashes.length > 0 && navigation.isFocused()) {
      navigation.navigate('InvitationSend', { eventId });
    }
  }

  return { pickInvitees, isSaving: updateInviteList.isPending };
}
