import {
  type Account,
  createAccount,
  type VerifiedAccount,
  verifyAccount,
} from '@/dev/server/accounts';
import type { DevApi } from '@/dev/server/dev-api';
import type { DeviceContact } from '@/types/gateways';
import { syncContacts } from '@/types/generated';

export { hashPhoneNumber } from '@/dev/server/accounts';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestUser extends Account {
  /** The contacts of the user's phone, which the app syncs at launch. */
  contacts: DeviceContact[];
}

export type VerifiedTestUser = TestUser & VerifiedAccount;

let sequenceNumber = 0;

export function createPhoneNumber(): string {
  return `+8210${20_000_000 + ++sequenceNumber}`;
}

export async function createUser(server: DevApi, displayName = 'Jiwoo'): Promise<TestUser> {
  const account = await createAccount(server, {
    username: `user${++sequenceNumber}`,
    password: TEST_PASSWORD,
    displayName,
    language: 'en',
  });
  return { ...account, contacts: [] };
}

export async function createVerifiedUser(
  server: DevApi,
  displayName?: string,
): Promise<VerifiedTestUser> {
  const user = await createUser(server, displayName);
  return { ...user, ...(await verifyAccount(server, user, createPhoneNumber())) };
}

/** Saves `people` on the phone of `owner` and syncs them to the server. */
export async function saveContacts(owner: TestUser, people: VerifiedTestUser[]): Promise<void> {
  owner.contacts = people.map(({ user, phoneE164 }) => ({
    name: user.displayName,
    phoneNumbers: [phoneE164],
  }));
  const contactHashes = people.map(({ phoneHash }) => phoneHash);
  await syncContacts({ client: owner.client, body: { contactHashes } });
}

/** The host Mina, and the verified viewer Junho who holds her number. */
export async function createHostAndViewer(server: DevApi) {
  const host = await createVerifiedUser(server, 'Mina');
  const viewer = await createVerifiedUser(server, 'Junho');
  await saveContacts(viewer, [host]);
  return { host, viewer };
}
