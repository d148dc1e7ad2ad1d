import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/common/list';
import { Screen } from '@/components/common/screen';
import { StatTile, StatTileRow } from '@/components/common/stat-tile';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import type { DateOrder, PreviewedFile } from '@/hooks/use-gift-files';
import { useServices } from '@/providers/services-provider';
import { fillBlanksFromAbove, planImport, suggestAnswers } from '@/utils/gifts/import-plan';

import { ImportButton } from './import-button';
import { ChoiceQuestion, MissingFieldQuestions } from './import-questions';
import { ReadableRow, UnreadableRow } from './import-rows';

const DATE_ORDERS: DateOrder[] = ['year_month_day', 'month_day_year', 'day_month_year'];

interface ImportPreviewProps {
  previewedFile: PreviewedFile;
  header: ReactNode;
  onChooseDateOrder: (dateOrder: DateOrder) => void;
  onImported: () => void;
}

export function ImportPreview({
  previewedFile,
  header,
  onChooseDateOrder,
  onImported,
}: ImportPreviewProps) {
  const { t } = useTranslation('gifts');
  const { ambiguousDate, dateOrder, preview } = previewedFile;
  const { rowErrors, skippedSheetNames } = preview;
  const [fillsBlanks, setFillsBlanks] = useState(false);
  const filledItems = useMemo(() => fillBlanksFromAbove(preview.items), [preview.items]);
  const items = fillsBlanks && filledItems ? filledItems : preview.items;
  const { gifts } = useServices();
  // A snapshot, so that the rows do not turn into duplicates of themselves once they are saved.
  const [existingGifts] = useState(() => gifts.store.getState().entries);
  const [answers, setAnswers] = useState(() => suggestAnswers(items));
  const [includesDuplicates, setIncludesDuplicates] = useState(false);

  const rows = useMemo(
    () => planImport(items, answers, existingGifts),
    [items, answers, existingGifts],
  );
  const newRows = useMemo(() => rows.filter(({ isDuplicate }) => !isDuplicate), [rows]);
  const listItems = useMemo(
    () => [...rowErrors, ...rows].map((value, index) => ({ key: String(index), value })),
    [rowErrors, rows],
  );
  const duplicateCount = rows.length - newRows.length;

  return (
    <Screen
      header={header}
      footer={<ImportButton rows={includesDuplicates ? rows : newRows} onImported={onImported} />}
    >
      <List
        items={listItems}
        hasDividers
        getKey={({ key }) => key}
        getItemType={({ value }) => ('reason' in value ? 'unreadable' : 'readable')}
        getSectionTitle={({ value }) =>
          t('reason' in value ? 'import.errorsTitle' : 'import.previewTitle')
        }
        renderItem={({ value }) =>
          'reason' in value ? <UnreadableRow rowError={value} /> : <ReadableRow row={value} />
        }
        header={
          <>
            <StatTileRow>
              <StatTile label={t('import.readable')} value={String(rows.length)} />
              <StatTile label={t('import.duplicates')} value={String(duplicateCount)} />
              <StatTile
                label={t('import.unreadable')}
                value={String(rowErrors.length)}
                color={rowErrors.length > 0 ? 'danger' : 'text'}
              />
            </StatTileRow>
            {skippedSheetNames.length > 0 && (
              <Banner
                message={t('import.skippedSheets', { names: skippedSheetNames.join(', ') })}
              />
            )}
            {!!ambiguousDate && (
              <Card>
                <ChoiceQuestion
                  label={t('import.dateOrderQuestion', { date: ambiguousDate })}
                  options={DATE_ORDERS.map((value) => ({
                    value,
                    label: t(`import.dateOrders.${value}`),
                  }))}
                  value={dateOrder}
                  onChange={onChooseDateOrder}
                />
              </Card>
            )}
            {filledItems && (
              <RowGroup>
                <SwitchRow
                  icon="return-down-forward-outline"
                  label={t('import.fillFromAbove')}
                  description={t('import.fillFromAboveDescription')}
                  value={fillsBlanks}
                  onChange={setFillsBlanks}
                />
              </RowGroup>
            )}
            <MissingFieldQuestions items={items} answers={answers} onChange={setAnswers} />
            {duplicateCount > 0 && (
              <RowGroup>
                <SwitchRow
                  icon="copy-outline"
                  label={t('import.includeDuplicates')}
                  value={includesDuplicates}
                  onChange={setIncludesDuplicates}
                />
              </RowGroup>
            )}
          </>
        }
      />
    </Screen>
  );
}
