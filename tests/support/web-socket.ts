// Node 20 has no WebSocket, and React Native's needs its native module.
globalThis.WebSocket = jest.requireActual<typeof WebSocket>('ws');

// Tests take `resync` as proof of a connection and count the requests that it causes, so a slow
// machine must not trigger the fallback.
jest.mock('@/config/live-updates', () => {
  const timeouts = jest.requireActual<Record<string, number>>('@/config/live-updates');
  return { ...timeouts, RESYNC_TIMEOUT_MS: timeouts.CONNECT_TIMEOUT_MS };
});
