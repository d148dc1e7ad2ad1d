import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import type { GiftDirection } from '@/types/generated';
import type { DirectionTotals, LedgerEntry } from '@/types/gifts';
import { GIFT_DIRECTIONS } from '@/utils/gifts/statistics';

export function SignedAmount({
  direction,
  amountKRW,
}: {
  direction: GiftDirection;
  amountKRW: number;
}) {
  const { formatSignedAmount } = useGiftFormatter();
  return (
    <Text variant="strong" color={direction === 'received' ? 'success' : 'text'}>
      {formatSignedAmount(direction, amountKRW)}
    </Text>
  );
}

export function SignedTotals({ totals }: { totals: DirectionTotals }) {
  return (
    <VStack align="flex-end">
      {GIFT_DIRECTIONS.filter((direction) => totals[direction] > 0).map((direction) => (
        <SignedAmount key={direction} direction={direction} amountKRW={totals[direction]} />
      ))}
    </VStack>
  );
}

export function AmountWithSyncState({
  entry,
  children,
}: {
  entry: LedgerEntry;
  children: ReactNode;
}) {
  const { t } = useTranslation('gifts');
  return (
    <VStack align="flex-end">
      {children}
      {entry.isUnsynced && (
        <Text variant="caption" color={entry.rejection ? 'danger' : 'warning'}>
          {t(entry.rejection ? 'sync.rejected' : 'sync.unsynced')}
        </Text>
      )}
    </VStack>
  );
}
