import { createStore, type StoreApi } from 'zustand';

import type {
  CalendarEntry,
  ContactsPermission,
  DeviceContact,
  LocalFile,
  PermissionState,
  PrintedDocument,
  SharedFile,
  Unsubscribe,
} from '@/types/gateways';

import { SAMPLE_IMAGE } from './local-files';

/** What the stand-ins report to the app. */
export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  languageCodes: string[];
  timeZone: string;
  contacts: DeviceContact[];
  contactsPermission: ContactsPermission;
  cameraPermission: PermissionState;
  notificationPermission: PermissionState;
  hasExactAlarmSetting: boolean;
  /** How the user answers a permission prompt. */
  permissionAnswer: 'granted' | 'denied';
  /** What the user picks in the photo library. The camera returns the first one. */
  pickedImages: LocalFile[];
  pickedFile: LocalFile | null;
  initialUrl: string | null;
}

/** What the app asked the device to do. */
export interface DeviceLog {
  openedUrls: string[];
  inAppBrowserUrls: string[];
  settingsOpenCount: number;
  sharedTexts: string[];
  copiedTexts: string[];
  smsDrafts: { phoneE164: string; body: string }[];
  sharedFiles: SharedFile[];
  sharedPdfs: PrintedDocument[];
  calendarEntries: CalendarEntry[];
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(initialState: Partial<DeviceState>): DeviceStore {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    languageCodes: ['en'],
    timeZone: 'Asia/Seoul',
    contacts: [],
    contactsPermission: 'granted',
    cameraPermission: 'granted',
    notificationPermission: 'granted',
    hasExactAlarmSetting: false,
    permissionAnswer: 'granted',
    pickedImages: [SAMPLE_IMAGE],
    pickedFile: null,
    initialUrl: null,
    ...initialState,
  }));
}

export function createDeviceLog(): DeviceLog {
  return {
    openedUrls: [],
    inAppBrowserUrls: [],
    settingsOpenCount: 0,
    sharedTexts: [],
    copiedTexts: [],
    smsDrafts: [],
    sharedFiles: [],
    sharedPdfs: [],
    calendarEntries: [],
  };
}

export function subscribeToField<Field extends keyof DeviceState>(
  store: DeviceStore,
  field: Field,
  listener: (value: DeviceState[Field]) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener(state[field]);
  });
}

/** Like a phone, prompts only while the permission is undetermined. */
export function answerPermissionPrompt(
  store: DeviceStore,
  field: 'contactsPermission' | 'cameraPermission' | 'notificationPermission',
): void {
  const state = store.getState();
  if (state[field] === 'undetermined') store.setState({ [field]: state.permissionAnswer });
}

/** Simulates leaving the app, changing a setting of the system, and returning. */
export function changeSystemSettings(store: DeviceStore, changes: Partial<DeviceState>): void {
  store.setState({ ...changes, isForeground: false });
  store.setState({ isForeground: true });
}
