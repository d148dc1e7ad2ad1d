import { createStore, type StoreApi } from 'zustand';

import type { GiftLedger, LedgerEntry } from '@/types/gifts';

export interface GiftsState {
  /** Null without a session, and while the stored ledger cannot be read. */
  ledger: GiftLedger | null;
  /** Derived from `ledger`, newest date first. */
  entries: LedgerEntry[];
  /** Why the last synchronization failed, or null. */
  syncError: unknown;
}

export function createGiftsStore(): StoreApi<GiftsState> {
  return createStore<GiftsState>(() => ({ ledger: null, entries: [], syncError: null }));
}
