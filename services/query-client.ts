import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import type { Gateways, NetworkGateway } from '@/types/gateways';

import { isTransientError } from './api-error';

/** The prefix of the event queries that a contact sync refetches. */
export const EVENT_LISTS_KEY = ['events', 'lists'] as const;

/** The options of an infinite query whose page parameter is the API's `cursor`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string | null }) => page.nextCursor,
};

export function createQueryClient(network: NetworkGateway): QueryClient {
  // With `networkMode: 'always'`, an offline request fails at once instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        // A query removed from memory would also disappear from the persisted cache.
        gcTime: Infinity,
        retry: (retryCount, error) =>
          retryCount < 1 && network.isOnline() && isTransientError(error),
        retryDelay: 300,
      },
      // Variables can hold a password, so a finished mutation is not retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Makes queries refetch when the connection returns or the app enters the foreground. */
export function connectQueryManagers({ appState, network }: Gateways): void {
  onlineManager.setOnline(network.isOnline());
  onlineManager.setEventListener(network.addChangeListener);
  focusManager.setFocused(appState.isForeground());
  focusManager.setEventListener(appState.addChangeListener);
}
