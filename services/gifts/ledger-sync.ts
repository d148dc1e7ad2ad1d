// Pure functions that select what to send and apply the server's responses to a ledger.

import type { GiftChanges, GiftRecord, GiftSaveResult } from '@/types/generated';
import type { Gift, GiftChange, GiftLedger, GiftRejection, GiftSave } from '@/types/gifts';
import { toGift } from '@/utils/gifts/content';

/** Selects the oldest change of each record. A rejected one holds back only its own record. */
export function selectBatch(queue: GiftChange[], maxLength: number): GiftChange[] {
  const seenIds = new Set<string>();
  const batch: GiftChange[] = [];
  for (const change of queue) {
    if (batch.length === maxLength) break;
    if (!seenIds.has(change.gift.id) && !change.rejection) batch.push(change);
    seenIds.add(change.gift.id);
  }
  return batch;
}

export function toBatchRequest(batch: GiftChange[]): { records: Gift[]; deletedIds: string[] } {
  return {
    records: batch.flatMap(({ kind, gift }) => (kind === 'save' ? gift : [])),
    deletedIds: batch.flatMap(({ kind, gift }) => (kind === 'delete' ? gift.id : [])),
  };
}

/** `results` has one entry per save of `batch`. The queue may have changed since it was sent. */
export function applyBatchResults(
  ledger: GiftLedger,
  batch: GiftChange[],
  results: GiftSaveResult[],
): GiftLedger {
  const request = toBatchRequest(batch);
  const sentChanges = new Set(batch);
  const resultsById = new Map(request.records.map(({ id }, index) => [id, results[index]]));

  const queue = ledger.queue.flatMap((change): GiftChange | [] => {
    if (change.kind === 'delete') return sentChanges.has(change) ? [] : change;
    const result = resultsById.get(change.gift.id);
    if (!result) return change;
    if (result.outcome === 'conflict' || result.outcome === 'not_found') {
      return sentChanges.has(change)
        ? { ...change, rejection: { reason: result.outcome } }
        : change;
    }
    // A later edit of the record builds on the version that was just confirmed.
    const { version } = result.record;
    return sentChanges.has(change) ? [] : { ...change, gift: { ...change.gift, version } };
  });

  const returnedRecords = results.flatMap((result) => ('record' in result ? result.record : []));
  const missingIds = request.records
    .map(({ id }) => id)
    .filter((id) => resultsById.get(id)?.outcome === 'not_found');
  const removedIds = [...request.deletedIds, ...missingIds];
  return { ...ledger, queue, records: mergeRecords(ledger.records, returnedRecords, removedIds) };
}

export function rejectSave(
  ledger: GiftLedger,
  save: GiftSave,
  rejection: GiftRejection,
): GiftLedger {
  const queue = ledger.queue.map((change) => (change === save ? { ...save, rejection } : change));
  return { ...ledger, queue };
}

export function applyServerChanges(ledger: GiftLedger, changes: GiftChanges): GiftLedger {
  if (ledger.isComplete && changes.revision === ledger.revision) return ledger;
  const records = mergeRecords(ledger.records, changes.records, changes.deletedIds);
  const isComplete = ledger.isComplete || !changes.hasMore;
  return { ...ledger, revision: changes.revision, isComplete, records };
}

/** Keeps the order and identity of unchanged records, which lets the storage reuse their chunks. */
function mergeRecords(records: Gift[], serverRecords: GiftRecord[], removedIds: string[]): Gift[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const record of serverRecords) recordsById.set(record.id, toGift(record));
  for (const id of removedIds) recordsById.delete(id);
  return [...recordsById.values()];
}
