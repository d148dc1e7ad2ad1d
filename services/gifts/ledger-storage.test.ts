import { createMemoryStorage } from '@/dev/stand-ins/storage';
import { buildGift, buildGifts } from '@/tests/support/gift-builders';
import type { KeyValueStorageGateway } from '@/types/gateways';
import type { Gift } from '@/types/gifts';
import { toGift } from '@/utils/gifts/content';

import { enqueueCreations } from './ledger-edits';
import { openLedgerStorage } from './ledger-storage';

const USER_ID = 'user-1';
const MEBIBYTE = 1024 * 1024;

async function storeRecords(records: Gift[]) {
  const storage = createMemoryStorage();
  const { initialLedger, writeLedger } = await openLedgerStorage(storage, USER_ID);
  const ledger = { ...initialLedger, records: records.map(toGift) };
  await writeLedger(ledger);
  return { storage, ledger, writeLedger };
}

async function readLedger(storage: KeyValueStorageGateway) {
  return (await openLedgerStorage(storage, USER_ID)).initialLedger;
}

async function readChunkTexts(storage: KeyValueStorageGateway) {
  const keys = (await storage.listKeys()).filter((key) => key.includes('/chunk/'));
  return Promise.all(keys.map(async (key) => (await storage.getItem(key))!));
}

it('stores 10,000 typical records in 20 keys and under 3 MiB', async () => {
  const details = {
    affiliation: '아버지 지인',
    eventTitle: '내 결혼식',
    envelopeNumber: 128,
    mealTicketCount: 2,
  };

  const { storage } = await storeRecords(buildGifts(10_000, details));

  const chunkTexts = await readChunkTexts(storage);
  expect(chunkTexts).toHaveLength(20);
  expect(Buffer.byteLength(chunkTexts.join(''))).toBeLessThan(3 * MEBIBYTE);
});

it('keeps a chunk of the largest records under the 2 MB that Android reads per key', async () => {
  const [counterpartName, eventTitle, note] = [50, 80, 500].map((length) => '🎉'.repeat(length));

  const { storage } = await storeRecords(
    buildGifts(1_500, { counterpartName, affiliation: counterpartName, eventTitle, note }),
  );

  const chunkSizes = (await readChunkTexts(storage)).map((text) => Buffer.byteLength(text));
  expect(Math.max(...chunkSizes)).toBeLessThan(2_000_000);
});

it('rewrites one chunk and the manifest when the first record is deleted', async () => {
  const { storage, ledger, writeLedger } = await storeRecords(buildGifts(2_000));
  const setItem = jest.spyOn(storage, 'setItem');
  const nextLedger = { ...ledger, records: ledger.records.slice(1) };

  await writeLedger(nextLedger);

  expect(setItem).toHaveBeenCalledTimes(2);
  expect(await readLedger(storage)).toEqual(nextLedger);
});

it('keeps 300 envelopes that were queued one by one in two keys', async () => {
  const { storage, ledger, writeLedger } = await storeRecords([]);
  let nextLedger = ledger;

  for (const gift of buildGifts(300)) {
    nextLedger = enqueueCreations(nextLedger, [gift]);
    await writeLedger(nextLedger);
  }

  expect(await readChunkTexts(storage)).toHaveLength(2);
  expect(await readLedger(storage)).toEqual(nextLedger);
});

it.each([0, 1, 2, 3])(
  'stores no part of an import that fails after %i writes',
  async (writeCount) => {
    const { storage, ledger, writeLedger } = await storeRecords([buildGift()]);
    const { setItem } = storage;
    let remainingWriteCount = writeCount;
    storage.setItem = (key, value) =>
      remainingWriteCount-- > 0 ? setItem(key, value) : Promise.reject(new Error('disk full'));

    await expect(writeLedger(enqueueCreations(ledger, buildGifts(1_000)))).rejects.toThrow(
      'disk full',
    );

    expect(await readLedger(storage)).toEqual(ledger);
  },
);

it('refuses to open a ledger of another format version', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(`account/${USER_ID}/gifts/manifest`, '{"formatVersion":2}');

  await expect(readLedger(storage)).rejects.toThrow('formatVersion is 2; expected 1');
});
