import type { StoreApi } from 'zustand';

import type { CoreServices } from '@/services/app-services';
import { createGiftsStore, type GiftsState } from '@/store/gifts-store';
import type { Gift, GiftContent, GiftLedger } from '@/types/gifts';
import { coalesceCalls } from '@/utils/coalesce-calls';
import { toGift } from '@/utils/gifts/content';
import { ignoreError } from '@/utils/ignore-error';
import { addResumeListener } from '@/utils/resume-listener';
import { createSerialExecutor } from '@/utils/serial-executor';

import { type AccountLedger, type LedgerUpdate, openAccountLedger } from './account-ledger';
import {
  discardChanges,
  enqueueCreations,
  enqueueDeletions,
  enqueueEdit,
  keepChanges,
  listEntries,
} from './ledger-edits';
import { fetchGiftChanges, replayGiftQueue } from './sync-requests';

const RETRY_DELAY_MS = 30_000;

/** Each edit resolves once it is stored in the queue, and rejects if that write fails. */
export interface GiftsService {
  store: StoreApi<GiftsState>;
  /** Returns the IDs of the new records. */
  addGifts: (contents: GiftContent[]) => Promise<string[]>;
  /** `original` is the record as it was when the user started to edit it. */
  updateGift: (original: Gift, content: GiftContent) => Promise<void>;
  deleteGifts: (ids: string[]) => Promise<void>;
  keepRejectedChange: (id: string) => Promise<void>;
  discardRejectedChange: (id: string) => Promise<void>;
  /** Replays the queue, then fetches changes. A failure is stored as `syncError`. */
  sync: () => Promise<void>;
}

export function createGiftsService(core: CoreServices): GiftsService {
  const { apiClient, gateways, live, session } = core;
  const { appState, crypto, network, storage } = gateways;
  const store = createGiftsStore();
  const runSerially = createSerialExecutor();
  let account: AccountLedger | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function openAccount(): Promise<AccountLedger | undefined> {
    const { user } = session.store.getState();
    if (!user) return undefined;
    try {
      account ??= await openAccountLedger(storage, user.id, (ledger) =>
        store.setState({ ledger, entries: listEntries(ledger) }),
      );
    } catch (syncError) {
      store.setState({ syncError });
    }
    return account;
  }

  async function closeAccount(lastUpdate?: LedgerUpdate): Promise<void> {
    clearTimeout(retryTimer);
    await account?.close(lastUpdate).catch(ignoreError);
    account = undefined;
    store.setState(store.getInitialState());
  }

  const sync = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    const syncedAccount = await runSerially(openAccount);
    if (!syncedAccount) return;
    try {
      await replayGiftQueue(apiClient, syncedAccount);
      await fetchGiftChanges(apiClient, syncedAccount);
      store.setState({ syncError: null });
    } catch (syncError) {
      if (syncedAccount.signal.aborted) return;
      store.setState({ syncError });
      if (network.isOnline() && appState.isForeground()) {
        retryTimer = setTimeout(() => void sync(), RETRY_DELAY_MS);
      }
    }
  });

  async function editLedger(update: LedgerUpdate): Promise<void> {
    const editedAccount = await runSerially(openAccount);
    if (!editedAccount) throw new Error('the gift ledger is not open');
    await editedAccount.updateLedger(update);
    void sync();
  }

  addResumeListener(gateways, () => void sync());
  live.addListener(({ topic }) => {
    if (topic === 'gifts' || topic === 'resync') void sync();
  });
  session.addListener({
    async onSessionStart() {
      await runSerially(openAccount);
      void sync();
    },
    onSessionEnd: (_user, reason) =>
      runSerially(() => closeAccount(reason === 'unmounted' ? undefined : removeCachedRecords)),
  });

  return {
    store,
    sync,
    async addGifts(contents) {
      const gifts = contents.map((content) =>
        toGift({ ...content, id: crypto.createUuid(), version: 0 }),
      );
      await editLedger((ledger) => enqueueCreations(ledger, gifts));
      return gifts.map(({ id }) => id);
    },
    updateGift: (original, content) =>
      editLedger((ledger) => enqueueEdit(ledger, original, content)),
    deleteGifts: (ids) => editLedger((ledger) => enqueueDeletions(ledger, ids)),
    keepRejectedChange: (id) =>
      editLedger((ledger) => keepChanges(ledger, id, crypto.createUuid())),
    discardRejectedChange: (id) => editLedger((ledger) => discardChanges(ledger, [id])),
  };
}

/** The queue stays, because it exists nowhere else. It is replayed at the account's next session. */
function removeCachedRecords({ queue }: GiftLedger): GiftLedger {
  return { revision: 0, isComplete: false, records: [], queue };
}
