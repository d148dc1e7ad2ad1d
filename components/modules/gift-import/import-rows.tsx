import { useTranslation } from 'react-i18next';

import { DirectionTile } from '@/components/modules/gifts/direction-tile';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useGiftFormatter } from '@/hooks/use-gift-formatter';
import type { GiftImportRowError } from '@/types/generated';
import type { ImportRow } from '@/utils/gifts/import-plan';
import { joinDetails } from '@/utils/text';

export function ReadableRow({ row: { item, isDuplicate } }: { row: ImportRow }) {
  const { t } = useTranslation('gifts');
  const { formatDateWithYear } = useDateFormatter();
  const { formatAmount } = useGiftFormatter();

  return (
    <ListRow
      title={joinDetails(item.counterpartName, item.affiliation)}
      subtitle={joinDetails(
        item.category && t(`categories.${item.category}`),
        item.date && formatDateWithYear(item.date),
        item.note,
      )}
      numberOfLines={2}
      leading={
        item.direction ? (
          <DirectionTile direction={item.direction} />
        ) : (
          <IconTile icon="help" tone="neutral" />
        )
      }
      trailing={
        <VStack align="flex-end">
          <Text variant="strong" color={isDuplicate ? 'textMuted' : 'text'}>
            {item.isAmountUnitAmbiguous ? item.amountKRW : formatAmount(item.amountKRW)}
          </Text>
          {isDuplicate && (
            <Text variant="caption" color="warning">
              {t('import.duplicates')}
            </Text>
          )}
        </VStack>
      }
    />
  );
}

export function UnreadableRow({ rowError }: { rowError: GiftImportRowError }) {
  const { t } = useTranslation('gifts');
  const { sheetName, rowNumber, reason, value } = rowError;
  return (
    <ListRow
      title={joinDetails(sheetName, t('import.row', { rowNumber }))}
      subtitle={t(`import.rowErrors.${reason}`, { value })}
      leading={<IconTile icon="alert-circle-outline" tone="danger" />}
    />
  );
}
