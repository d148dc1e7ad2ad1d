import { createStore, type StoreApi } from 'zustand';

import type { Language } from '@/types/generated';

/** Settings of the device, shared by all accounts on it. */
export interface Preferences {
  language: 'system' | Language;
  appearance: 'system' | 'light' | 'dark';
}

export function createPreferencesStore(): StoreApi<Preferences> {
  return createStore<Preferences>(() => ({ language: 'system', appearance: 'system' }));
}
