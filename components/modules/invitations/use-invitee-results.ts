import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactNameResolver, usePhoneRegion } from '@/hooks/use-contacts';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { Invitation, PendingInvitee } from '@/types/generated';
import {
  compareStatuses,
  getInvitationStatus,
  type InviteeStatus,
} from '@/utils/invitation-status';
import { formatPhoneNumber } from '@/utils/phone-number';

export interface InviteeResult extends PendingInvitee {
  name: string;
  status: InviteeStatus;
  /** Absent while `status` is `unsent`. */
  invitation?: Invitation;
}

/** Returns one result per invitee. Those that need the host's attention come first. */
export function useInviteeResults(
  invitations: Invitation[],
  pendingInvitees: PendingInvitee[],
): InviteeResult[] {
  const { t, i18n } = useTranslation('invitations');
  const resolveName = useContactNameResolver();
  const region = usePhoneRegion();
  const currentTime = useCurrentTime();

  return useMemo(() => {
    const getName = (phoneHash: string, invitation?: Invitation) => {
      const phoneE164 = invitation?.recipientPhoneE164;
      const fallback = phoneE164
        ? formatPhoneNumber(phoneE164, region)
        : t('results.unknownPerson');
      return resolveName(phoneHash, invitation?.recipientDisplayName) || fallback;
    };
    const unsentResults = pendingInvitees.map((invitee): InviteeResult => ({
      ...invitee,
      name: getName(invitee.phoneHash),
      status: 'unsent',
    }));
    const sentResults = invitations.map((invitation): InviteeResult => ({
      phoneHash: invitation.recipientHash,
      channel: invitation.channel,
      name: getName(invitation.recipientHash, invitation),
      status: getInvitationStatus(invitation, currentTime),
      invitation,
    }));
    // The two lists refresh separately, so a person who was just invited can be in both.
    const resultsByHash = new Map(
      [...unsentResults, ...sentResults].map((result) => [result.phoneHash, result]),
    );
    const collator = new Intl.Collator(i18n.language);
    return [...resultsByHash.values()].sort(
      (first, second) =>
        compareStatuses(first.status, second.status) || collator.compare(first.name, second.name),
    );
  }, [invitations, pendingInvitees, currentTime, resolveName, region, t, i18n.language]);
}
