import type { KeyValueStorageGateway, TokenStorageGateway } from '@/types/gateways';

const TOKEN_KEY = 'dev/session-token';

export function createMemoryStorage(): KeyValueStorageGateway {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    listKeys: async () => [...values.keys()],
  };
}

export function createTokenStorageStandIn(storage: KeyValueStorageGateway): TokenStorageGateway {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: (token) => storage.setItem(TOKEN_KEY, token),
    removeToken: () => storage.removeItem(TOKEN_KEY),
  };
}
