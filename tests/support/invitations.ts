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
