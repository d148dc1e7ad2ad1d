import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/providers/services-provider';
import type { SessionStatus } from '@/store/session-store';
import type { User } from '@/types/generated';

export function useSessionStatus(): SessionStatus {
  return useStore(useServices().session.store, (state) => state.status);
}

/** Only for components that are mounted during a session. */
export function useCurrentUser(): User {
  const user = useStore(useServices().session.store, (state) => state.user);
  // A closing sheet renders once more after the session has ended.
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) throw new Error('useCurrentUser requires a session');
  return currentUser;
}
