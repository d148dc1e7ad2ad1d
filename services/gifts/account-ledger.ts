import type { KeyValueStorageGateway } from '@/types/gateways';
import type { GiftLedger } from '@/types/gifts';
import { createSerialExecutor } from '@/utils/serial-executor';

import { openLedgerStorage } from './ledger-storage';

export type LedgerUpdate = (ledger: GiftLedger) => GiftLedger;

/** The ledger of one account for the duration of one session. */
export interface AccountLedger {
  /** Aborted on `close`, so that no request of this account is sent with another's token. */
  signal: AbortSignal;
  getLedger: () => GiftLedger;
  /** The result becomes visible only after it is stored. */
  updateLedger: (update: LedgerUpdate) => Promise<void>;
  /** Stores the pending updates and `lastUpdate`, and refuses later ones. */
  close: (lastUpdate?: LedgerUpdate) => Promise<void>;
}

export async function openAccountLedger(
  storage: KeyValueStorageGateway,
  userId: string,
  onChange: (ledger: GiftLedger) => void,
): Promise<AccountLedger> {
  const { initialLedger, writeLedger } = await openLedgerStorage(storage, userId);
  const runSerially = createSerialExecutor();
  const abortController = new AbortController();
  let ledger = initialLedger;
  onChange(ledger);

  function commitUpdate(update: LedgerUpdate): Promise<void> {
    return runSerially(async () => {
      const nextLedger = update(ledger);
      if (nextLedger === ledger) return;
      await writeLedger(nextLedger);
      ledger = nextLedger;
      onChange(ledger);
    });
  }

  return {
    signal: abortController.signal,
    getLedger: () => ledger,
    async updateLedger(update) {
      if (abortController.signal.aborted) throw new Error('the gift ledger is closed');
      await commitUpdate(update);
    },
    close(lastUpdate = (unchangedLedger) => unchangedLedger) {
      abortController.abort();
      return commitUpdate(lastUpdate);
    },
  };
}
