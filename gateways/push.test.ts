import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createStandInDevice } from '@/dev/stand-ins/device';

import { createPushGateway } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const LABELS = { joinMeeting: 'Join', remindersChannel: 'Reminders', updatesChannel: 'Updates' };
const REMINDER = {
  id: 'reminder-1',
  eventId: 'event-1',
  title: 'Starts in 1 hour',
  body: 'Reunion',
  meetingUrl: 'https://meet.example.com/a',
  fireAt: '2030-05-18T03:00:00Z',
};

function createGateway({ gateways } = createStandInDevice()) {
  return createPushGateway(gateways);
}

function listRequests() {
  const { calls } = native.scheduleNotificationAsync.mock;
  return calls.map(([request]) => request as Notifications.NotificationRequest);
}

async function createResponse(actionIdentifier = 'default') {
  await createGateway().schedule(REMINDER);
  return { actionIdentifier, notification: { date: 1, request: listRequests()[0]! } };
}

function emitResponse(response: Notifications.NotificationResponse) {
  native.addNotificationResponseReceivedListener.mock.lastCall![0](response);
}

it('registers with the same token after a restart', async () => {
  const device = createStandInDevice();

  const token = await createGateway(device).register();

  expect(await createGateway(device).register()).toBe(token);
});

it('schedules a reminder for its fireAt', async () => {
  await createGateway().schedule(REMINDER);

  expect(listRequests()[0]).toMatchObject({
    content: { title: 'Starts in 1 hour', body: 'Reunion' },
    trigger: { type: 'date', date: new Date(REMINDER.fireAt) },
  });
});

it('attaches the join action only to a message with a meeting link', async () => {
  const push = createGateway();
  await push.setLabels(LABELS);

  await push.schedule(REMINDER);
  await push.present({ ...REMINDER, meetingUrl: null });

  const [categoryId, actions] = native.setNotificationCategoryAsync.mock.lastCall!;
  const categoryIds = listRequests().map(({ content }) => content.categoryIdentifier);
  expect(actions).toMatchObject([{ buttonTitle: 'Join' }]);
  expect(categoryIds).toEqual([categoryId, undefined]);
});

it('cancels only the reminders of the given event', async () => {
  const push = createGateway();
  await push.schedule(REMINDER);
  await push.schedule({ ...REMINDER, id: 'reminder-2', eventId: 'event-2' });
  native.getAllScheduledNotificationsAsync.mockResolvedValueOnce(listRequests());

  await push.cancel('event-2');

  expect(native.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder-2']]);
});

it('clears both the scheduled and the shown notifications', async () => {
  await createGateway().clear();

  expect(native.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports a tap on the join action', async () => {
  const handler = jest.fn();
  createGateway().onOpen(handler);

  emitResponse(await createResponse('joinMeeting'));

  const { id, eventId, meetingUrl } = REMINDER;
  expect(handler.mock.calls).toEqual([[{ id, eventId, meetingUrl, action: 'joinMeeting' }]]);
});

it('reports the tap of a cold start once, although the listener repeats it', async () => {
  const handler = jest.fn();
  const response = await createResponse();
  native.getLastNotificationResponse.mockReturnValueOnce(response);

  createGateway().onOpen(handler);
  expect(handler).toHaveBeenCalledTimes(1);
  emitResponse(response);

  expect(handler.mock.calls).toMatchObject([[{ eventId: 'event-1', action: 'open' }]]);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  native.getPermissionsAsync.mockResolvedValueOnce(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await createGateway().getPermission()).toBe(expected);
});

it('creates channels on Android only', async () => {
  await createGateway().setLabels(LABELS);

  const channelIds = native.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['reminders', 'updates'] : []);
});

it('sets the badge on iOS only', async () => {
  await createGateway().setBadgeCount(0);

  expect(native.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[0]] : []);
});
