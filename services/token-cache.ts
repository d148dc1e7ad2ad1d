import type { TokenStorageGateway } from '@/types/gateways';

/** Keeps the token in memory. A failed read is not cached, so the next request reads again. */
export function createTokenCache(tokenStorage: TokenStorageGateway): TokenStorageGateway {
  let cache: { token: string | null } | undefined;
  return {
    async getToken() {
      if (!cache) {
        const token = await tokenStorage.getToken();
        cache ??= { token };
      }
      return cache.token;
    },
    async setToken(token) {
      await tokenStorage.setToken(token);
      cache = { token };
    },
    async removeToken() {
      cache = { token: null };
      await tokenStorage.removeToken();
    },
  };
}
