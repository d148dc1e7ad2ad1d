import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import type { LedgerEntry } from '@/types/gifts';
import { joinDetails } from '@/utils/text';

import { DirectionTile } from './direction-tile';
import { AmountWithSyncState, SignedAmount } from './gift-amounts';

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
