import type { StoreApi } from 'zustand';

import { createSessionStore, type SessionState, type SessionStatus } from '@/store/session-store';
import type { Gateways } from '@/types/gateways';
import { getCurrentUser, type Session, signOut, type User } from '@/types/generated';
import { coalesceCalls } from '@/utils/coalesce-calls';
import { ignoreError } from '@/utils/ignore-error';
import { createSerialExecutor } from '@/utils/serial-executor';
import { getAccountKey, readJson, removeKeysWithPrefix, writeJson } from '@/utils/storage';

import type { ApiClient } from './api-client';

const USER_KEY = 'session/user/v1';
const SIGN_OUT_TIMEOUT_MS = 3_000;

/** `expired`: a 401. `unmounted`: the app's root was unmounted and the account stays signed in. */
export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted' | 'unmounted';

export interface SessionListener {
  /** The account's screens wait for the result: await local storage here, never a request. */
  onSessionStart: (user: User) => void | Promise<void>;
  onSessionEnd: (user: User, reason: SessionEndReason) => void | Promise<void>;
}

export interface SessionService {
  store: StoreApi<SessionState>;
  addListener: (listener: SessionListener) => void;
  getToken: () => Promise<string | null>;
  /** Resumes the stored session without a request. Has no effect during a session. */
  restore: () => Promise<void>;
  /** Starts the session that a sign-in, a sign-up or a password reset returned. */
  start: (session: Session) => Promise<void>;
  /** Ends the session on this device only. */
  end: (reason: SessionEndReason) => Promise<void>;
  /** Revokes the session if the server is reachable, and ends it in any case. */
  signOut: () => Promise<void>;
  /** Leaves the `verifying` status. */
  finishVerification: () => void;
  updateUser: (user: User) => Promise<void>;
  refreshUser: () => Promise<void>;
}

interface SessionDependencies extends Pick<Gateways, 'files' | 'storage' | 'tokenStorage'> {
  apiClient: ApiClient;
}

export function createSessionService(dependencies: SessionDependencies): SessionService {
  const { apiClient, files, storage, tokenStorage } = dependencies;
  const store = createSessionStore();
  const listeners: SessionListener[] = [];
  const runSerially = createSerialExecutor();
  let lastUserId: string | undefined;

  async function activateUser(user: User, status: SessionStatus): Promise<void> {
    lastUserId = user.id;
    store.setState({ user });
    await Promise.allSettled(listeners.map(async (listener) => listener.onSessionStart(user)));
    store.setState({ status });
  }

  async function restoreSession(): Promise<void> {
    if (store.getState().user) return;
    // The cached user marks a session, not the token: the iOS keychain survives an uninstall.
    const user = await readJson<User>(storage, USER_KEY).catch(ignoreError);
    if (user) await activateUser(user, 'signedIn');
    else store.setState({ status: 'signedOut' });
  }

  async function startSession({ token, user }: Session): Promise<void> {
    await endSession('signedOut');
    await tokenStorage.setToken(token);
    await writeJson(storage, USER_KEY, user);
    await activateUser(user, user.verified ? 'signedIn' : 'verifying');
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    const { user } = store.getState();
    if (!user) return;
    store.setState({ status: reason === 'unmounted' ? 'restoring' : 'signedOut', user: null });
    if (reason !== 'unmounted') {
      await Promise.allSettled([tokenStorage.removeToken(), storage.removeItem(USER_KEY)]);
    }
    await Promise.allSettled(
      listeners.map(async (listener) => listener.onSessionEnd(user, reason)),
    );
    if (reason !== 'unmounted') await files.clearCache().catch(ignoreError);
  }

  // A 401 for the deleted account can end the session before the deletion's response arrives.
  async function removeLastAccountData(): Promise<void> {
    if (lastUserId) await removeKeysWithPrefix(storage, getAccountKey(lastUserId, ''));
  }

  async function updateUser(user: User): Promise<void> {
    if (store.getState().user?.id !== user.id) return;
    store.setState({ user });
    await writeJson(storage, USER_KEY, user).catch(ignoreError);
  }

  async function refreshUser(): Promise<void> {
    const { user } = store.getState();
    if (!user) return;
    const { data } = await getCurrentUser({ client: apiClient });
    // The response can predate a change that was saved meanwhile, such as a verification.
    if (store.getState().user === user) await updateUser(data);
    else await refreshUser();
  }

  return {
    store,
    addListener: (listener) => listeners.push(listener),
    getToken: async () => (store.getState().user ? tokenStorage.getToken() : null),
    restore: () => runSerially(restoreSession),
    start: (session) => runSerially(() => startSession(session)),
    end: (reason) =>
      runSerially(async () => {
        await endSession(reason);
        if (reason === 'accountDeleted') await removeLastAccountData();
      }),
    async signOut() {
      await signOut({ client: apiClient, timeout: SIGN_OUT_TIMEOUT_MS }).catch(ignoreError);
      await runSerially(() => endSession('signedOut'));
    },
    finishVerification() {
      if (store.getState().status === 'verifying') store.setState({ status: 'signedIn' });
    },
    updateUser,
    refreshUser: coalesceCalls(refreshUser),
  };
}
