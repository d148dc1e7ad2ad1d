import { createStore, type StoreApi } from 'zustand';

import type { KnownContact } from '@/types/contacts';
import type { ContactsPermission } from '@/types/gateways';

export interface ContactsState {
  permission: ContactsPermission;
  /** The device's contacts sorted by name, one entry per number, then the typed numbers. */
  contacts: KnownContact[];
  contactsByHash: ReadonlyMap<string, KnownContact>;
  /** Empty for an unverified user. */
  memberHashes: ReadonlySet<string>;
  /** A fraction from 0 to 1 while a sync runs. */
  syncProgress: number | null;
  syncError: Error | null;
  syncedAt: string | null;
  /** True until the account's first sync on this device has succeeded or failed. */
  isFirstSyncPending: boolean;
  /** Whether the device has more numbers than the server accepts. */
  isTruncated: boolean;
}

export function createContactsStore(): StoreApi<ContactsState> {
  return createStore<ContactsState>(() => ({
    permission: 'undetermined',
    contacts: [],
    contactsByHash: new Map(),
    memberHashes: new Set(),
    syncProgress: null,
    syncError: null,
    syncedAt: null,
    isFirstSyncPending: true,
    isTruncated: false,
  }));
}

export function hasContactsAccess(
  permission: ContactsPermission,
): permission is 'granted' | 'limited' {
  return permission === 'granted' || permission === 'limited';
}
