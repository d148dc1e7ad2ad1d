import type { ContactsState } from '@/store/contacts-store';
import type { KnownContact } from '@/types/contacts';
import type { KeyValueStorageGateway } from '@/types/gateways';
import { SyncContactsRequestSchema } from '@/types/generated/schemas.gen';
import { ignoreError } from '@/utils/ignore-error';
import { getAccountKey, readJson, writeJson } from '@/utils/storage';

export const MAX_SYNCED_CONTACTS = SyncContactsRequestSchema.properties.contactHashes.maxItems;

/** An account's contact data on this device. It makes names available offline and at launch. */
export interface ContactSnapshot {
  deviceContacts: KnownContact[];
  typedContacts: KnownContact[];
  memberHashes: string[];
  phoneHashSalt: string | null;
  syncedAt: string | null;
  /** The SHA-256 of the last request body that the server accepted. */
  uploadDigest: string | null;
}

const EMPTY_SNAPSHOT: ContactSnapshot = {
  deviceContacts: [],
  typedContacts: [],
  memberHashes: [],
  phoneHashSalt: null,
  syncedAt: null,
  uploadDigest: null,
};

// One key per field keeps each value below Android's limit.
function getFieldKey(userId: string, field: string): string {
  return getAccountKey(userId, `contacts/v1/${field}`);
}

export async function readSnapshot(
  storage: KeyValueStorageGateway,
  userId: string,
): Promise<ContactSnapshot> {
  const entries = Object.entries<unknown>({ ...EMPTY_SNAPSHOT }).map(
    async ([field, emptyValue]) => {
      const value = await readJson(storage, getFieldKey(userId, field)).catch(ignoreError);
      return [field, value ?? emptyValue];
    },
  );
  return Object.fromEntries(await Promise.all(entries)) as ContactSnapshot;
}

export async function writeSnapshot(
  storage: KeyValueStorageGateway,
  userId: string,
  changes: Partial<ContactSnapshot>,
): Promise<void> {
  // The writes start together, so that none can follow a later `removeSnapshot`.
  const writes = Object.entries(changes).map(([field, value]) => {
    const boundedValue = Array.isArray(value) ? value.slice(0, MAX_SYNCED_CONTACTS) : value;
    return writeJson(storage, getFieldKey(userId, field), boundedValue);
  });
  await Promise.all(writes);
}

/** Keeps the typed numbers, which exist nowhere else. */
export async function removeSnapshot(
  storage: KeyValueStorageGateway,
  userId: string,
): Promise<void> {
  const fields = Object.keys(EMPTY_SNAPSHOT).filter((field) => field !== 'typedContacts');
  await Promise.all(fields.map((field) => storage.removeItem(getFieldKey(userId, field))));
}

export function toContactsState(snapshot: ContactSnapshot): Partial<ContactsState> {
  const contactsByHash = new Map<string, KnownContact>();
  for (const contact of [...snapshot.deviceContacts, ...snapshot.typedContacts]) {
    if (!contactsByHash.has(contact.phoneHash)) contactsByHash.set(contact.phoneHash, contact);
  }
  return {
    contacts: [...contactsByHash.values()],
    contactsByHash,
    memberHashes: new Set(snapshot.memberHashes),
    syncedAt: snapshot.syncedAt,
    isTruncated: snapshot.deviceContacts.length > MAX_SYNCED_CONTACTS,
  };
}

/** Past the limit, sorting makes the selection independent of names and of the device's order. */
export function selectUploadedHashes(contacts: KnownContact[]): string[] {
  const hashes = contacts.map(({ phoneHash }) => phoneHash);
  return hashes.length > MAX_SYNCED_CONTACTS ? hashes.sort().slice(0, MAX_SYNCED_CONTACTS) : hashes;
}
