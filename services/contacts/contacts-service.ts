import type { StoreApi } from 'zustand';

import { isTransientError } from '@/services/api-error';
import type { CoreServices } from '@/services/app-services';
import { type ContactsState, createContactsStore, hasContactsAccess } from '@/store/contacts-store';
import type { KnownContact } from '@/types/contacts';
import type { Unsubscribe } from '@/types/gateways';
import { coalesceCalls } from '@/utils/coalesce-calls';
import { addResumeListener } from '@/utils/resume-listener';

import { type AccountContacts, openAccountContacts } from './account-contacts';
import { removeSnapshot } from './contact-snapshot';

export interface ContactsService {
  store: StoreApi<ContactsState>;
  /** Shows the system prompt, then syncs if access was granted. */
  requestPermission: () => Promise<void>;
  /** Lets the user extend limited access, then syncs. */
  addMoreContacts: () => Promise<void>;
  /** A failure does not reject; it is stored as `syncError`. */
  sync: () => Promise<void>;
  /** Hashes E.164 numbers and keeps them on the device, so that they can be texted later. */
  addTypedNumbers: (phoneNumbers: string[]) => Promise<KnownContact[]>;
}

/** Syncs at launch and when the contacts, the permission or the user's number change. */
export function createContactsService(core: CoreServices): ContactsService {
  const { gateways, live, session } = core;
  const store = createContactsStore();
  let account: AccountContacts | undefined;
  let removeChangeListener: Unsubscribe | undefined;
  let isUpToDate = false;

  const sync = coalesceCalls(async () => {
    const permission = await gateways.contacts.getPermission();
    if (!account) return;
    store.setState({ permission });
    if (!hasContactsAccess(permission)) return account.removeDeviceContacts();

    removeChangeListener ??= gateways.contacts.addChangeListener(() => void sync());
    await account.sync(permission === 'limited');
    isUpToDate = store.getState().syncError === null;
  });

  async function syncIfOutdated(): Promise<void> {
    if (!account || !gateways.appState.isForeground()) return;
    const permission = await gateways.contacts.getPermission();
    if (!isUpToDate || permission !== store.getState().permission) await sync();
  }

  addResumeListener(gateways, () => void syncIfOutdated());
  // A new socket means that the server is reachable again.
  live.addListener(({ topic }) => {
    if (topic === 'resync' && isTransientError(store.getState().syncError)) void sync();
  });
  session.store.subscribe(({ user }, { user: previousUser }) => {
    if (user && previousUser && user.phoneE164 !== previousUser.phoneE164) void sync();
  });
  session.addListener({
    async onSessionStart(user) {
      isUpToDate = false;
      account = await openAccountContacts(core, user.id, store.setState);
      store.setState({ permission: await gateways.contacts.getPermission() });
      if (gateways.appState.isForeground()) void sync();
    },
    async onSessionEnd(user, reason) {
      account?.close();
      removeChangeListener?.();
      account = undefined;
      removeChangeListener = undefined;
      store.setState(store.getInitialState());
      if (reason !== 'unmounted') await removeSnapshot(gateways.storage, user.id);
    },
  });

  return {
    store,
    sync,
    async requestPermission() {
      await gateways.contacts.requestPermission();
      await sync();
    },
    async addMoreContacts() {
      await gateways.contacts.presentAccessPicker();
      await sync();
    },
    async addTypedNumbers(phoneNumbers) {
      if (!account) throw new Error('addTypedNumbers requires a session');
      return account.addTypedNumbers(phoneNumbers);
    },
  };
}
