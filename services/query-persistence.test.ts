import type { QueryClient } from '@tanstack/react-query';

import { createStandInDevice, type StandInDevice } from '@/dev/stand-ins/device';
import type { User } from '@/types/generated';

import { ApiError, type ApiErrorCode } from './api-error';
import { createQueryClient } from './query-client';
import { createQueryPersistence, MAX_CACHE_LENGTH } from './query-persistence';
import type { SessionEndReason } from './session';

const USER = { id: 'first' } as User;
const queryKey = ['feed'];
let device: StandInDevice;

beforeEach(() => {
  jest.useFakeTimers();
  device = createStandInDevice();
});

async function launchApp({ user = USER, appVersion = '1' } = {}) {
  const { network, storage } = device.gateways;
  const queryClient = createQueryClient(network);
  const persistence = createQueryPersistence({ queryClient, storage, appVersion });
  await persistence.onSessionStart(user);
  return { queryClient, persistence };
}

async function runSession(
  action: (queryClient: QueryClient) => unknown,
  reason: SessionEndReason = 'unmounted',
) {
  const { queryClient, persistence } = await launchApp();
  await action(queryClient);
  await persistence.onSessionEnd(USER, reason);
  await jest.runAllTimersAsync();
}

async function readCache(options?: Parameters<typeof launchApp>[0]) {
  return (await launchApp(options)).queryClient.getQueriesData({});
}

function cacheFeed(queryClient: QueryClient) {
  queryClient.setQueryData(queryKey, 'events');
}

function failRefetch(queryClient: QueryClient, code: ApiErrorCode) {
  cacheFeed(queryClient);
  const queryFn = () => Promise.reject(new ApiError({ code, message: code }));
  return queryClient.prefetchQuery({ queryKey, queryFn, retry: false });
}

describe('createQueryPersistence', () => {
  it('restores results at the next launch', async () => {
    await runSession(cacheFeed);

    expect(await readCache()).toEqual([[queryKey, 'events']]);
  });

  it('restores nothing for another account', async () => {
    await runSession(cacheFeed);

    expect(await readCache({ user: { id: 'second' } as User })).toEqual([]);
  });

  it('restores nothing in another version of the app', async () => {
    await runSession(cacheFeed);

    expect(await readCache({ appVersion: '2' })).toEqual([]);
  });

  it('stores nothing after a sign-out, although a write was pending', async () => {
    await runSession(cacheFeed, 'signedOut');

    expect(await device.gateways.storage.listKeys()).toEqual([]);
  });

  it('stores results while the session lasts', async () => {
    cacheFeed((await launchApp()).queryClient);

    await jest.runAllTimersAsync();

    expect(await readCache()).toEqual([[queryKey, 'events']]);
  });

  it('leaves no timer behind when the session ends', async () => {
    const { queryClient, persistence } = await launchApp();
    cacheFeed(queryClient);

    await persistence.onSessionEnd(USER, 'unmounted');

    expect(jest.getTimerCount()).toBe(0);
  });

  it('keeps a result whose refetch failed', async () => {
    await runSession((queryClient) => failRefetch(queryClient, 'network_unavailable'));

    expect(await readCache()).toEqual([[queryKey, 'events']]);
  });

  it('drops a result that the server no longer provides', async () => {
    await runSession((queryClient) => failRefetch(queryClient, 'not_found'));

    expect(await readCache()).toEqual([]);
  });

  it('drops the oldest results past MAX_CACHE_LENGTH', async () => {
    const largeResult = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
    await runSession((queryClient) => {
      queryClient.setQueryData(['older'], largeResult, { updatedAt: 1 });
      queryClient.setQueryData(['newer'], largeResult, { updatedAt: 2 });
    });

    expect((await readCache()).map(([key]) => key)).toEqual([['newer']]);
  });
});
