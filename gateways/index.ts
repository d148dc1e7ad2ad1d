import type { Gateways } from '@/types/gateways';

import { backgroundTaskGateway } from './background-task';
import { calendarGateway } from './calendar';
import { contactsGateway } from './contacts';
import { cryptoGateway } from './crypto';
import { DatePicker } from './date-picker';
import { createAppStateGateway, createNetworkGateway, localeGateway } from './device-state';
import { filesGateway } from './files';
import { createImagesGateway } from './images';
import { linksGateway } from './links';
import { createPushGateway } from './push';
import { keyValueStorageGateway, tokenStorageGateway } from './storage';

export function createDeviceGateways(): Gateways {
  const appState = createAppStateGateway();
  return {
    appState,
    backgroundTask: backgroundTaskGateway,
    calendar: calendarGateway,
    contacts: contactsGateway,
    crypto: cryptoGateway,
    DatePicker,
    files: filesGateway,
    images: createImagesGateway(),
    links: linksGateway,
    locale: localeGateway,
    network: createNetworkGateway(appState),
    push: createPushGateway({ crypto: cryptoGateway, storage: keyValueStorageGateway }),
    storage: keyValueStorageGateway,
    tokenStorage: tokenStorageGateway,
  };
}
