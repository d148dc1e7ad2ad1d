import type { ApiClient } from '@/services/api-client';
import { ApiError } from '@/services/api-error';
import { applyGiftBatch, listGiftChanges } from '@/types/generated';
import { GiftBatchSchema } from '@/types/generated/schemas.gen';
import type { GiftChange } from '@/types/gifts';

import type { AccountLedger } from './account-ledger';
import {
  applyBatchResults,
  applyServerChanges,
  rejectSave,
  selectBatch,
  toBatchRequest,
} from './ledger-sync';

const MAX_BATCH_LENGTH = GiftBatchSchema.properties.records.maxItems;

/** Sends queued changes until only rejected ones, and those behind them, remain. */
export async function replayGiftQueue(client: ApiClient, account: AccountLedger): Promise<void> {
  for (;;) {
    const batch = selectBatch(account.getLedger().queue, MAX_BATCH_LENGTH);
    if (batch.length === 0) return;
    await sendBatch(client, account, batch);
  }
}

export async function fetchGiftChanges(client: ApiClient, account: AccountLedger): Promise<void> {
  for (;;) {
    const query = { since: account.getLedger().revision };
    const { data: changes } = await listGiftChanges({ client, query, signal: account.signal });
    await account.updateLedger((ledger) => applyServerChanges(ledger, changes));
    if (!changes.hasMore) return;
  }
}

/** Halves a refused batch until the change at fault is alone, and marks that one as rejected. */
async function sendBatch(
  client: ApiClient,
  account: AccountLedger,
  batch: GiftChange[],
): Promise<void> {
  try {
    const body = toBatchRequest(batch);
    const { data } = await applyGiftBatch({ client, body, signal: account.signal });
    await account.updateLedger((ledger) => applyBatchResults(ledger, batch, data.results));
  } catch (error) {
    if (!isRefusedContent(error)) throw error;
    if (batch.length > 1) {
      const middleIndex = Math.ceil(batch.length / 2);
      await sendBatch(client, account, batch.slice(0, middleIndex));
      return sendBatch(client, account, batch.slice(middleIndex));
    }
    const [change] = batch;
    if (change?.kind !== 'save') throw error;
    const field = error.field?.replace('records[0].', '');
    await account.updateLedger((ledger) =>
      rejectSave(ledger, change, { reason: 'invalid', field }),
    );
  }
}

function isRefusedContent(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status === 413 || error.status === 422 || error.code === 'malformed_request';
}
