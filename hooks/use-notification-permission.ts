import { useNotificationsState } from '@/hooks/use-notifications';
import { useCurrentUser } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';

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
