import type { GiftDirection, GiftInput } from './generated';

export type GiftContent = Omit<GiftInput, 'id' | 'version'>;

export interface Gift extends GiftContent {
  id: string;
  /** The server version that the content is based on; 0 until the server has the record. */
  version: number;
}

/** Why the server refused a save. */
export interface GiftRejection {
  reason: 'conflict' | 'not_found' | 'invalid';
  /** The field that the server named, for `invalid`. */
  field?: string;
}

export interface GiftSave {
  kind: 'save';
  gift: Gift;
  rejection?: GiftRejection;
}

interface GiftDeletion {
  kind: 'delete';
  gift: Pick<Gift, 'id'>;
  rejection?: undefined;
}

export type GiftChange = GiftSave | GiftDeletion;

/** Everything that a device stores of one account's ledger. */
export interface GiftLedger {
  /** The server revision up to which `records` is fetched. */
  revision: number;
  /** False until the first fetch has reached the last page. */
  isComplete: boolean;
  /** The records as the server confirmed them. */
  records: Gift[];
  /** The changes that the server has not confirmed, oldest first. */
  queue: GiftChange[];
}

/** A record as the user sees it, with the queued changes applied. */
export interface LedgerEntry extends Gift {
  isUnsynced?: boolean;
  rejection?: GiftRejection;
}

/** Sums in KRW. */
export type DirectionTotals = Record<GiftDirection, number>;

/** The fields that tell one counterpart from another. */
export type CounterpartIdentity = Pick<GiftContent, 'counterpartName' | 'affiliation'>;

/** The fields that all envelopes of one reception desk share. */
export type ReceptionDesk = Pick<GiftContent, 'date' | 'category' | 'eventId' | 'eventTitle'>;

export type YearFilter = number | 'all';
