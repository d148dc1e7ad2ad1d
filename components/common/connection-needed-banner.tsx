import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-network';

/** Warns, while offline, that the action below it needs the server. */
export function ConnectionNeededBanner() {
  const { t } = useTranslation('errors');
  const isOnline = useIsOnline();
  return (
    !isOnline && <Banner icon="cloud-offline-outline" message={t('codes.network_unavailable')} />
  );
}
