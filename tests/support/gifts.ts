import { screen, waitFor } from '@testing-library/react-native';

import type { DevApi } from '@/dev/server/dev-api';
import { applyGiftBatch, type GiftRecord, listGifts } from '@/types/generated';
import type { GiftContent } from '@/types/gifts';

import { buildGiftContent } from './gift-builders';
import { fillField, pressButton } from './interactions';
import { renderApp, type RenderedApp } from './render-app';
import type { TestAppOptions } from './test-services';
import { createUser, type TestUser } from './users';

export async function createUserWithGifts(
  server: DevApi,
  gifts: Partial<GiftContent>[],
): Promise<TestUser> {
  const user = await createUser(server);
  await applyGiftBatch({ client: user.client, body: { records: gifts.map(buildGiftContent) } });
  return user;
}

export async function listServerGifts({ client }: Pick<TestUser, 'client'>): Promise<GiftRecord[]> {
  return (await listGifts({ client, query: { limit: 500 } })).data.items;
}

/** Launches the app and opens the Gifts tab once the ledger has synced. */
export async function openLedger(server: DevApi, options: TestAppOptions): Promise<RenderedApp> {
  const app = await renderApp(server, options);
  await app.services.gifts.sync();
  await pressButton('Gifts', 'tab');
  return app;
}

export async function saveGiftForm(): Promise<void> {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen());
}

export async function fillNewGift(
  direction: 'Given' | 'Received',
  name: string,
  amount: string,
): Promise<void> {
  await pressButton('Add');
  await pressButton(direction);
  await fillField('Name', name);
  await fillField('Amount', amount);
}
