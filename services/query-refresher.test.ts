import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createQueryRefresher } from './query-refresher';

const queryKey = ['insights'];

/** Starts an active query whose data is the number of its requests. */
function observeQuery() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  let requestCount = 0;
  const observer = new QueryObserver(queryClient, {
    queryKey,
    queryFn: async () => ++requestCount,
  });
  observer.subscribe(jest.fn());
  return { queryClient, observer, refreshKey: createQueryRefresher(queryClient) };
}

it('refetches once for a burst of calls', async () => {
  const { queryClient, observer, refreshKey } = observeQuery();
  await observer.refetch();

  await Promise.all(Array.from({ length: 50 }, () => refreshKey(queryKey)));

  expect(queryClient.getQueryData(queryKey)).toBe(2);
});

it('does not reuse a request that started before the call', async () => {
  const { queryClient, refreshKey } = observeQuery();

  await refreshKey(queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe(2);
});
