import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, ChoiceChips } from '@/components/ui/chip';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useGiftEntries, useGiftYears } from '@/hooks/use-gifts';
import type { GiftContent, YearFilter } from '@/types/gifts';
import { listCounterparts } from '@/utils/gifts/counterparts';
import { filterByYear, getYear } from '@/utils/gifts/statistics';

import { LedgerActions } from './ledger-actions';
import { LedgerCard } from './ledger-card';
import { LedgerEmptyState } from './ledger-empty-state';
import { isCounterpart, LedgerList } from './ledger-list';
import { SyncBanner } from './sync-banner';
import { useGiftEditor } from './use-gift-editor';

const VIEWS = ['all', 'received', 'given', 'people'] as const;

interface LedgerOverviewProps {
  /** Defaults to the latest year with records. */
  selectedYear?: YearFilter;
  onSelectYear: (year: YearFilter) => void;
}

export function LedgerOverview({ selectedYear, onSelectYear }: LedgerOverviewProps) {
  const { t } = useTranslation('gifts');
  const { formatMonth } = useDateFormatter();
  const entries = useGiftEntries();
  const { years, defaultYear } = useGiftYears();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  // What a person gave matters across the years, so that view ignores the year filter.
  const year = view === 'people' ? 'all' : (selectedYear ?? defaultYear);
  const editor = useGiftEditor(revealGift);

  const yearEntries = useMemo(() => filterByYear(entries, year), [entries, year]);
  const items = useMemo(() => {
    if (view === 'people') return listCounterparts(yearEntries);
    return yearEntries.filter(({ direction }) => view === 'all' || view === direction);
  }, [yearEntries, view]);

  /** Changes each filter that would hide a record that was just saved. */
  function revealGift({ date, direction }: GiftContent) {
    if (year !== 'all') onSelectYear(getYear(date));
    if (view !== 'people' && view !== direction) setView('all');
  }

  function selectYear(nextYear: YearFilter) {
    onSelectYear(nextYear);
    if (view === 'people' && nextYear !== 'all') setView('all');
  }

  return (
    <>
      <LedgerList
        items={items}
        getSectionTitle={(item) =>
          isCounterpart(item)
            ? t('ledger.peopleTitle', { count: items.length })
            : formatMonth(item.date)
        }
        onOpenEntry={editor.openEntry}
        header={
          <>
            <SyncBanner onReview={editor.openEntry} />
            <LedgerCard
              entries={yearEntries}
              direction={view === 'given' ? 'given' : 'received'}
              year={year}
              years={years}
              onChangeYear={selectYear}
            />
            <LedgerActions
              onAdd={() =>
                editor.openNewGift({ direction: view === 'received' ? 'received' : 'given' })
              }
            />
            {entries.length > 0 && (
              <ChipRow>
                <ChoiceChips
                  options={VIEWS.map((value) => ({ value, label: t(`ledger.views.${value}`) }))}
                  value={view}
                  onChange={setView}
                />
              </ChipRow>
            )}
          </>
        }
        emptyState={
          <LedgerEmptyState
            icon="wallet-outline"
            message={t(entries.length === 0 ? 'ledger.emptyMessage' : 'ledger.emptyFilterMessage')}
          />
        }
      />
      {editor.sheet}
    </>
  );
}
