import { useServices } from '@/providers/services-provider';

import { useNotificationsState } from './use-notifications';
import { useCurrentUser } from './use-session';
import { useToast } from './use-toast';

/** `missingPermission` is null unless the user has notifications on and the system withholds them. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { pushEnabled } = useCurrentUser();
  const { showErrorToast } = useToast();
  const permission = useNotificationsState((state) => state.permission);

  return {
    missingPermission: pushEnabled && permission !== 'granted' ? permission : null,
    requestPermission: () => notifications.requestPermission().catch(showErrorToast),
  };
}
