import { useCallback } from 'react';

import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';

/** The URL is built from the token alone, because any app can hand this one a link to any host. */
export function useOpenWebInvitation(): (token: string) => Promise<void> {
  const { config, gateways } = useServices();
  const { showErrorToast } = useToast();
  return useCallback(
    (token) =>
      gateways.links.openInAppBrowser(`${config.apiBaseUrl}/i/${token}`).catch(showErrorToast),
    [config, gateways, showErrorToast],
  );
}
