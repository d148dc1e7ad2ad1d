import type { StoreApi } from 'zustand';

import type { CoreServices } from '@/services/app-services';
import type { ContactsService } from '@/services/contacts/contacts-service';
import { createNotificationsStore, type NotificationsState } from '@/store/notifications-store';
import type { Unsubscribe } from '@/types/gateways';
import type { LiveTopic } from '@/types/generated';
import { coalesceCalls } from '@/utils/coalesce-calls';
import { ignoreError } from '@/utils/ignore-error';
import { addResumeListener } from '@/utils/resume-listener';

import { createDeviceSync, type DeviceSync, getAlertedIdsKey } from './device-sync';

const PROMPT_ANSWERED_KEY = 'notifications/permission-prompt-shown';
const SYNC_TOPICS: LiveTopic[] = ['resync', 'event', 'feed', 'notifications'];

export interface NotificationsService {
  store: StoreApi<NotificationsState>;
  /** Mirrors the reminders, then shows and acknowledges the new notifications. */
  sync: () => Promise<void>;
  /** Syncs now and after every change that can affect the device, until it is stopped. */
  start: () => Unsubscribe;
  /** Shows the system prompt, or the system settings once that prompt has been refused. */
  requestPermission: () => Promise<void>;
  /** Records that the user has answered the prompt, which then never opens again. */
  dismissPermissionPrompt: () => void;
  /** Hides the unanswered prompt until the next launch. */
  postponePermissionPrompt: () => void;
  openExactAlarmSettings: () => Promise<void>;
}

export function createNotificationsService(
  core: CoreServices,
  contacts: ContactsService,
): NotificationsService {
  const { gateways, live, preferences, session } = core;
  const { links, push, storage } = gateways;
  const store = createNotificationsStore();
  let deviceSync: DeviceSync | undefined;
  let isPromptPostponed = false;

  const sync = coalesceCalls(async () => {
    const permission = await push.getPermission();
    store.setState({ permission });
    const hasMessages = await deviceSync?.run();
    if (hasMessages && permission === 'undetermined') {
      const isAnswered = !!(await storage.getItem(PROMPT_ANSWERED_KEY));
      store.setState({ isPermissionPromptDue: !isAnswered && !isPromptPostponed });
    }
  });

  /** A failed sync is repeated by the next trigger, such as the socket's reconnection. */
  function requestSync(): void {
    void sync().catch(ignoreError);
  }

  function dismissPermissionPrompt(): void {
    store.setState({ isPermissionPromptDue: false });
    void storage.setItem(PROMPT_ANSWERED_KEY, 'true').catch(ignoreError);
  }

  session.addListener({
    onSessionStart(user) {
      deviceSync = createDeviceSync({ ...core, store, contactsStore: contacts.store }, user.id);
    },
    async onSessionEnd(user, reason) {
      deviceSync?.abort();
      deviceSync = undefined;
      // Waits for a sync in progress, which could otherwise schedule after `clear`.
      await sync().catch(ignoreError);
      store.setState(store.getInitialState());
      if (reason === 'unmounted') return;
      await Promise.all([push.clear(), storage.removeItem(getAlertedIdsKey(user.id))]);
    },
  });

  return {
    store,
    sync,
    dismissPermissionPrompt,
    postponePermissionPrompt() {
      isPromptPostponed = true;
      store.setState({ isPermissionPromptDue: false });
    },
    start() {
      const subscriptions = [
        addResumeListener(gateways, requestSync),
        preferences.store.subscribe(requestSync),
        live.addListener(({ topic }) => {
          if (SYNC_TOPICS.includes(topic)) requestSync();
        }),
        session.store.subscribe(({ user }, { user: previousUser }) => {
          if (user && user.pushEnabled !== previousUser?.pushEnabled) requestSync();
        }),
      ];
      requestSync();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    async requestPermission() {
      dismissPermissionPrompt();
      if (store.getState().permission === 'denied') return links.openSettings();
      store.setState({ permission: await push.requestPermission() });
      requestSync();
    },
    async openExactAlarmSettings() {
      // An alarm stays inexact until it is scheduled again.
      deviceSync?.invalidateSchedule();
      await push.openExactAlarmSettings();
    },
  };
}
