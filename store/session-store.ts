import { createStore, type StoreApi } from 'zustand';

import type { User } from '@/types/generated';

/** `verifying`: an unverified user has just signed in and has not verified or skipped yet. */
export type SessionStatus = 'restoring' | 'signedOut' | 'verifying' | 'signedIn';

export interface SessionState {
  status: SessionStatus;
  user: User | null;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({ status: 'restoring', user: null }));
}
