import type { i18n as I18n } from 'i18next';

import type { LedgerEntry, ReceptionDesk } from '@/types/gifts';

import { TEN_THOUSAND } from './amount';
import { toComparableName } from './counterparts';
import { sumByDirection } from './statistics';

const COMMON_AMOUNTS_KRW = [50_000, 100_000, 200_000, 300_000];
const MIN_PLAUSIBLE_AMOUNT_KRW = 1_000;
const BYTE_ORDER_MARK = '\uFEFF';
// The same escaping as the server's CSV export, which the import reverses.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r\n]/;

export interface Envelope extends LedgerEntry {
  envelopeNumber: number;
}

interface DeskSummary {
  key: string;
  desk: ReceptionDesk;
  envelopeCount: number;
  totalKRW: number;
}

/** Lists the numbered gifts of the desk, highest number first. */
export function listEnvelopes(entries: LedgerEntry[], desk: ReceptionDesk): Envelope[] {
  return entries
    .filter((entry) => isAtDesk(entry, desk))
    .filter(isEnvelope)
    .sort((first, second) => second.envelopeNumber - first.envelopeNumber);
}

export function findEnvelopeByName(envelopes: Envelope[], name: string): Envelope | undefined {
  const comparableName = toComparableName(name.normalize('NFC'));
  return envelopes.find(
    ({ counterpartName }) => toComparableName(counterpartName) === comparableName,
  );
}

export function countMealTickets(envelopes: Envelope[]): number {
  return envelopes.reduce((count, { mealTicketCount }) => count + (mealTicketCount ?? 0), 0);
}

/** Reads a small typed number, such as 15, in units of 10,000. Returns null for any other. */
export function expandShorthandAmount(typedKRW: number): number | null {
  return typedKRW > 0 && typedKRW < MIN_PLAUSIBLE_AMOUNT_KRW ? typedKRW * TEN_THOUSAND : null;
}

/** Lists the common amounts, after the expansion of a small typed number. */
export function suggestAmounts(typedKRW: number): number[] {
  const expandedKRW = expandShorthandAmount(typedKRW);
  if (expandedKRW === null) return COMMON_AMOUNTS_KRW;
  return [...new Set([expandedKRW, ...COMMON_AMOUNTS_KRW])].slice(0, COMMON_AMOUNTS_KRW.length);
}

/** Lists the first `maxCount` desks that have envelopes, in the order of `entries`. */
export function listDesks(entries: LedgerEntry[], maxCount: number): DeskSummary[] {
  const summaries: DeskSummary[] = [];
  let unlistedEnvelopes = entries.filter(isEnvelope);
  while (unlistedEnvelopes[0] && summaries.length < maxCount) {
    const envelope = unlistedEnvelopes[0];
    // An envelope without an event belongs to an event's desk of the same date and category.
    const { date, category, eventId, eventTitle } =
      unlistedEnvelopes.find((other) => other.eventId && isAtDesk(envelope, other)) ?? envelope;
    const desk = { date, category, eventId, eventTitle };
    const envelopes = listEnvelopes(entries, desk);
    const totalKRW = sumByDirection(envelopes).received;
    summaries.push({ key: envelope.id, desk, envelopeCount: envelopes.length, totalKRW });
    unlistedEnvelopes = unlistedEnvelopes.filter((other) => !isAtDesk(other, desk));
  }
  return summaries;
}

/** Builds the list that the host imports. The device does it, because a desk often has no signal. */
export function buildReceptionCsv(i18n: I18n, envelopes: Envelope[]): string {
  const t = i18n.getFixedT(null, 'gifts');
  const columns: [label: string, getValue: (envelope: Envelope) => CellValue][] = [
    [t('fields.envelopeNumber'), ({ envelopeNumber }) => envelopeNumber],
    [t('fields.counterpartName'), ({ counterpartName }) => counterpartName],
    [t('fields.affiliation'), ({ affiliation }) => affiliation],
    [t('reception.amountColumn'), ({ amountKRW }) => amountKRW],
    [t('fields.mealTicketCount'), ({ mealTicketCount }) => mealTicketCount],
    [t('fields.date'), ({ date }) => date],
    [t('fields.direction'), ({ direction }) => t(`directions.${direction}`)],
    [t('fields.category'), ({ category }) => t(`categories.${category}`)],
    [t('fields.eventTitle'), ({ eventTitle }) => eventTitle],
    [t('fields.method'), ({ method }) => t(`methods.${method}`)],
    [t('fields.note'), ({ note }) => note],
  ];
  const rows = [
    columns.map(([label]) => label),
    ...envelopes.map((envelope) => columns.map(([, getValue]) => getValue(envelope))).reverse(),
    [t('total'), null, null, sumByDirection(envelopes).received],
  ];
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}

type CellValue = string | number | null | undefined;

function formatCell(value: CellValue): string {
  if (typeof value !== 'string') return String(value ?? '');
  return `"${value.replace(FORMULA_PATTERN, "'$&").replaceAll('"', '""')}"`;
}

function isAtDesk(entry: LedgerEntry, desk: ReceptionDesk): boolean {
  if (entry.eventId && desk.eventId) return entry.eventId === desk.eventId;
  return entry.date === desk.date && entry.category === desk.category;
}

function isEnvelope(entry: LedgerEntry): entry is Envelope {
  return entry.direction === 'received' && typeof entry.envelopeNumber === 'number';
}
