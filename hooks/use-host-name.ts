import { useTranslation } from 'react-i18next';

import { useContactName } from '@/hooks/use-contacts';
import type { Event } from '@/types/generated';

/** Returns "You", the host's name in the viewer's contacts, or else the host's display name. */
export function useHostName({ host, isHost }: Event): string {
  const { t } = useTranslation();
  const contactName = useContactName(host.phoneHash, host.displayName);
  return isHost ? t('you') : contactName;
}
