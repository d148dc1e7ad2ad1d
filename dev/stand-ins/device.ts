import type { Gateways } from '@/types/gateways';

import { createContactsStandIn } from './contacts';
import { webCryptoStandIn } from './crypto';
import { TextDatePicker } from './date-picker';
import {
  createDeviceLog,
  createDeviceStore,
  type DeviceLog,
  type DeviceState,
  type DeviceStore,
  subscribeToField,
} from './device-state';
import { createLinksStandIn, type LinksStandIn } from './links';
import { createFilesStandIn, createImagesStandIn } from './media';
import {
  type BackgroundTaskStandIn,
  createBackgroundTaskStandIn,
  createPushStandIn,
  type PushStandIn,
} from './push';
import { createMemoryStorage, createTokenStorageStandIn } from './storage';

interface StandInGateways extends Gateways {
  backgroundTask: BackgroundTaskStandIn;
  links: LinksStandIn;
  push: PushStandIn;
}

/** A phone in memory: `setState` changes what it reports, and `log` records what the app did. */
export interface StandInDevice extends DeviceStore {
  gateways: StandInGateways;
  log: DeviceLog;
}

export function createStandInDevice(initialState: Partial<DeviceState> = {}): StandInDevice {
  const store = createDeviceStore(initialState);
  const log = createDeviceLog();
  const gateways: StandInGateways = {
    appState: {
      isForeground: () => store.getState().isForeground,
      addChangeListener: (listener) => subscribeToField(store, 'isForeground', listener),
    },
    backgroundTask: createBackgroundTaskStandIn(),
    calendar: {
      async addEvent(entry) {
        log.calendarEntries.push(entry);
        return 'saved';
      },
    },
    contacts: createContactsStandIn(store),
    crypto: webCryptoStandIn,
    DatePicker: TextDatePicker,
    files: createFilesStandIn(store, log),
    images: createImagesStandIn(store),
    links: createLinksStandIn(store, log),
    locale: {
      getLanguageCodes: () => store.getState().languageCodes,
      getTimeZone: () => store.getState().timeZone,
    },
    network: {
      isOnline: () => store.getState().isOnline,
      addChangeListener: (listener) => subscribeToField(store, 'isOnline', listener),
    },
    push: createPushStandIn(store, webCryptoStandIn.createUuid),
    storage: createMemoryStorage(),
    tokenStorage: createTokenStorageStandIn(createMemoryStorage()),
  };
  return { ...store, gateways, log };
}
