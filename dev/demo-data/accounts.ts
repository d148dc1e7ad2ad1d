import { type Account, createAccount, hashPhoneNumber, verifyAccount } from '@/dev/server/accounts';
import type { DevApi } from '@/dev/server/dev-api';
import { type Language, syncContacts } from '@/types/generated';

import type { DemoContext } from './context';
import {
  DEMO_EMPTY_ACCOUNTS,
  DEMO_MEMBERS,
  DEMO_NON_MEMBERS,
  DEMO_PASSWORD,
  type DemoPerson,
} from './people';

export async function loadDemoAccounts(server: DevApi, language: Language): Promise<DemoContext> {
  function signUpPerson({ name }: DemoPerson, username: string): Promise<Account> {
    const displayName = name[language];
    return createAccount(server, { username, password: DEMO_PASSWORD, displayName, language });
  }

  const { empty, unverified } = DEMO_EMPTY_ACCOUNTS;
  await verifyAccount(server, await signUpPerson(empty, 'empty'), empty.phoneE164);
  await signUpPerson(unverified, 'unverified');
  const members = await mapPeople(DEMO_MEMBERS, async (person, username) =>
    verifyAccount(server, await signUpPerson(person, username), person.phoneE164),
  );
  const nonMembers = await mapPeople(DEMO_NON_MEMBERS, async ({ name, phoneE164 }) => ({
    name: name[language],
    phoneE164,
    phoneHash: await hashPhoneNumber(server, phoneE164),
  }));

  const contactHashes = Object.values({ ...members, ...nonMembers }).map(
    ({ phoneHash }) => phoneHash,
  );
  for (const { client } of Object.values(members)) {
    await syncContacts({ client, body: { contactHashes } });
  }
  const localize = (korean: string, english: string): string =>
    language === 'ko' ? korean : english;
  return { server, members, nonMembers, localize };
}

async function mapPeople<Key extends string, Value>(
  people: Record<Key, DemoPerson>,
  convertPerson: (person: DemoPerson, key: string) => Promise<Value>,
): Promise<Record<Key, Value>> {
  const entries = Object.entries<DemoPerson>(people).map(async ([key, person]) => [
    key,
    await convertPerson(person, key),
  ]);
  return Object.fromEntries(await Promise.all(entries)) as Record<Key, Value>;
}
