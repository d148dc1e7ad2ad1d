import type { Query, QueryClient, QueryState } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorageGateway, Unsubscribe } from '@/types/gateways';
import { ignoreError } from '@/utils/ignore-error';
import { getAccountKey, readJson } from '@/utils/storage';

import { hasErrorCode } from './api-error';
import type { SessionListener } from './session';

const SAVE_DELAY_MS = 1_000;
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
  let unsubscribe: Unsubscribe | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelSave(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
  }

  async function saveCache(persister: Persister): Promise<void> {
    cancelSave();
    await persistQueryClientSave({
      queryClient,
      persister,
      buster: appVersion,
      dehydrateOptions: {
        shouldDehydrateQuery: shouldPersistQuery,
        shouldDehydrateMutation: () => false,
      },
    }).catch(ignoreError);
  }

  return {
    async onSessionStart(user) {
      const persister = createPersister(storage, user.id);
      queryClient.clear();
      await persistQueryClientRestore({
        queryClient,
        persister,
        buster: appVersion,
        maxAge: MAX_AGE_MS,
      }).catch(ignoreError);
      unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
        if (type !== 'updated') return;
        saveTimer ??= setTimeout(() => void saveCache(persister), SAVE_DELAY_MS);
      });
    },
    async onSessionEnd(user, reason) {
      const persister = createPersister(storage, user.id);
      unsubscribe?.();
      cancelSave();
      if (reason === 'unmounted') await saveCache(persister);
      queryClient.clear();
      if (reason !== 'unmounted') await persister.removeClient();
    },
  };
}

/**
 * TanStack's AsyncStorage persister cannot cancel its delayed write at sign-out, and it stops
 * writing when the device clock moves back.
 */
function createPersister(storage: KeyValueStorageGateway, userId: string): Persister {
  const key = getAccountKey(userId, 'query-cache');
  return {
    persistClient: (client) => storage.setItem(key, serializeNewestQueries(client)),
    restoreClient: async () => (await readJson<PersistedClient>(storage, key)) ?? undefined,
    removeClient: () => storage.removeItem(key),
  };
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
