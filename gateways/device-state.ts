import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { AppStateGateway, LocaleGateway, NetworkGateway } from '@/types/gateways';

export const localeGateway: LocaleGateway = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

/** The `inactive` state of iOS, as under a permission prompt, counts as the foreground. */
export function createAppStateGateway(): AppStateGateway {
  const store = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => store.setState(state !== 'background'));
  return { isForeground: store.getState, addChangeListener: store.subscribe };
}

export function createNetworkGateway(appState: AppStateGateway): NetworkGateway {
  const store = createStore(() => true);
  // The default reachability check polls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  // iOS sends no network events to an app in the background.
  appState.addChangeListener(() => void NetInfo.refresh());
  return { isOnline: store.getState, addChangeListener: store.subscribe };
}
