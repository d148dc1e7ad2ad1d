import { fireEventAsync, screen } from '@testing-library/react-native';

import { createLocalFile } from '@/dev/stand-ins/local-files';
import { createI18n } from '@/locales/create-i18n';
import { createUploadOptions } from '@/services/file-transfer';
import { buildGift } from '@/tests/support/gift-builders';
import { enterEnvelope, openLedger } from '@/tests/support/gifts';
import { fillField, pressButton } from '@/tests/support/interactions';
import { setUpTestServer } from '@/tests/support/test-server';
import { createTestServices } from '@/tests/support/test-services';
import { createUser } from '@/tests/support/users';
import { previewGiftImport } from '@/types/generated';
import { CategorySchema } from '@/types/generated/schemas.gen';
import { buildReceptionCsv } from '@/utils/gifts/reception';

const server = setUpTestServer();

async function openDeskOffline() {
  const user = await createUser(server);
  const app = await openLedger(server, { user, deviceState: { isOnline: false } });
  await pressButton('Desk');
  await pressButton('Start');
  return app;
}

it('numbers, counts and sums envelopes that are saved with the return key', async () => {
  await openDeskOffline();

  await enterEnvelope('Mina', '100000');
  await enterEnvelope('Junho', '50000');

  expect(screen.getByText('Envelope 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Envelopes: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: ₩150,000')).toBeOnTheScreen();
});

it.each(['₩100,000', '₩10'])('asks about a typed 10 and saves the answer %s', async (amount) => {
  await openDeskOffline();
  await fillField('Name', 'Mina');
  await fillField('Amount', '10');
  await fireEventAsync(screen.getByLabelText('Amount'), 'submitEditing');

  await pressButton(`Save ${amount}`);

  expect(await screen.findByLabelText(`Total: ${amount}`)).toBeOnTheScreen();
});

it('warns about a repeated name', async () => {
  await openDeskOffline();
  await enterEnvelope('김민수', '100000');

  await fillField('Name', '김 민수');

  expect(await screen.findByText('Envelope 1 has this name (₩100,000).')).toBeOnTheScreen();
});

it('continues the numbering after a restart', async () => {
  const { close, device } = await openDeskOffline();
  await enterEnvelope('Mina', '100000');
  await close();
  await openLedger(server, { device });

  await pressButton('Desk');
  await pressButton(/1 record/);

  expect(await screen.findByText('Envelope 2')).toBeOnTheScreen();
});

it('exports the list with meal tickets without a connection', async () => {
  const { device } = await openDeskOffline();
  await pressButton('Increase Meal tickets');
  await pressButton('Increase Meal tickets');
  await enterEnvelope('Mina', '100000');

  await pressButton('Send the list to the host');

  expect(device.log.sharedFiles[0]?.content).toContain('1,"Mina",,100000,2,');
});

it('removes a list that was kept for someone else', async () => {
  await openDeskOffline();
  await enterEnvelope('Mina', '100000');

  await pressButton('Remove this list from my ledger');
  await pressButton('Delete');

  expect(await screen.findByLabelText('Envelopes: 0')).toBeOnTheScreen();
});

it.each(['en', 'ko'] as const)('writes a CSV in %s that imports unchanged', async (language) => {
  const texts = { counterpartName: '=1+1', affiliation: '아버지, "지인"', note: '첫 줄\n둘째 줄' };
  const envelopes = CategorySchema.enum.map((category, index) => ({
    ...buildGift({ ...texts, category, method: 'transfer', mealTicketCount: 2, eventTitle: null }),
    envelopeNumber: 10 - index,
  }));
  const csv = buildReceptionCsv(createI18n(language), envelopes);
  const file = createLocalFile('desk.csv', 'text/csv', Buffer.from(csv).toString('base64'));
  const { services } = await createTestServices(server, { user: await createUser(server) });

  const { data } = await previewGiftImport({
    client: services.apiClient,
    ...(await createUploadOptions(services.gateways.files, file)),
  });

  const items = envelopes.map(({ id, version, ...content }) => content).reverse();
  expect(data).toMatchObject({ items, rowErrors: [] });
});
