import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorageGateway, TokenStorageGateway } from '@/types/gateways';

const TOKEN_KEY = 'session-token';
// The background task reads the token while an iPhone is locked. No backup may carry it elsewhere.
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorageGateway: TokenStorageGateway = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};

export const keyValueStorageGateway: KeyValueStorageGateway = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};
