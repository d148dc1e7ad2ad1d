import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { SegmentedBar } from '@/components/ui/progress-bar';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsShortWindow } from '@/components/ui/use-is-short-window';
import { DIRECTION_COLORS } from '@/config/gifts';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import type { CounterpartIdentity, DirectionTotals } from '@/types/gifts';
import { GIFT_DIRECTIONS } from '@/utils/gifts/statistics';

interface CounterpartSummaryProps extends CounterpartIdentity {
  totals: DirectionTotals;
}

export function CounterpartSummary({
  counterpartName,
  affiliation,
  totals,
}: CounterpartSummaryProps) {
  const { t } = useTranslation('gifts');
  const { formatAmount, formatTotals } = useGiftFormatter();
  const avatarSize = useIsShortWindow() ? 56 : 84;

  return (
    <VStack gap="lg">
      <VStack align="center" gap="sm">
        <Avatar name={counterpartName} size={avatarSize} />
        <VStack style={{ alignSelf: 'stretch' }}>
          <Text role="heading" variant="title" align="center">
            {counterpartName}
          </Text>
          {!!affiliation && (
            <Text color="textMuted" align="center">
              {affiliation}
            </Text>
          )}
        </VStack>
      </VStack>
      <Card>
        <HStack gap="md" justify="space-between" wrap>
          {GIFT_DIRECTIONS.map((direction) => (
            <VStack
              key={direction}
              align={direction === 'given' ? 'flex-end' : undefined}
              style={{ flexGrow: 1 }}
            >
              <Text variant="small" color="textMuted">
                {t(`directions.${direction}`)}
              </Text>
              <Text variant="heading" color={DIRECTION_COLORS[direction]}>
                {formatAmount(totals[direction])}
              </Text>
            </VStack>
          ))}
        </HStack>
        <SegmentedBar
          accessibilityLabel={formatTotals(totals)}
          segments={GIFT_DIRECTIONS.map((direction) => ({
            value: totals[direction],
            color: DIRECTION_COLORS[direction],
          }))}
        />
      </Card>
    </VStack>
  );
}
