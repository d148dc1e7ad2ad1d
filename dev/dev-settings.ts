import { createStore, type StoreApi } from 'zustand';

import { keyValueStorageGateway as storage } from '@/gateways/storage';
import { readJson, writeJson } from '@/utils/storage';

import type { StandInDevice } from './stand-ins/device';
import type { DeviceState } from './stand-ins/device-state';

export interface DevSettings {
  /** On a phone: whether the app reads the phone's contacts instead of the demo contacts. */
  usesRealContacts: boolean;
}

export function createDevSettingsStore(): StoreApi<DevSettings> {
  return createStore<DevSettings>(() => ({ usesRealContacts: false }));
}

/** Makes the choices of the development menu survive a reload. */
export async function persistDevSettings(
  settings: StoreApi<DevSettings>,
  device: StandInDevice,
): Promise<void> {
  await persistField(settings, 'usesRealContacts');
  for (const field of [
    'contactsPermission',
    'cameraPermission',
    'notificationPermission',
    'contacts',
  ] as const) {
    await persistField<DeviceState>(device, field);
  }
}

async function persistField<State>(
  store: StoreApi<State>,
  field: keyof State & string,
): Promise<void> {
  const key = `dev/${field}`;
  const storedState = await readJson<Partial<State>>(storage, key);
  if (storedState) store.setState(storedState);
  store.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) {
      void writeJson(storage, key, { [field]: state[field] });
    }
  });
}
