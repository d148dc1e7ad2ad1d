import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { DevApi } from '@/dev/server/dev-api';
import type { StandInDevice } from '@/dev/stand-ins/device';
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

/** Saves an envelope on the reception desk with the return key. */
export async function enterEnvelope(name: string, amount: string): Promise<void> {
  await fillField('Name', name);
  await fillField('Amount', amount);
  await fireEventAsync(screen.getByLabelText('Amount'), 'submitEditing');
  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
}

/** Starts on the Gifts tab. */
export async function openSummary(year: number): Promise<void> {
  await pressButton('Gift stats');
  await pressButton(String(year));
  await pressButton(`Download ${year} summary`);
}

/** Returns the rows of the summary after its title and header, without quotes. */
export async function downloadCsvRows({ log }: StandInDevice): Promise<string[]> {
  await pressButton('Download CSV for Excel');
  await waitFor(() => expect(log.sharedFiles).toHaveLength(1));
  const text = Buffer.from(log.sharedFiles[0]!.content).toString();
  return text.replaceAll('"', '').split('\r\n').slice(2).filter(Boolean);
}
