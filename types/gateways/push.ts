import type { PermissionState, Unsubscribe } from './common';

export interface PushMessage {
  /** The ID of the server's notification or reminder. */
  id: string;
  eventId: string | null;
  title: string;
  body: string;
  /** Adds the "Join meeting" action. */
  meetingUrl: string | null;
}

export interface ScheduledReminder extends PushMessage {
  eventId: string;
  fireAt: string;
}

export interface PushResponse extends Pick<PushMessage, 'id' | 'eventId' | 'meetingUrl'> {
  action: 'open' | 'joinMeeting';
}

/** The texts that the system shows outside of a message. */
export interface PushLabels {
  joinMeeting: string;
  remindersChannel: string;
  updatesChannel: string;
}

export interface PushGateway {
  /** Returns the token that identifies this installation. */
  register: () => Promise<string>;
  schedule: (reminder: ScheduledReminder) => Promise<void>;
  /** Cancels the scheduled reminders of an event. */
  cancel: (eventId: string) => Promise<void>;
  /** Also reports, once, a tap from before the call, such as the one that launched the app. */
  onOpen: (handler: (response: PushResponse) => void) => Unsubscribe;
  /** Returns the reminders that have not fired yet. */
  listScheduled: () => Promise<ScheduledReminder[]>;
  /** Shows a message at once. */
  present: (message: PushMessage) => Promise<void>;
  /** Removes every scheduled and shown message, and the badge. */
  clear: () => Promise<void>;
  setBadgeCount: (count: number) => Promise<void>;
  setLabels: (labels: PushLabels) => Promise<void>;
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Whether the system delays reminders unless the user allows exact alarms. */
  hasExactAlarmSetting: () => boolean;
  openExactAlarmSettings: () => Promise<void>;
}

export interface BackgroundTaskGateway {
  /** Runs `task` periodically while the app is closed. Call it while the entry point loads. */
  register: (task: () => Promise<void>) => Promise<void>;
}
