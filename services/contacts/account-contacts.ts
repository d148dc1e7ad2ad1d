import type { CoreServices } from '@/services/app-services';
import { EVENT_LISTS_KEY } from '@/services/query-client';
import type { ContactsState } from '@/store/contacts-store';
import type { KnownContact } from '@/types/contacts';
import { getConfig, syncContacts, type SyncContactsRequest } from '@/types/generated';
import { ignoreError } from '@/utils/ignore-error';
import { getDefaultRegion } from '@/utils/phone-number';

import {
  type ContactSnapshot,
  readSnapshot,
  selectUploadedHashes,
  toContactsState,
  writeSnapshot,
} from './contact-snapshot';
import { readContacts } from './read-contacts';

// The upload accounts for the rest.
const READ_SHARE_OF_PROGRESS = 0.9;

/** The contact data of one session. After `close`, unfinished work has no effect. */
export interface AccountContacts {
  /** Reads the device and uploads the hashes. A failure is reported as `syncError`. */
  sync: (isPartial: boolean) => Promise<void>;
  addTypedNumbers: (phoneNumbers: string[]) => Promise<KnownContact[]>;
  removeDeviceContacts: () => Promise<void>;
  close: () => void;
}

export async function openAccountContacts(
  { apiClient, gateways, refreshQueries, session }: CoreServices,
  userId: string,
  onStateChange: (changes: Partial<ContactsState>) => void,
): Promise<AccountContacts> {
  let snapshot = await readSnapshot(gateways.storage, userId);
  let isClosed = false;

  function setState(changes: Partial<ContactsState>): void {
    if (!isClosed) onStateChange(changes);
  }

  async function updateSnapshot(changes: Partial<ContactSnapshot>): Promise<void> {
    if (isClosed) return;
    snapshot = { ...snapshot, ...changes };
    setState(toContactsState(snapshot));
    await writeSnapshot(gateways.storage, userId, changes);
  }

  async function createHasher(): Promise<(phoneE164: string) => Promise<string>> {
    const phoneHashSalt =
      snapshot.phoneHashSalt ?? (await getConfig({ client: apiClient })).data.phoneHashSalt;
    if (!snapshot.phoneHashSalt) await updateSnapshot({ phoneHashSalt });
    return (phoneE164) => gateways.crypto.computeSha256(phoneE164 + phoneHashSalt);
  }

  async function readAndUpload(isPartial: boolean): Promise<void> {
    const deviceContacts = await readContacts({
      gateway: gateways.contacts,
      region: getDefaultRegion(session.store.getState().user?.phoneE164),
      hashPhoneNumber: await createHasher(),
      onProgress: (fraction) => setState({ syncProgress: fraction * READ_SHARE_OF_PROGRESS }),
    });
    await updateSnapshot({ deviceContacts });
    if (isClosed) return;
    await uploadHashes({ contactHashes: selectUploadedHashes(deviceContacts), isPartial });
  }

  async function uploadHashes(body: SyncContactsRequest): Promise<void> {
    const { memberHashes } = (await syncContacts({ client: apiClient, body })).data;
    const uploadDigest = await gateways.crypto.computeSha256(JSON.stringify(body));
    if (uploadDigest !== snapshot.uploadDigest) void refreshQueries(EVENT_LISTS_KEY);
    await updateSnapshot({ memberHashes, uploadDigest, syncedAt: new Date().toISOString() });
  }

  setState({ ...toContactsState(snapshot), isFirstSyncPending: snapshot.phoneHashSalt === null });
  return {
    async sync(isPartial) {
      setState({ syncProgress: 0, syncError: null });
      await readAndUpload(isPartial).catch((syncError: Error) => setState({ syncError }));
      setState({ syncProgress: null, isFirstSyncPending: false });
    },
    async addTypedNumbers(phoneNumbers) {
      const hashPhoneNumber = await createHasher();
      const contacts = await Promise.all(
        phoneNumbers.map(async (phoneE164) => ({
          name: '',
          phoneE164,
          phoneHash: await hashPhoneNumber(phoneE164),
        })),
      );
      const earlierContacts = snapshot.typedContacts.filter(
        ({ phoneE164 }) => !phoneNumbers.includes(phoneE164),
      );
      await updateSnapshot({ typedContacts: [...contacts, ...earlierContacts] });
      return contacts;
    },
    async removeDeviceContacts() {
      await updateSnapshot({ deviceContacts: [], memberHashes: [] }).catch(ignoreError);
    },
    close() {
      isClosed = true;
    },
  };
}
