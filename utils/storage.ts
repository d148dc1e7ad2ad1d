import type { KeyValueStorageGateway } from '@/types/gateways';

/** Returns the storage key of one account's data. Deleting the account removes all such keys. */
export function getAccountKey(userId: string, name: string): string {
  return `account/${userId}/${name}`;
}

/** `key` must include a format version, because the stored value is not validated. */
export async function readJson<Value>(
  storage: KeyValueStorageGateway,
  key: string,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export function writeJson(
  storage: KeyValueStorageGateway,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorageGateway,
  prefix: string,
): Promise<void> {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
