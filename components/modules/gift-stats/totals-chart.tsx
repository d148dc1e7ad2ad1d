import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { SignedTotals } from '@/components/modules/gifts/gift-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { DIRECTION_COLORS } from '@/config/gifts';
import { spacing } from '@/config/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { DirectionTotals } from '@/types/gifts';
import { GIFT_DIRECTIONS } from '@/utils/gifts/statistics';

const CHART_HEIGHT = 124;
const BAR_GAP = 2;
const EMPTY_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 6;

interface ChartColumn {
  axisLabel: string;
  label: string;
  totals: DirectionTotals;
}

interface TotalsChartProps {
  title: string;
  columns: ChartColumn[];
  barWidth: number;
}

/** A pair of bars per period. The amounts are also available as text. */
export function TotalsChart({ title, columns, barWidth }: TotalsChartProps) {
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
      <HStack accessible role="img" aria-label={description}>
        {columns.map(({ axisLabel, totals }) => (
          <VStack key={axisLabel} flex={1} align="center" gap="xs">
            <BarPair totals={totals} highestKRW={highestKRW} barWidth={barWidth} />
            <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
              {axisLabel}
            </Text>
          </VStack>
        ))}
      </HStack>
      {amounts.isOpen &&
        filledColumns.map(({ label, totals }) => (
          <HStack key={label} justify="space-between" align="flex-start">
            <Text>{label}</Text>
            <SignedTotals totals={totals} />
          </HStack>
        ))}
      <View style={styles.toggle}>
        <Button
          variant="text"
          size="small"
          icon={amounts.isOpen ? 'chevron-up' : 'chevron-down'}
          label={t(amounts.isOpen ? 'stats.hideAmounts' : 'stats.showAmounts')}
          onPress={amounts.toggle}
        />
      </View>
    </Card>
  );
}

interface BarPairProps {
  totals: DirectionTotals;
  highestKRW: number;
  barWidth: number;
}

function BarPair({ totals, highestKRW, barWidth }: BarPairProps) {
  const { colors } = useTheme();
  return (
    <Svg width={2 * barWidth + BAR_GAP} height={CHART_HEIGHT}>
      {GIFT_DIRECTIONS.map((direction, index) => {
        const isEmpty = totals[direction] === 0;
        const scaledHeight = Math.max(
          MIN_BAR_HEIGHT,
          (CHART_HEIGHT * totals[direction]) / highestKRW,
        );
        const height = isEmpty ? EMPTY_BAR_HEIGHT : scaledHeight;
        return (
          <Rect
            key={direction}
            x={index * (barWidth + BAR_GAP)}
            y={CHART_HEIGHT - height}
            width={barWidth}
            height={height}
            rx={Math.min(4, height / 2)}
            fill={isEmpty ? colors.border : colors[DIRECTION_COLORS[direction]]}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({ toggle: { marginVertical: -spacing.md } });
