import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { StoreApi } from 'zustand';

import { localeGateway } from '@/gateways/device-state';
import { type AppServices, createAppServices } from '@/services/app-services';
import type { Gateways } from '@/types/gateways';
import { ignoreError } from '@/utils/ignore-error';

import type { AutomationOptions } from './automation';
import { createDemoContacts, DEMO_EMPTY_ACCOUNTS } from './demo-data/people';
import { createDevSettingsStore, type DevSettings, persistDevSettings } from './dev-settings';
import { createDevApi, type DevApi } from './server/dev-api';
import { BrowserDatePicker } from './stand-ins/browser-date-picker';
import { createBrowserGateways } from './stand-ins/browser-gateways';
import { createStandInDevice, type StandInDevice } from './stand-ins/device';
import { createPhoneGateways } from './stand-ins/phone-gateways';

export interface DevApp {
  services: AppServices;
  device: StandInDevice;
  server: DevApi;
  settings: StoreApi<DevSettings>;
}

export function createDevApp(automationOptions?: AutomationOptions): DevApp {
  const server = createDevApi(automationOptions?.apiBaseUrl ?? getServerUrl());
  const settings = createDevSettingsStore();
  const device = createStandInDevice({
    contacts: createDemoContacts(process.env.EXPO_PUBLIC_DEMO_LANGUAGE === 'ko' ? 'ko' : 'en'),
    contactsPermission: 'undetermined',
    ...automationOptions?.deviceState,
  });

  function selectGateways(): Gateways {
    if (automationOptions) {
      return { ...device.gateways, DatePicker: BrowserDatePicker, locale: localeGateway };
    }
    return Platform.OS === 'web'
      ? createBrowserGateways(device)
      : createPhoneGateways(device, () => settings.getState().usesRealContacts);
  }

  const services = createAppServices(selectGateways(), {
    apiBaseUrl: server.baseUrl,
    appVersion: 'development',
  });
  if (!automationOptions) {
    services.session.addListener({
      onSessionStart: () => void addTextedNumbersToContacts(server, device).catch(ignoreError),
      onSessionEnd: () => undefined,
    });
  }

  const initialization = persistDevSettings(settings, device).then(async () => {
    if (!automationOptions?.session) return;
    await services.session.start(automationOptions.session);
    services.session.finishVerification();
  });
  const restore = (): Promise<void> => initialization.then(services.restore);
  return { services: { ...services, restore }, device, server, settings };
}

/** The server runs on the computer that serves the bundle. `?serverPort=` selects its port. */
function getServerUrl(): string {
  const { hostname, searchParams } = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return `http://${hostname}:${searchParams.get('serverPort') ?? process.env.EXPO_PUBLIC_SERVER_PORT ?? 8080}`;
}

/** Lets accounts that a developer creates find each other, whichever numbers they verified. */
async function addTextedNumbersToContacts(server: DevApi, device: StandInDevice): Promise<void> {
  const textedNumbers = new Set((await server.listSmsMessages()).map(({ phoneE164 }) => phoneE164));
  const { contacts } = device.getState();
  const newContacts = [...textedNumbers]
    .filter((phoneE164) => phoneE164 !== DEMO_EMPTY_ACCOUNTS.empty.phoneE164)
    .filter((phoneE164) => !contacts.some(({ phoneNumbers }) => phoneNumbers.includes(phoneE164)))
    .map((phoneE164) => ({ name: '', phoneNumbers: [phoneE164] }));
  if (newContacts.length > 0) device.setState({ contacts: [...contacts, ...newContacts] });
}
