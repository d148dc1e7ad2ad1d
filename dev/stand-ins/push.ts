import type {
  BackgroundTaskGateway,
  PushGateway,
  PushMessage,
  PushResponse,
  ScheduledReminder,
} from '@/types/gateways';

import { answerPermissionPrompt, type DeviceStore } from './device-state';

/** The notification center of the stand-in. */
interface PushLog {
  scheduled: ScheduledReminder[];
  /** The messages that the user was alerted to, oldest first. */
  shown: PushMessage[];
  cancelledEventIds: string[];
  badgeCount: number;
  exactAlarmSettingsOpenCount: number;
}

export interface PushStandIn extends PushGateway {
  log: PushLog;
  /** Shows the reminders that are due at `time`, as the system does without the app. */
  fireDueReminders: (time: Date) => void;
  /** Taps a message. Without a handler, the tap waits for one, as on a cold start. */
  fireOpen: (message: PushMessage, action?: PushResponse['action']) => void;
}

export interface BackgroundTaskStandIn extends BackgroundTaskGateway {
  runTask: () => Promise<void>;
}

export function createPushStandIn(store: DeviceStore, createUuid: () => string): PushStandIn {
  const log: PushLog = {
    scheduled: [],
    shown: [],
    cancelledEventIds: [],
    badgeCount: 0,
    exactAlarmSettingsOpenCount: 0,
  };
  const pendingResponses: PushResponse[] = [];
  let openHandler: ((response: PushResponse) => void) | undefined;
  let token: string | undefined;

  return {
    log,
    register: async () => (token ??= createUuid()),
    schedule: async (reminder) => void log.scheduled.push(reminder),
    async cancel(eventId) {
      log.cancelledEventIds.push(eventId);
      log.scheduled = log.scheduled.filter((reminder) => reminder.eventId !== eventId);
    },
    onOpen(handler) {
      openHandler = handler;
      pendingResponses.splice(0).forEach((response) => handler(response));
      return () => (openHandler = undefined);
    },
    listScheduled: async () => [...log.scheduled],
    present: async (message) => void log.shown.push(message),
    clear: async () => void Object.assign(log, { scheduled: [], shown: [], badgeCount: 0 }),
    setBadgeCount: async (count) => void (log.badgeCount = count),
    setLabels: async () => undefined,
    getPermission: async () => store.getState().notificationPermission,
    async requestPermission() {
      answerPermissionPrompt(store, 'notificationPermission');
      return store.getState().notificationPermission;
    },
    hasExactAlarmSetting: () => store.getState().hasExactAlarmSetting,
    openExactAlarmSettings: async () => void (log.exactAlarmSettingsOpenCount += 1),
    fireDueReminders(time) {
      const dueReminders = log.scheduled.filter(({ fireAt }) => new Date(fireAt) <= time);
      log.scheduled = log.scheduled.filter((reminder) => !dueReminders.includes(reminder));
      log.shown.push(...dueReminders);
    },
    fireOpen({ id, eventId, meetingUrl }, action = 'open') {
      const response = { id, eventId, meetingUrl, action };
      if (openHandler) openHandler(response);
      else pendingResponses.push(response);
    },
  };
}

export function createBackgroundTaskStandIn(): BackgroundTaskStandIn {
  const standIn: BackgroundTaskStandIn = {
    register: async (task) => void (standIn.runTask = task),
    runTask: () => Promise.reject(new Error('no background task is registered')),
  };
  return standIn;
}
