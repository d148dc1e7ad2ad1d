import type { AppServices } from '@/services/app-services';
import { getUnreadCount } from '@/types/generated';
import { ignoreError } from '@/utils/ignore-error';

/**
 * Fetches invitations, notices and reminders, and uploads queued gift edits, while the app is
 * closed. Where the system refuses the task, the server's fallback texts take over.
 */
export function registerBackgroundSync(services: AppServices): void {
  void services.gateways.backgroundTask
    .register(() => syncInBackground(services))
    .catch(ignoreError);
}

async function syncInBackground(services: AppServices): Promise<void> {
  const { apiClient, gateways, notifications, session } = services;
  await services.restore();
  if (!session.store.getState().user) return;

  await notifications.sync();
  const { data } = await getUnreadCount({ client: apiClient });
  await gateways.push.setBadgeCount(data.unreadCount);
  await services.gifts.sync();
}
