import { CONNECT_TIMEOUT_MS, RECEIVE_TIMEOUT_MS, RESYNC_TIMEOUT_MS } from '@/config/live-updates';
import type { Unsubscribe } from '@/types/gateways';
import type { LiveMessage } from '@/types/generated';
import { ignoreError } from '@/utils/ignore-error';

import type { CoreServices } from './app-services';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

type LiveListener = (message: LiveMessage) => void;

export interface LiveService {
  /** Keeps a socket open while the app is online and in the foreground, until it is stopped. */
  start: () => Unsubscribe;
  /**
   * Every connection begins with a `resync` message. If the first attempt after a launch or a resume
   * fails or stalls, listeners get one too, so they can leave their refetch to it.
   */
  addListener: (listener: LiveListener) => Unsubscribe;
}

export function createLiveService({
  config,
  gateways,
  session,
}: Pick<CoreServices, 'config' | 'gateways' | 'session'>): LiveService {
  const { appState, network } = gateways;
  const listeners = new Set<LiveListener>();
  let socket: WebSocket | undefined;
  // The socket's timeout while there is one, and the reconnect delay while there is none.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resyncTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isResyncDue = false;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openSocket(): void {
    const newSocket = new WebSocket(`${config.apiBaseUrl.replace(/^http/, 'ws')}/ws`);
    socket = newSocket;
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    // Without a token, the server closes the socket, which schedules the next attempt.
    socket.onopen = () => void sendToken(newSocket).catch(ignoreError);
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data as string) as LiveMessage);
    socket.onerror = ignoreError;
    socket.onclose = ({ code }) => {
      // If the session was revoked, the 401 of this request ends it.
      if (code === UNAUTHORIZED_CLOSE_CODE) void session.refreshUser().catch(ignoreError);
      scheduleReconnect();
    };
  }

  async function sendToken(targetSocket: WebSocket): Promise<void> {
    targetSocket.send(JSON.stringify({ token: await session.getToken() }));
  }

  function handleMessage(message: LiveMessage): void {
    failureCount = 0;
    restartTimer(scheduleReconnect, RECEIVE_TIMEOUT_MS);
    if (message.topic !== 'heartbeat') notifyListeners(message);
  }

  function notifyListeners(message: LiveMessage): void {
    isResyncDue = false;
    listeners.forEach((listener) => listener(message));
  }

  function emitDueResync(): void {
    if (isResyncDue) notifyListeners({ topic: 'resync' });
  }

  function closeSocket(): void {
    clearTimeout(resyncTimer);
    clearTimeout(timer);
    if (!socket) return;
    const closedSocket = socket;
    socket = undefined;
    // Android ignores `close` during the handshake, and the socket then opens anyway.
    closedSocket.onopen = () => closedSocket.close();
    closedSocket.onmessage = null;
    closedSocket.onclose = null;
    closedSocket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads out the clients of a server that has restarted.
    restartTimer(openSocket, (delayMs * (1 + Math.random())) / 2);
    emitDueResync();
  }

  function applyDeviceState(): void {
    if (!appState.isForeground() || !network.isOnline()) {
      closeSocket();
    } else if (!socket) {
      isResyncDue = true;
      resyncTimer = setTimeout(emitDueResync, RESYNC_TIMEOUT_MS);
      openSocket();
    }
  }

  return {
    start() {
      const subscriptions = [appState, network].map((gateway) =>
        gateway.addChangeListener(applyDeviceState),
      );
      applyDeviceState();
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        closeSocket();
      };
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
