import { RECEIVE_TIMEOUT_MS, RESYNC_TIMEOUT_MS } from '@/config/live-updates';
import { createStandInDevice } from '@/dev/stand-ins/device';

import type { CoreServices } from './app-services';
import { createLiveService } from './live-updates';

jest.unmock('@/config/live-updates');

const sockets: FakeSocket[] = [];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function startLiveService() {
  const device = createStandInDevice();
  const session = { getToken: async () => 'secret', refreshUser: jest.fn(async () => undefined) };
  const config = { apiBaseUrl: 'https://api.example.com' };
  const core = { config, session, gateways: device.gateways } as unknown as CoreServices;
  const live = createLiveService(core);
  return { device, session, live, stop: live.start() };
}

function receiveTopic(topic: string) {
  sockets.at(-1)!.onmessage!({ data: JSON.stringify({ topic }) });
}

/** Closes the newest socket and returns the time until the next one opens. */
function measureReconnectDelay() {
  const closedAt = jest.now();
  sockets.at(-1)!.onclose!({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return jest.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sockets.length = 0;
  Object.assign(globalThis, { WebSocket: FakeSocket });
});

afterEach(() => jest.restoreAllMocks());

it('sends the token in the first frame and not in the URL', async () => {
  startLiveService();

  sockets[0]!.onopen!();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[0]!.url).toBe('wss://api.example.com/ws');
  expect(sockets[0]!.send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('passes every message but heartbeats to its listeners', () => {
  const listener = jest.fn();
  startLiveService().live.addListener(listener);

  receiveTopic('heartbeat');
  receiveTopic('feed');

  expect(listener.mock.calls).toEqual([[{ topic: 'feed' }]]);
});

it('reports one resync while every connection attempt fails', () => {
  const listener = jest.fn();
  startLiveService().live.addListener(listener);

  Array.from({ length: 3 }, measureReconnectDelay);

  expect(listener.mock.calls).toEqual([[{ topic: 'resync' }]]);
});

it('reports a resync when the first connection attempt stalls', () => {
  const listener = jest.fn();
  startLiveService().live.addListener(listener);

  jest.advanceTimersByTime(RESYNC_TIMEOUT_MS);

  expect(listener.mock.calls).toEqual([[{ topic: 'resync' }]]);
});

it('adds no resync to one that the server sends in time', () => {
  const listener = jest.fn();
  startLiveService().live.addListener(listener);

  receiveTopic('resync');
  jest.advanceTimersByTime(RESYNC_TIMEOUT_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('doubles the reconnect delay up to a maximum', () => {
  startLiveService();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('resets the reconnect delay once a connection delivers a message', () => {
  startLiveService();
  const firstDelay = measureReconnectDelay();

  receiveTopic('resync');

  expect(measureReconnectDelay()).toBe(firstDelay);
});

it('replaces a socket whose heartbeats have stopped', () => {
  startLiveService();
  receiveTopic('resync');

  jest.advanceTimersByTime(RECEIVE_TIMEOUT_MS);
  jest.advanceTimersToNextTimer();

  expect(sockets[0]!.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it.each(['isForeground', 'isOnline'])('stays disconnected until %s is true again', (field) => {
  const { device } = startLiveService();
  device.setState({ [field]: false });
  jest.advanceTimersByTime(10 * RECEIVE_TIMEOUT_MS);
  expect(sockets).toHaveLength(1);

  device.setState({ [field]: true });

  expect(sockets).toHaveLength(2);
});

it('closes a socket that opens after it was stopped', () => {
  startLiveService().stop();
  sockets[0]!.close.mockClear();

  sockets[0]!.onopen!();

  expect(sockets[0]!.close).toHaveBeenCalled();
});

it('checks the session when the server rejects the token', () => {
  const { session } = startLiveService();

  sockets[0]!.onclose!({ code: 4401 });

  expect(session.refreshUser).toHaveBeenCalled();
});

it('leaves no socket or timer behind when it is stopped', () => {
  startLiveService().stop();

  expect(sockets[0]!.close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
