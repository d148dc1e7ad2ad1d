import { useTranslation } from 'react-i18next';

import type { Event } from '@/types/generated';
import { joinDetails } from '@/utils/text';

import { useContactName } from './use-contacts';

/** Returns "You", the host's name in the viewer's contacts, or else the host's display name. */
export function useHostName({ host, isHost }: Event): string {
  const { t } = useTranslation();
  const contactName = useContactName(host.phoneHash, host.displayName);
  return isHost ? t('you') : contactName;
}

/** Returns the host and the place, as lists show them below the title. */
export function useEventByline(event: Event): string {
  const { t } = useTranslation();
  return joinDetails(useHostName(event), event.place ?? (event.meetingUrl && t('online')));
}
