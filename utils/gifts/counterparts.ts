import type { CounterpartIdentity, DirectionTotals, LedgerEntry } from '@/types/gifts';
import { createNamePattern } from '@/utils/name-search';

const MAX_SUGGESTION_COUNT = 8;

export interface Counterpart extends CounterpartIdentity {
  key: string;
  totals: DirectionTotals;
  /** In the order of the ledger, newest first. */
  entries: LedgerEntry[];
}

/** Spacing and letter case do not tell people apart: 김 부장님 is 김부장님. */
export function toComparableName(name: string | null | undefined): string {
  return (name ?? '').replace(/\s/g, '').toLowerCase();
}

export function getCounterpartKey({ counterpartName, affiliation }: CounterpartIdentity): string {
  return `${toComparableName(counterpartName)}\n${toComparableName(affiliation)}`;
}

/** Groups records by name and affiliation. Code point order is 가나다 order for Hangul. */
export function listCounterparts(entries: LedgerEntry[]): Counterpart[] {
  const counterpartsByKey = new Map<string, Counterpart>();
  for (const entry of entries) {
    const { counterpartName, affiliation } = entry;
    const key = getCounterpartKey(entry);
    const counterpart = counterpartsByKey.get(key) ?? {
      key,
      counterpartName,
      affiliation,
      totals: { received: 0, given: 0 },
      entries: [],
    };
    counterpart.totals[entry.direction] += entry.amountKRW;
    counterpart.entries.push(entry);
    counterpartsByKey.set(key, counterpart);
  }
  return [...counterpartsByKey.values()].sort((first, second) => (first.key < second.key ? -1 : 1));
}

/** Returns everyone called `name`, whatever their affiliation. */
export function filterByName(counterparts: Counterpart[], name: string): Counterpart[] {
  const keyPrefix = getCounterpartKey({ counterpartName: name.normalize('NFC') });
  return counterparts.filter(({ key }) => key.startsWith(keyPrefix));
}

/** Matches a part of the name or affiliation, or its Korean initial consonants. */
export function searchCounterparts(counterparts: Counterpart[], query: string): Counterpart[] {
  const pattern = createNamePattern(query);
  if (!pattern) return [];
  return counterparts.filter(
    ({ counterpartName, affiliation }) =>
      pattern.test(counterpartName) || (affiliation && pattern.test(affiliation)),
  );
}

/** Like `searchCounterparts`, and also matches the event title and the note. */
export function searchEntries(entries: LedgerEntry[], query: string): LedgerEntry[] {
  const pattern = createNamePattern(query);
  if (!pattern) return [];
  return entries.filter(({ counterpartName, affiliation, eventTitle, note }) =>
    [counterpartName, affiliation, eventTitle, note].some((text) => text && pattern.test(text)),
  );
}

/**
 * `match` has the typed name and affiliation or, while no affiliation is typed, is the only person
 * with that name. `suggestions` complete the input until it names a person exactly.
 */
export function matchCounterpart(
  counterparts: Counterpart[],
  typed: CounterpartIdentity,
): { match?: Counterpart; suggestions: Counterpart[] } {
  const sameNamed = filterByName(counterparts, typed.counterpartName);
  const exactMatch = sameNamed.find(({ key }) => key === getCounterpartKey(typed));
  if (exactMatch) {
    return { match: exactMatch, suggestions: sameNamed.filter((other) => other !== exactMatch) };
  }
  const candidates =
    sameNamed.length > 0 ? sameNamed : searchCounterparts(counterparts, typed.counterpartName);
  return {
    match: sameNamed.length === 1 && !typed.affiliation ? sameNamed[0] : undefined,
    suggestions: candidates.slice(0, MAX_SUGGESTION_COUNT),
  };
}
