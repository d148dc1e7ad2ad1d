import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAudiencePicker } from '@/hooks/use-audience-picker';
import { useConfirm } from '@/hooks/use-confirm';
import { useErrorMessage } from '@/hooks/use-error-message';
import { type InviteListChanges, useUpdateInviteListMutation } from '@/hooks/use-invitations';
import { useRequireVerification } from '@/hooks/use-verification';
import type { Event } from '@/types/generated';

/** Edits the invite list in the Audience picker, and continues to sending when people were added. */
export function usePickInvitees({ id: eventId, inviteList }: Event) {
  const { t } = useTranslation(['invitations', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const pickAudience = useAudiencePicker();
  const requireVerification = useRequireVerification();
  const updateInviteList = useUpdateInviteListMutation(eventId);

  function confirmRemoval(count: number) {
    return confirm({
      title: t('removal.title', { count }),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
  }

  /** The picker has closed by now, so a failure keeps the selection until the host discards it. */
  async function saveChanges(changes: InviteListChanges): Promise<boolean> {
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
    const addedHashes = hashes.filter((hash) => !selectedHashes.includes(hash));
    const removedHashes = selectedHashes.filter((hash) => !hashes.includes(hash));
    if (removedHashes.length > 0 && !(await confirmRemoval(removedHashes.length))) return;
    if ((await saveChanges({ addedHashes, removedHashes })) && addedHashes.length > 0) {
      navigation.navigate('InvitationSend', { eventId });
    }
  }

  return { pickInvitees, isSaving: updateInviteList.isPending };
}
