import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ChoiceChips } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, sizes, spacing } from '@/config/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useIsLedgerComplete } from '@/hooks/use-gifts';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { GiftDirection } from '@/types/generated';
import type { LedgerEntry, YearFilter } from '@/types/gifts';
import { sumByDirection } from '@/utils/gifts/statistics';

interface YearButtonProps {
  year: YearFilter;
  years: number[];
  onChangeYear: (year: YearFilter) => void;
}

interface LedgerCardProps extends YearButtonProps {
  /** The records of `year`. */
  entries: LedgerEntry[];
  /** The direction of the large figure. */
  direction: GiftDirection;
}

export function LedgerCard({ entries, direction, ...yearProps }: LedgerCardProps) {
  const { t } = useTranslation('gifts');
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatAmount } = useGiftFormatter();
  const totals = useMemo(() => sumByDirection(entries), [entries]);
  const otherDirection = direction === 'received' ? 'given' : 'received';
  const { year } = yearProps;
  const isComplete = useIsLedgerComplete();
  const isCompactWindow = useIsCompactWindow();
  const formatTotal = (amountKRW: number) => (isComplete ? formatAmount(amountKRW) : '—');

  return (
    <LinearGradient
      colors={[colors.brand, colors.brandHighlight]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <HStack justify="space-between" wrap>
        <Text variant="label" color="onImageMuted">
          {year === 'all'
            ? t(`ledger.overallTotal.${direction}`)
            : t(`ledger.yearTotal.${direction}`, { year })}
        </Text>
        <YearButton {...yearProps} />
      </HStack>
      <Text
        variant={isCompactWindow ? 'title' : 'display'}
        color="onImage"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatTotal(totals[direction])}
      </Text>
      <HStack justify="space-between" wrap style={styles.footer}>
        <Text variant="small" color="onImageMuted">
          {`${t(`directions.${otherDirection}`)} `}
          <Text variant="label" color="onImage">
            {formatTotal(totals[otherDirection])}
          </Text>
        </Text>
        <Text variant="small" color="onImageMuted">
          {isComplete && t('recordCount', { count: entries.length })}
        </Text>
      </HStack>
    </LinearGradient>
  );
}

function YearButton({ year, years, onChangeYear }: YearButtonProps) {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const { formatYear } = useGiftFormatter();
  const sheet = useDisclosure();
  const options = ['all' as const, ...years].map((value) => ({ value, label: formatYear(value) }));

  function selectYear(selectedYear: YearFilter) {
    sheet.close();
    onChangeYear(selectedYear);
  }

  return (
    <>
      <Pressable
        aria-label={t('ledger.yearButton', { label: formatYear(year) })}
        onPress={sheet.open}
        style={styles.yearTapTarget}
      >
        <HStack gap="xs" style={styles.yearPill}>
          <Text variant="label" color="onImage">
            {formatYear(year)}
          </Text>
          <Icon name="chevron-down" size={14} color="onImage" />
        </HStack>
      </Pressable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('ledger.chooseYear')}>
        <ChipGroup>
          <ChoiceChips options={options} value={year} onChange={selectYear} />
        </ChipGroup>
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.xl,
    paddingTop: 10,
    paddingBottom: 18,
    borderRadius: radius.cover,
  },
  footer: {
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.onImageTint,
  },
  yearTapTarget: { minHeight: sizes.tapTarget, justifyContent: 'center' },
  yearPill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.onImageTint,
  },
}));
