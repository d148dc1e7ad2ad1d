import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile, StatTileRow } from '@/components/common/stat-tile';
import { Skeleton } from '@/components/ui/skeleton';
import { DIRECTION_COLORS } from '@/config/gifts';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useGiftEntries } from '@/hooks/use-gifts';
import type { LedgerEntry } from '@/types/gifts';
import { computeStatistics, GIFT_DIRECTIONS, sumNearestYears } from '@/utils/gifts/statistics';

import { CategoryChart } from './category-chart';
import { TotalsChart } from './totals-chart';

const MAX_YEAR_COLUMN_COUNT = 6;

export function YearStatistics({
  year,
  yearEntries,
}: {
  year: number;
  yearEntries: LedgerEntry[];
}) {
  const { t } = useTranslation('gifts');
  const { formatMonth } = useDateFormatter();
  const { formatAmount, formatYear } = useGiftFormatter();
  const entries = useGiftEntries();
  const statistics = useMemo(() => computeStatistics(yearEntries), [yearEntries]);
  const yearTotals = useMemo(
    () => sumNearestYears(entries, year, MAX_YEAR_COLUMN_COUNT),
    [entries, year],
  );

  const monthColumns = statistics.monthTotals.map((totals, index) => {
    const month = String(index + 1);
    return { axisLabel: month, label: formatMonth(`${year}-${month.padStart(2, '0')}-01`), totals };
  });
  const yearColumns = yearTotals.map(([columnYear, totals]) => ({
    axisLabel: String(columnYear),
    label: formatYear(columnYear),
    totals,
  }));

  return (
    <>
      <StatTileRow>
        {GIFT_DIRECTIONS.map((direction) => (
          <StatTile
            key={direction}
            variant="amount"
            label={t(`directions.${direction}`)}
            value={formatAmount(statistics.totals[direction])}
            color={DIRECTION_COLORS[direction]}
          />
        ))}
      </StatTileRow>
      <TotalsChart title={t('stats.byMonth')} columns={monthColumns} />
      <CategoryChart direction="given" statistics={statistics} />
      <CategoryChart direction="received" statistics={statistics} />
      <TotalsChart title={t('stats.byYear')} columns={yearColumns} />
    </>
  );
}

export function YearStatisticsSkeleton() {
  return (
    <>
      <Skeleton height={72} />
      <Skeleton height={250} />
      <Skeleton height={196} />
    </>
  );
}
