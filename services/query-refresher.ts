import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { coalesceCalls } from '@/utils/coalesce-calls';

/** Invalidates the queries under `queryKey`. A burst of calls costs at most two refetches. */
export type QueryRefresher = (queryKey: QueryKey) => Promise<void>;

export function createQueryRefresher(queryClient: QueryClient): QueryRefresher {
  const refreshersByKey = new Map<string, () => Promise<void>>();

  async function invalidateKey(queryKey: QueryKey): Promise<void> {
    // A request in flight may predate the change. It is awaited and not cancelled, because it can
    // be the next page of a list.
    if (queryClient.isFetching({ queryKey }) > 0) {
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
    }
    await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }

  return (queryKey) => {
    const hash = hashKey(queryKey);
    const refreshKey = refreshersByKey.get(hash) ?? coalesceCalls(() => invalidateKey(queryKey));
    refreshersByKey.set(hash, refreshKey);
    return refreshKey();
  };
}
