import type { KeyValueStorageGateway } from '@/types/gateways';
import type { Gift, GiftChange, GiftLedger } from '@/types/gifts';
import { ignoreError } from '@/utils/ignore-error';
import { getAccountKey, readJson, writeJson } from '@/utils/storage';

const FORMAT_VERSION = 1;
const MAX_CHUNK_LENGTH = 500;

interface Manifest {
  formatVersion: number;
  revision: number;
  isComplete: boolean;
  recordChunkIds: number[];
  queueChunkIds: number[];
}

interface Chunk<Item> {
  id: number;
  items: Item[];
}

interface LedgerStorage {
  initialLedger: GiftLedger;
  /** Stores all of `ledger` or, if it rejects, none of it. Calls must not overlap. */
  writeLedger: (ledger: GiftLedger) => Promise<void>;
}

/**
 * Stores a ledger as immutable chunks and a manifest that lists them. Writing the manifest is the
 * commit, which makes a change of several keys atomic.
 */
export async function openLedgerStorage(
  storage: KeyValueStorageGateway,
  userId: string,
): Promise<LedgerStorage> {
  const manifestKey = getAccountKey(userId, 'gifts/manifest');
  const chunkPrefix = getAccountKey(userId, 'gifts/chunk/');
  const manifest = await readManifest(storage, manifestKey);
  let recordChunks = await Promise.all(manifest.recordChunkIds.map(readChunk<Gift>));
  let queueChunks = await Promise.all(manifest.queueChunkIds.map(readChunk<GiftChange>));
  let lastChunkId = Math.max(0, ...manifest.recordChunkIds, ...manifest.queueChunkIds);

  async function readChunk<Item>(id: number): Promise<Chunk<Item>> {
    const items = await readJson<Item[]>(storage, chunkPrefix + id);
    if (!items) throw new Error(`gift ledger chunk ${id} is missing`);
    return { id, items };
  }

  async function writeChunks<Item>(items: Item[], storedChunks: Chunk<Item>[]) {
    const chunks = splitIntoChunks(items, storedChunks, () => ++lastChunkId);
    for (const chunk of chunks) {
      if (storedChunks.includes(chunk)) continue;
      await writeJson(storage, chunkPrefix + chunk.id, chunk.items);
    }
    return chunks;
  }

  async function removeUnlistedChunks(): Promise<void> {
    const listedKeys = [...recordChunks, ...queueChunks].map(({ id }) => chunkPrefix + id);
    for (const key of await storage.listKeys()) {
      if (key.startsWith(chunkPrefix) && !listedKeys.includes(key)) await storage.removeItem(key);
    }
  }

  return {
    initialLedger: {
      revision: manifest.revision,
      isComplete: manifest.isComplete,
      records: recordChunks.flatMap(({ items }) => items),
      queue: queueChunks.flatMap(({ items }) => items),
    },
    async writeLedger({ revision, isComplete, records, queue }) {
      const nextRecordChunks = await writeChunks(records, recordChunks);
      const nextQueueChunks = await writeChunks(queue, queueChunks);
      await writeJson(storage, manifestKey, {
        formatVersion: FORMAT_VERSION,
        revision,
        isComplete,
        recordChunkIds: nextRecordChunks.map(({ id }) => id),
        queueChunkIds: nextQueueChunks.map(({ id }) => id),
      } satisfies Manifest);
      recordChunks = nextRecordChunks;
      queueChunks = nextQueueChunks;
      await removeUnlistedChunks().catch(ignoreError);
    },
  };
}

async function readManifest(storage: KeyValueStorageGateway, key: string): Promise<Manifest> {
  const manifest = await readJson<Manifest>(storage, key);
  if (!manifest) {
    return {
      formatVersion: FORMAT_VERSION,
      revision: 0,
      isComplete: false,
      recordChunkIds: [],
      queueChunkIds: [],
    };
  }
  if (manifest.formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion is ${manifest.formatVersion}; expected ${FORMAT_VERSION}`);
  }
  return manifest;
}

/**
 * Reuses each stored chunk whose items are unchanged, so that an edit rewrites only its own chunk.
 * A chunk that is less than half full is not reused, so that it merges with new items.
 */
function splitIntoChunks<Item>(
  items: Item[],
  storedChunks: Chunk<Item>[],
  createChunkId: () => number,
): Chunk<Item>[] {
  const reusableChunks = storedChunks.filter((chunk) => chunk.items.length >= MAX_CHUNK_LENGTH / 2);
  const chunksByFirstItem = new Map(reusableChunks.map((chunk) => [chunk.items[0], chunk]));

  function findStoredChunk(start: number): Chunk<Item> | undefined {
    const chunk = chunksByFirstItem.get(items[start]);
    return chunk?.items.every((item, index) => item === items[start + index]) ? chunk : undefined;
  }

  function createChunk(start: number): Chunk<Item> {
    const maxEnd = Math.min(items.length, start + MAX_CHUNK_LENGTH);
    let end = start + 1;
    while (end < maxEnd && !findStoredChunk(end)) end += 1;
    return { id: createChunkId(), items: items.slice(start, end) };
  }

  const chunks: Chunk<Item>[] = [];
  let start = 0;
  while (start < items.length) {
    const chunk = findStoredChunk(start) ?? createChunk(start);
    chunks.push(chunk);
    start += chunk.items.length;
  }
  return chunks;
}
