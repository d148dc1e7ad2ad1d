import type { DevApi } from '@/dev/server/dev-api';

import { createPhoneNumber, hashPhoneNumber, type TestUser } from './users';

export interface NonMember {
  phoneE164: string;
  phoneHash: string;
}

/** Saves a number without an account on the phone of `owner`. */
export async function saveNonMember(
  server: DevApi,
  owner: TestUser,
  name: string,
): Promise<NonMember> {
  const phoneE164 = createPhoneNumber();
  owner.contacts.push({ name, phoneNumbers: [phoneE164] });
  return { phoneE164, phoneHash: await hashPhoneNumber(server, phoneE164) };
}

/** Returns hashes of numbers that no device knows. */
export function buildPhoneHashes(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index).padStart(64, '0'));
}

/** Returns the bracketed topic of each text that `phoneE164` has received. */
export async function listSmsTopics(server: DevApi, phoneE164: string): Promise<string[]> {
  const messages = await server.listSmsMessages(phoneE164);
  return messages.map(({ body }) => body.slice(1, body.indexOf(']')));
}
