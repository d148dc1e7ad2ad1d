import * as SecureStore from 'expo-secure-store';

import { keyValueStorageGateway, tokenStorageGateway } from './storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 7,
  setItemAsync: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe('tokenStorageGateway', () => {
  it('stores the token so that the background task can read it on a locked phone', async () => {
    await tokenStorageGateway.setToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('keyValueStorageGateway', () => {
  it('reads back a stored value', async () => {
    await keyValueStorageGateway.setItem('key', '값');

    expect(await keyValueStorageGateway.getItem('key')).toBe('값');
  });

  it('does not list a removed key', async () => {
    await keyValueStorageGateway.setItem('key', 'value');

    await keyValueStorageGateway.removeItem('key');

    expect(await keyValueStorageGateway.listKeys()).toEqual([]);
  });
});
