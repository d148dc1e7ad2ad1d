import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { createAppStateGateway, createNetworkGateway, localeGateway } from './device-state';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ko' }, { languageCode: null }, { languageCode: 'en' }],
}));

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
}

describe('createAppStateGateway', () => {
  it('reports only transitions to and from the background', () => {
    const reportedValues: boolean[] = [];
    createAppStateGateway().addChangeListener((isForeground) => reportedValues.push(isForeground));

    (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(emitAppState);

    expect(reportedValues).toEqual([false, true]);
  });
});

describe('createNetworkGateway', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const network = createNetworkGateway(createAppStateGateway());

    jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as never);

    expect(network.isOnline()).toBe(expected);
  });

  it('reads the state again when the app returns to the foreground', () => {
    const appState = createAppStateGateway();
    emitAppState('background');
    createNetworkGateway(appState);

    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });
});

describe('localeGateway', () => {
  it('lists the known language codes in order', () => {
    expect(localeGateway.getLanguageCodes()).toEqual(['ko', 'en']);
  });
});
