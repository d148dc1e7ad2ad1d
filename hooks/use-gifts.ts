import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/providers/services-provider';
import { countUnsyncedRecords } from '@/services/gifts/ledger-edits';
import type { GiftsState } from '@/store/gifts-store';
import type { Gift, LedgerEntry } from '@/types/gifts';
import { type Counterpart, listCounterparts } from '@/utils/gifts/counterparts';
import { getYear } from '@/utils/gifts/statistics';

import { useToday } from './use-date-formatter';
import { useToast } from './use-toast';

export function useGiftsState<Value>(selectValue: (state: GiftsState) => Value): Value {
  return useStore(useServices().gifts.store, selectValue);
}

/** Every record of every year, queued edits included, newest first. */
export function useGiftEntries(): LedgerEntry[] {
  return useGiftsState((state) => state.entries);
}

/** False until this device has fetched the whole ledger once, so that totals are still unknown. */
export function useIsLedgerComplete(): boolean {
  return useGiftsState(({ ledger }) => ledger?.isComplete ?? false);
}

export function useUnsyncedGiftCount(): number {
  const ledger = useGiftsState((state) => state.ledger);
  return useMemo(() => (ledger ? countUnsyncedRecords(ledger) : 0), [ledger]);
}

export function useCounterparts(): Counterpart[] {
  const entries = useGiftEntries();
  return useMemo(() => listCounterparts(entries), [entries]);
}

/** `years` are the current one and those with records, newest first. */
export function useGiftYears(): { years: number[]; defaultYear: number } {
  const entries = useGiftEntries();
  const currentYear = getYear(useToday());
  return useMemo(() => {
    const recordYears = [...new Set(entries.map(({ date }) => getYear(date)))];
    return {
      years: [...new Set([currentYear, ...recordYears])].sort((first, second) => second - first),
      defaultYear: recordYears.find((year) => year <= currentYear) ?? currentYear,
    };
  }, [entries, currentYear]);
}

/** Returns a function that deletes records and offers to undo that. */
export function useDeleteGifts(): (records: Gift[]) => Promise<void> {
  const { t } = useTranslation(['gifts', 'common']);
  const { gifts } = useServices();
  const { showErrorToast, showToast } = useToast();

  return async (records) => {
    await gifts.deleteGifts(records.map(({ id }) => id));
    let restoration: Promise<unknown> | undefined;
    // A deleted ID stays deleted, so undo adds the content under a new one, at most once.
    const restoreGift = () => (restoration ??= gifts.addGifts(records).catch(showErrorToast));
    showToast(t('form.deleted', { count: records.length }), {
      action: { label: t('common:actions.undo'), onPress: restoreGift },
    });
  };
}
