import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactNameResolver, useContactsState } from '@/hooks/use-contacts';
import type { Attendee } from '@/types/generated';

export interface NamedAttendee extends Attendee {
  key: string;
  name: string;
  /** Empty when neither the server nor this device has the number. */
  phoneE164: string;
}

/** Completes `attendees` with the names and numbers in the host's contacts. */
export function useNamedAttendees(attendees: Attendee[]): NamedAttendee[] {
  const { t } = useTranslation('insights');
  const resolveName = useContactNameResolver();
  const contactsByHash = useContactsState((state) => state.contactsByHash);

  return useMemo(
    () =>
      attendees.map((attendee) => ({
        ...attendee,
        key: attendee.guestId ?? attendee.phoneHash ?? '',
        name: resolveName(attendee.phoneHash, attendee.name) || t('unnamedInvitee'),
        phoneE164:
          attendee.phoneE164 ?? contactsByHash.get(attendee.phoneHash ?? '')?.phoneE164 ?? '',
      })),
    [attendees, contactsByHash, resolveName, t],
  );
}
