import { useServices } from '@/providers/services-provider';

import { useToast } from './use-toast';

export function useOpenPrivacyNotice(): () => Promise<void> {
  const { config, gateways, preferences } = useServices();
  const { showErrorToast } = useToast();
  return () =>
    gateways.links
      .openInAppBrowser(`${config.apiBaseUrl}/privacy?lang=${preferences.getLanguage()}`)
      .catch(showErrorToast);
}
