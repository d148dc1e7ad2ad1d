import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/providers/services-provider';
import { useSheetStack } from '@/providers/sheet-context';
import { isTransientError } from '@/services/api-error';
import type { PushResponse } from '@/types/gateways';

import { createEventQueryOptions } from './use-events';
import { useMarkNotificationsReadMutation } from './use-notifications';
import { useOpenUrl } from './use-open-url';

/** On a slow connection Event detail opens anyway, and shows the result of the check itself. */
const VISIBILITY_CHECK_TIMEOUT_MS = 2_000;

/** Returns the handler of a tap on a notification, in the inbox or in the system's list. */
export function useOpenNotification(): (response: PushResponse) => Promise<void> {
  const services = useServices();
  const navigation = useNavigation();
  const { closeSheets } = useSheetStack();
  const openUrl = useOpenUrl();
  const { mutate: markRead } = useMarkNotificationsReadMutation();

  /** If the user keeps editing in a sheet, the notification stays unread in the inbox. */
  async function showNotification(id: string, eventId: string | null): Promise<void> {
    if (!(await closeSheets())) return;
    markRead([id]);
    if (eventId) navigation.navigate('EventDetail', { eventId });
    else navigation.navigate('Main', { screen: 'Notifications' }, { pop: true });
  }

  return async ({ id, eventId, action, meetingUrl }) => {
    if (!eventId) return showNotification(id, null);

    // The request also updates the cache, so that Event detail does not show an event that is gone.
    const currentMeetingUrl = services.queryClient
      .fetchQuery(createEventQueryOptions(services, eventId))
      .then(
        (event) => (event.status === 'active' ? event.meetingUrl : null),
        (error) => (isTransientError(error) ? meetingUrl : null),
      );
    await waitWithTimeout(currentMeetingUrl, VISIBILITY_CHECK_TIMEOUT_MS);
    // The meeting does not wait for the answer about a sheet's unsaved changes.
    void showNotification(id, eventId);

    const url = action === 'joinMeeting' && (await currentMeetingUrl);
    if (url) await openUrl(url);
  };
}

function waitWithTimeout(task: Promise<unknown>, timeoutMs: number): Promise<unknown> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void task.then(resolve).finally(() => clearTimeout(timer));
  });
}
