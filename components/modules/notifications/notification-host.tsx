import { useLiveUpdates } from '@/hooks/use-live-updates';
import { usePushNotifications } from '@/hooks/use-push-notifications';

import { PermissionPromptSheet } from './permission-prompt-sheet';

/** Runs live updates and the device's notifications while a user is signed in. */
export function NotificationHost() {
  useLiveUpdates();
  usePushNotifications();
  return <PermissionPromptSheet />;
}
