import type { StoreApi } from 'zustand';

import { createI18n } from '@/locales/create-i18n';
import type { CoreServices } from '@/services/app-services';
import type { ContactsState } from '@/store/contacts-store';
import type { NotificationsState } from '@/store/notifications-store';
import type { PushMessage } from '@/types/gateways';
import {
  acknowledgeNotifications,
  listDeviceNotifications,
  listReminders,
  registerDevice,
} from '@/types/generated';
import {
  createNotificationFormatter,
  type NotificationFormatter,
} from '@/utils/notification-formatter';
import { getAccountKey, readJson, writeJson } from '@/utils/storage';

import { mirrorReminders } from './mirror-reminders';

const PAGE_SIZE = 100;
const MAX_STORED_ID_COUNT = 1000;
/** Older messages of one sync are shown as a single summary. */
const MAX_PRESENTED_COUNT = 5;

interface DeviceSyncDependencies extends CoreServices {
  store: StoreApi<NotificationsState>;
  contactsStore: StoreApi<ContactsState>;
}

export interface DeviceSync {
  /** Resolves to whether the account has a reminder or a new notification. */
  run: () => Promise<boolean>;
  /** Makes the next run schedule every reminder again. */
  invalidateSchedule: () => void;
  abort: () => void;
}

/**
 * The key of the IDs that this device has shown or scheduled. A reminder that fired here reaches
 * the inbox under the same ID, and must not alert again.
 */
export function getAlertedIdsKey(userId: string): string {
  return getAccountKey(userId, 'alerted-ids/v1');
}

/** Brings one session's reminders and new notifications to the device. */
export function createDeviceSync(dependencies: DeviceSyncDependencies, userId: string): DeviceSync {
  const { apiClient, contactsStore, gateways, preferences, session, store } = dependencies;
  const { appState, locale, push, storage } = gateways;
  const abortController = new AbortController();
  const request = { client: apiClient, signal: abortController.signal };
  const alertedIdsKey = getAlertedIdsKey(userId);
  let isRegistered = false;
  // Android discards the alarms of a force-stopped app but still lists them.
  let isScheduleValid = false;

  function createFormatter(): NotificationFormatter {
    const { contactsByHash } = contactsStore.getState();
    return createNotificationFormatter(
      createI18n(preferences.getLanguage()),
      locale.getTimeZone(),
      (phoneHash, displayName) => contactsByHash.get(phoneHash ?? '')?.name || displayName,
    );
  }

  async function presentMessages(messages: PushMessage[], formatter: NotificationFormatter) {
    const olderCount = messages.length - MAX_PRESENTED_COUNT;
    if (olderCount > 0) await push.present(formatter.formatSummary(olderCount));
    for (const message of messages.slice(0, MAX_PRESENTED_COUNT).reverse()) {
      await push.present(message);
    }
  }

  async function syncDevice(alertedIds: Set<string>): Promise<boolean> {
    const formatter = createFormatter();
    const isEnabled = session.store.getState().user?.pushEnabled ?? false;
    const canAlert = isEnabled && store.getState().permission === 'granted';
    await push.setLabels(formatter.labels);

    const query = { limit: PAGE_SIZE };
    const reminders = (await listReminders({ ...request, query })).data.items;
    await mirrorReminders({
      push,
      alertedIds,
      reminders: canAlert ? reminders.map(formatter.formatReminder) : [],
      isForced: !isScheduleValid,
    });
    isScheduleValid = true;

    const notifications = (await listDeviceNotifications({ ...request, query })).data.items;
    // What the user cannot see stays unacknowledged, so that the server texts it.
    if (notifications.length > 0 && (canAlert || appState.isForeground())) {
      const messages = notifications
        .filter(({ id }) => !alertedIds.has(id))
        .map((notification) => formatter.formatNotification(notification, Date.now()));
      if (canAlert) await presentMessages(messages, formatter);
      else if (isEnabled && messages[0]) store.setState({ inAppMessage: messages[0] });
      messages.forEach(({ id }) => alertedIds.add(id));

      const notificationIds = notifications.map(({ id }) => id);
      await acknowledgeNotifications({ ...request, body: { notificationIds } });
    }
    return reminders.length + notifications.length > 0;
  }

  return {
    async run() {
      if (!isRegistered) {
        await registerDevice({ ...request, body: { token: await push.register() } });
      }
      isRegistered = true;
      const alertedIds = new Set(await readJson<string[]>(storage, alertedIdsKey));
      try {
        return await syncDevice(alertedIds);
      } finally {
        await writeJson(storage, alertedIdsKey, [...alertedIds].slice(-MAX_STORED_ID_COUNT));
      }
    },
    invalidateSchedule() {
      isScheduleValid = false;
    },
    abort: () => abortController.abort(),
  };
}
