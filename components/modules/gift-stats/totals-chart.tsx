import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignedTotals } from '@/components/modules/gifts/gift-amounts';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { DIRECTION_COLORS } from '@/config/gifts';
import { spacing } from '@/config/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import type { DirectionTotals } from '@/types/gifts';
import { GIFT_DIRECTIONS } from '@/utils/gifts/statistics';

import { TotalsPlot } from './totals-plot';

const MAX_AXIS_FONT_SCALE = 1.2;

interface ChartColumn {
  axisLabel: string;
  label: string;
  totals: DirectionTotals;
}

interface TotalsChartProps {
  title: string;
  columns: ChartColumn[];
}

/** A pair of bars per period. The amounts are also available as text. */
export function TotalsChart({ title, columns }: TotalsChartProps) {
  const { t } = useTranslation('gifts');
  const { formatAmount, formatTotals } = useGiftFormatter();
  const amounts = useDisclosure();
  const highestKRW = Math.max(...columns.flatMap(({ totals }) => [totals.received, totals.given]));
  const filledColumns = columns.filter(({ totals }) => totals.received + totals.given > 0);
  const description = filledColumns
    .map(({ label, totals }) => `${label}: ${formatTotals(totals)}`)
    .join('. ');

  return (
    <Card>
      <HStack justify="space-between" wrap>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {t('stats.highest', { amount: formatAmount(highestKRW) })}
        </Text>
      </HStack>
      <VStack accessible role="img" aria-label={description} gap="xs">
        <TotalsPlot columns={columns} highestKRW={highestKRW} />
        <HStack>
          {columns.map(({ axisLabel }) => (
            <Text
              key={axisLabel}
              variant="small"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
              style={styles.axisLabel}
            >
              {axisLabel}
            </Text>
          ))}
        </HStack>
      </VStack>
      <HStack justify="space-between" wrap style={styles.footer}>
        <Legend />
        <Button
          variant="text"
          size="small"
          icon={amounts.isOpen ? 'chevron-up' : 'chevron-down'}
          label={t(amounts.isOpen ? 'stats.hideAmounts' : 'stats.showAmounts')}
          onPress={amounts.toggle}
        />
      </HStack>
      {amounts.isOpen &&
        filledColumns.map(({ label, totals }) => (
          <HStack key={label} justify="space-between" align="flex-start" wrap>
            <Text>{label}</Text>
            <SignedTotals totals={totals} />
          </HStack>
        ))}
    </Card>
  );
}

function Legend() {
  const { t } = useTranslation('gifts');
  return (
    <HStack aria-hidden gap="md">
      {GIFT_DIRECTIONS.map((direction) => (
        <HStack key={direction} gap="xs">
          <Icon name="ellipse" size={10} color={DIRECTION_COLORS[direction]} />
          <Text variant="small" color="textMuted">
            {t(`directions.${direction}`)}
          </Text>
        </HStack>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  axisLabel: { flex: 1 },
  footer: { columnGap: spacing.lg, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
