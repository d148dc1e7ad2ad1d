import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/providers/services-provider';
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
  const openUrl = useOpenUrl();
  const { mutate: markRead } = useMarkNotificationsReadMutation();

  return async ({ id, eventId, action, meetingUrl }) => {
    markRead([id]);
    if (!eventId) return navigation.navigate('Main', { screen: 'Notifications' }, { pop: true });

    // The request also updates the cache, so that Event detail does not show an event that is gone.
    const currentMeetingUrl = services.queryClient
      .fetchQuery(createEventQueryOptions(services, eventId))
      .then(
        (event) => (event.status === 'active' ? event.meetingUrl : null),
        (error) => (isTransientError(error) ? meetingUrl : null),
      );
    await waitWithTimeout(currentMeetingUrl, VISIBILITY_CHECK_TIMEOUT_MS);
    navigation.navigate('EventDetail', { eventId });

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
