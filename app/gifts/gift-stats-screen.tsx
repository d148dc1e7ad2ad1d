import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { SummarySheet } from '@/components/modules/gift-stats/summary-sheet';
import {
  YearStatistics,
  YearStatisticsSkeleton,
} from '@/components/modules/gift-stats/year-statistics';
import { LedgerEmptyState } from '@/components/modules/gifts/ledger-empty-state';
import { SyncBanner } from '@/components/modules/gifts/sync-banner';
import { useGiftEditor } from '@/components/modules/gifts/use-gift-editor';
import { Button } from '@/components/ui/button';
import { ChipRow, ChoiceChips } from '@/components/ui/chip';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useGiftEntries, useGiftYears } from '@/hooks/use-gifts';
import { useServices } from '@/providers/services-provider';
import type { RootScreenProps } from '@/types/navigation';
import { filterByYear } from '@/utils/gifts/statistics';

export function GiftStatsScreen({ route, navigation }: RootScreenProps<'GiftStats'>) {
  const { t } = useTranslation('gifts');
  const { gifts } = useServices();
  const { formatYear } = useGiftFormatter();
  const entries = useGiftEntries();
  const { years, defaultYear } = useGiftYears();
  const editor = useGiftEditor();
  const summarySheet = useDisclosure();
  const year = route.params?.year ?? defaultYear;
  const yearEntries = useMemo(() => filterByYear(entries, year), [entries, year]);
  const hasRecords = yearEntries.length > 0;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('stats.title')} />}
      footer={
        hasRecords && (
          <Button
            icon="download-outline"
            label={t('stats.download', { year })}
            onPress={summarySheet.open}
          />
        )
      }
      onRefresh={gifts.sync}
    >
      <SyncBanner onReview={editor.openEntry} />
      {entries.length > 0 && (
        <ChipRow>
          <ChoiceChips
            options={years.map((value) => ({ value, label: formatYear(value) }))}
            value={year}
            onChange={(value) => navigation.setParams({ year: value })}
          />
        </ChipRow>
      )}
      {hasRecords ? (
        <YearStatistics year={year} yearEntries={yearEntries} />
      ) : (
        <LedgerEmptyState
          icon="stats-chart-outline"
          message={t('stats.emptyMessage')}
          skeleton={<YearStatisticsSkeleton />}
        />
      )}
      <SummarySheet year={year} isOpen={summarySheet.isOpen} onClose={summarySheet.close} />
      {editor.sheet}
    </ScrollScreen>
  );
}
