import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { DIRECTION_COLORS } from '@/config/gifts';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { GiftDirection } from '@/types/generated';
import type { GiftStatistics } from '@/utils/gifts/statistics';

const BAR_HEIGHT = 10;
const MIN_BAR_PERCENT = 3;

/** Each category's share of the total of `direction`. */
export function CategoryChart({
  direction,
  statistics,
}: {
  direction: GiftDirection;
  statistics: GiftStatistics;
}) {
  const { t } = useTranslation('gifts');
  const { colors } = useTheme();
  const { formatAmount } = useGiftFormatter();
  const totalKRW = statistics.totals[direction];
  if (totalKRW === 0) return null;
  const toPercent = (amountKRW: number) => (100 * amountKRW) / totalKRW;

  return (
    <Card>
      <Text role="heading" variant="strong">
        {t(`stats.byCategory.${direction}`)}
      </Text>
      {statistics.categoryTotals[direction].map(({ category, amountKRW }) => (
        <VStack key={category} accessible gap="xs">
          <HStack justify="space-between" wrap>
            <HStack gap="sm" align="baseline">
              <Text>{t(`categories.${category}`)}</Text>
              <Text
                variant="small"
                color="textMuted"
              >{`${Math.round(toPercent(amountKRW))}%`}</Text>
            </HStack>
            <Text weight="bold">{formatAmount(amountKRW)}</Text>
          </HStack>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.border} />
            <Rect
              width={`${Math.max(MIN_BAR_PERCENT, toPercent(amountKRW))}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={colors[DIRECTION_COLORS[direction]]}
            />
          </Svg>
        </VStack>
      ))}
    </Card>
  );
}
