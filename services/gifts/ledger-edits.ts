// Pure functions that apply the user's edits to a ledger.

import type { Gift, GiftChange, GiftContent, GiftLedger, LedgerEntry } from '@/types/gifts';
import { hasSameContent, toGift } from '@/utils/gifts/content';

export function enqueueCreations(ledger: GiftLedger, gifts: Gift[]): GiftLedger {
  return appendChanges(
    ledger,
    gifts.map((gift) => ({ kind: 'save', gift })),
  );
}

/** `original` is the record as it was when the user started to edit it. */
export function enqueueEdit(ledger: GiftLedger, original: Gift, content: GiftContent): GiftLedger {
  const current = applyQueue(ledger).get(original.id);
  // Equal content means that only this device's own change was confirmed during the edit.
  const { id, version } = current && hasSameContent(current, original) ? current : original;
  const baseLedger = current?.rejection ? discardChanges(ledger, [id]) : ledger;
  return appendChanges(baseLedger, [{ kind: 'save', gift: toGift({ ...content, id, version }) }]);
}

export function enqueueDeletions(ledger: GiftLedger, ids: string[]): GiftLedger {
  const deletions = ids.map((id): GiftChange => ({ kind: 'delete', gift: { id } }));
  return appendChanges(discardChanges(ledger, ids), deletions);
}

export function discardChanges(ledger: GiftLedger, ids: string[]): GiftLedger {
  const discardedIds = new Set(ids);
  return { ...ledger, queue: ledger.queue.filter(({ gift }) => !discardedIds.has(gift.id)) };
}

/** Resends a rejected record over the server's version, or as `newId` if the server deleted it. */
export function keepChanges(ledger: GiftLedger, id: string, newId: string): GiftLedger {
  const entry = applyQueue(ledger).get(id);
  if (!entry?.rejection) return ledger;
  const record = ledger.records.find((candidate) => candidate.id === id);
  const gift = toGift({ ...entry, id: record?.id ?? newId, version: record?.version ?? 0 });
  return appendChanges(discardChanges(ledger, [id]), [{ kind: 'save', gift }]);
}

/** Lists the records as the user sees them: newest date first, then the latest added first. */
export function listEntries(ledger: GiftLedger): LedgerEntry[] {
  return [...applyQueue(ledger).values()].reverse().sort(compareByDateDescending);
}

export function countUnsyncedRecords(ledger: GiftLedger): number {
  return new Set(ledger.queue.map(({ gift }) => gift.id)).size;
}

function appendChanges(ledger: GiftLedger, changes: GiftChange[]): GiftLedger {
  return { ...ledger, queue: ledger.queue.concat(changes) };
}

function applyQueue({ records, queue }: GiftLedger): Map<string, LedgerEntry> {
  const entriesById = new Map<string, LedgerEntry>(records.map((record) => [record.id, record]));
  for (const change of queue) {
    const { id } = change.gift;
    if (change.kind === 'delete') {
      entriesById.delete(id);
    } else {
      const rejection = change.rejection ?? entriesById.get(id)?.rejection;
      entriesById.set(id, { ...change.gift, isUnsynced: true, rejection });
    }
  }
  return entriesById;
}

function compareByDateDescending(first: Gift, second: Gift): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? 1 : -1;
}
