import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAudiencePicker } from '@/hooks/use-audience-picker';
import { useConfirm } from '@/hooks/use-confirm';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useUpdateInviteListMutation } from '@/hooks/use-invitations';
import { useRequireVerification } from '@/hooks/use-verification';
import type { Event } from '@/types/generated';
import { findListChanges, type ListChanges } from '@/utils/list-changes';

import { useConfirmInviteeRemoval } from './use-confirm-invitee-removal';

/** Edits the invite list in the Audience picker, and continues to sending when people were added. */
export function usePickInvitees({ id: eventId, inviteList }: Event) {
  const { t } = useTranslation(['invitations', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmInviteeRemoval = useConfirmInviteeRemoval();
  const getErrorMessage = useErrorMessage();
  const pickAudience = useAudiencePicker();
  const requireVerification = useRequireVerification();
  const updateInviteList = useUpdateInviteListMutation(eventId);

  /** The picker has closed by now, so a failure keeps the selection until the host discards it. */
  async function saveChanges(changes: ListChanges): Promise<boolean> {
    try {
      await updateInviteList.mutateAsync(changes);
      return true;
    } catch (error) {
      const shouldRetry = await confirm({
        title: t('listNotSaved'),
        message: getErrorMessage(error),
        confirmLabel: t('common:actions.retry'),
        cancelLabel: t('common:discard.confirm'),
      });
      return shouldRetry && saveChanges(changes);
    }
  }

  async function pickInvitees() {
    const selectedHashes = inviteList ?? [];
    const hashes =
      requireVerification() && (await pickAudience({ list: 'invite', selectedHashes, eventId }));
    if (!hashes) return;
    const changes = findListChanges(selectedHashes, hashes);
    const { addedHashes, removedHashes } = changes;
    if (addedHashes.length + removedHashes.length === 0) return;

    const isSaved = (await confirmInviteeRemoval(changes)) && (await saveChanges(changes));
    if (isSaved && addedHashes.length > 0) navigation.navigate('InvitationSend', { eventId });
  }

  return { pickInvitees, isSaving: updateInviteList.isPending };
}
