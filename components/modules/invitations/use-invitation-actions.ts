import { useContactsState } from '@/hooks/use-contacts';
import {
  useResendInvitationsMutation,
  useSendScheduledInvitationsMutation,
} from '@/hooks/use-invitations';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import type { Invitation } from '@/types/generated';

export function useInvitationActions(eventId: string, smsText: string) {
  const { links } = useServices().gateways;
  const { showErrorToast } = useToast();
  const contactsByHash = useContactsState((state) => state.contactsByHash);
  const { mutateAsync: resendInvitations } = useResendInvitationsMutation(eventId);
  const { mutateAsync: sendScheduled } = useSendScheduledInvitationsMutation(eventId);

  function sendFromPhone({ recipientHash, recipientPhoneE164, linkUrl }: Invitation) {
    const phoneE164 = recipientPhoneE164 ?? contactsByHash.get(recipientHash)?.phoneE164;
    const body = `${smsText}\n\n${linkUrl}`;
    return phoneE164 ? links.composeSms(phoneE164, body) : links.shareText(body);
  }

  async function runAction(invitation: Invitation) {
    if (invitation.action === 'send_from_phone') {
      await sendFromPhone(invitation);
    } else if (invitation.action) {
      await resendInvitations({ action: invitation.action, invitationIds: [invitation.id] });
    }
  }

  return {
    runAction: (invitation: Invitation) => runAction(invitation).catch(showErrorToast),
    sendScheduledNow: () => sendScheduled().catch(showErrorToast),
    retryInvitations: (invitationIds: string[]) =>
      resendInvitations({ action: 'retry', invitationIds }).catch(showErrorToast),
  };
}
