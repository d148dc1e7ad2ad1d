import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient, QueryState } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorageGateway, Unsubscribe } from '@/types/gateways';
import { ignoreError } from '@/utils/ignore-error';
import { getAccountKey } from '@/utils/storage';

import { hasErrorCode } from './api-error';
import type { SessionListener } from './session';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, and Android reads at most 2 MB per key.
export const MAX_CACHE_LENGTH = 600_000;
/** A query whose refetch has failed or is pending is stored as its last successful result. */
const SETTLED_STATE: Partial<QueryState> = {
  status: 'success',
  error: null,
  fetchFailureReason: null,
  isInvalidated: false,
};

interface QueryPersistenceOptions {
  queryClient: QueryClient;
  storage: KeyValueStorageGateway;
  /** A cache that another version wrote is discarded. */
  appVersion: string;
}

/** Stores each account's query results under its own key. `meta: { persist: false }` opts out. */
export function createQueryPersistence(options: QueryPersistenceOptions): SessionListener {
  const { queryClient, storage, appVersion } = options;
  let activeKey: string | undefined;
  let unsubscribe: Unsubscribe | undefined;

  // Writes are throttled, so one can arrive after the session has ended.
  async function setItem(key: string, value: string): Promise<void> {
    if (key === activeKey) await storage.setItem(key, value);
  }

  return {
    async onSessionStart(user) {
      activeKey = getCacheKey(user.id);
      queryClient.clear();
      const [stopPersisting, restoration] = persistQueryClient({
        queryClient,
        persister: createAsyncStoragePersister({
          storage: { ...storage, setItem },
          key: activeKey,
          serialize: serializeNewestQueries,
        }),
        buster: appVersion,
        maxAge: MAX_AGE_MS,
        dehydrateOptions: {
          shouldDehydrateQuery: shouldPersistQuery,
          shouldDehydrateMutation: () => false,
        },
      });
      unsubscribe = stopPersisting;
      await restoration.catch(ignoreError);
    },
    async onSessionEnd(user, reason) {
      unsubscribe?.();
      queryClient.clear();
      if (reason === 'unmounted') return;
      activeKey = undefined;
      await storage.removeItem(getCacheKey(user.id));
    },
  };
}

function getCacheKey(userId: string): string {
  return getAccountKey(userId, 'query-cache');
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.persist !== false && state.data !== undefined && !hasErrorCode(state.error, 'not_found')
  );
}

function serializeNewestQueries(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .map((query) => ({ ...query, state: { ...query.state, ...SETTLED_STATE } }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
