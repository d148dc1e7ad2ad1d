import { createStore, type StoreApi } from 'zustand';

import type { PermissionState, PushMessage } from '@/types/gateways';

export interface NotificationsState {
  /** Null until the system has been asked. */
  permission: PermissionState | null;
  /** The user has a reminder or a notification, and has not been asked for the permission yet. */
  isPermissionPromptDue: boolean;
  /** The newest message that the app must show itself, because the system may not. */
  inAppMessage: PushMessage | null;
}

export function createNotificationsStore(): StoreApi<NotificationsState> {
  return createStore<NotificationsState>(() => ({
    permission: null,
    isPermissionPromptDue: false,
    inAppMessage: null,
  }));
}
