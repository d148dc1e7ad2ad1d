import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  Gateways,
  PermissionState,
  PushGateway,
  PushLabels,
  PushMessage,
  ScheduledReminder,
} from '@/types/gateways';

const INSTALLATION_ID_KEY = 'installation-id';
const REMINDERS_CHANNEL_ID = 'reminders';
const UPDATES_CHANNEL_ID = 'updates';
const MEETING_CATEGORY_ID = 'meeting';
const JOIN_ACTION_ID = 'joinMeeting';
const EXACT_ALARM_MIN_API_LEVEL = 31;

/** Local notifications only. A device push token would need a vendor's service. */
export function createPushGateway({
  crypto,
  storage,
}: Pick<Gateways, 'crypto' | 'storage'>): PushGateway {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async register() {
      const installationId = (await storage.getItem(INSTALLATION_ID_KEY)) ?? crypto.createUuid();
      await storage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },
    schedule: (reminder) =>
      scheduleMessage(reminder, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(reminder.fireAt),
        channelId: REMINDERS_CHANNEL_ID,
      }),
    async cancel(eventId) {
      const reminders = (await listScheduled()).filter((reminder) => reminder.eventId === eventId);
      await Promise.all(
        reminders.map(({ id }) => Notifications.cancelScheduledNotificationAsync(id)),
      );
    },
    onOpen: addResponseListener,
    listScheduled,
    present: (message) => scheduleMessage(message, { channelId: UPDATES_CHANNEL_ID }),
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.setBadgeCountAsync(0);
    },
    async setBadgeCount(count) {
      // Android derives the badge from the shown notifications, and a count of 0 dismisses them.
      if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
    },
    setLabels,
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermissionState(await Notifications.requestPermissionsAsync()),
    hasExactAlarmSetting: () =>
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL,
    openExactAlarmSettings: () =>
      Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  };
}

async function scheduleMessage(
  message: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: message.id,
    trigger,
    content: {
      title: message.title,
      body: message.body,
      sound: true,
      data: { message: JSON.stringify(message) },
      ...(message.meetingUrl && { categoryIdentifier: MEETING_CATEGORY_ID }),
    },
  });
}

function parseMessage<Message extends PushMessage>({
  content,
}: Notifications.NotificationRequest): Message {
  return JSON.parse(content.data?.message as string) as Message;
}

async function listScheduled(): Promise<ScheduledReminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(parseMessage<ScheduledReminder>);
}

const addResponseListener: PushGateway['onOpen'] = (handler) => {
  let lastHandledKey: string | undefined;

  function handleResponse({ notification, actionIdentifier }: Notifications.NotificationResponse) {
    // On a cold start, the listener can repeat the last response.
    const key = `${notification.request.identifier}/${notification.date}`;
    if (key === lastHandledKey) return;
    lastHandledKey = key;
    Notifications.clearLastNotificationResponse();

    const { id, eventId, meetingUrl } = parseMessage(notification.request);
    const isJoining = actionIdentifier === JOIN_ACTION_ID;
    // Android keeps a notification after a tap on one of its actions.
    if (isJoining) void Notifications.dismissNotificationAsync(id);
    handler({ id, eventId, meetingUrl, action: isJoining ? 'joinMeeting' : 'open' });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  return () => subscription.remove();
};

async function setLabels(labels: PushLabels): Promise<void> {
  await Notifications.setNotificationCategoryAsync(MEETING_CATEGORY_ID, [
    {
      identifier: JOIN_ACTION_ID,
      buttonTitle: labels.joinMeeting,
      options: { opensAppToForeground: true },
    },
  ]);
  if (Platform.OS !== 'android') return;
  await setChannel(REMINDERS_CHANNEL_ID, labels.remindersChannel);
  await setChannel(UPDATES_CHANNEL_ID, labels.updatesChannel);
}

async function setChannel(channelId: string, name: string): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(channelId, { name, importance });
}

/** Android 13 reports `denied` before its first prompt, so `canAskAgain` decides. */
function toPermissionState({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  return !granted && canAskAgain ? 'undetermined' : status;
}
