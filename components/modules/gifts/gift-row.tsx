import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import type { GiftDirection } from '@/types/generated';
import type { DirectionTotals, LedgerEntry } from '@/types/gifts';
import { GIFT_DIRECTIONS } from '@/utils/gifts/statistics';
import { joinDetails } from '@/utils/text';

interface GiftRowProps {
  entry: LedgerEntry;
  /** In one person's history, the occasion replaces the name. */
  isNameHidden?: boolean;
  onPress: (entry: LedgerEntry) => void;
}

export function GiftRow({ entry, isNameHidden = false, onPress }: GiftRowProps) {
  const { t } = useTranslation('gifts');
  const { formatDateWithYear, formatShortDate } = useDateFormatter();
  const { formatOccasion } = useGiftFormatter();
  const method = t(`methods.${entry.method}`);
  const texts = isNameHidden
    ? {
        title: formatOccasion(entry),
        subtitle: joinDetails(formatDateWithYear(entry.date), method, entry.note),
      }
    : {
        title: joinDetails(entry.counterpartName, entry.affiliation),
        subtitle: joinDetails(
          t(`categories.${entry.category}`),
          formatShortDate(entry.date),
          method,
        ),
      };

  return (
    <ListRow
      {...texts}
      numberOfLines={2}
      leading={<DirectionTile direction={entry.direction} />}
      trailing={
        <AmountWithSyncState entry={entry}>
          <SignedAmount direction={entry.direction} amountKRW={entry.amountKRW} />
        </AmountWithSyncState>
      }
      onPress={() => onPress(entry)}
    />
  );
}

export function DirectionTile({ direction }: { direction: GiftDirection }) {
  return direction === 'received' ? (
    <IconTile icon="arrow-down" tone="success" />
  ) : (
    <IconTile icon="arrow-up" />
  );
}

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
