import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { PickerRow } from '@/components/ui/picker-row';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import type { TextInputHandle } from '@/components/ui/text-input';
import { useIsShortWindow } from '@/components/ui/use-is-short-window';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useFormField } from '@/hooks/use-form-field';
import { useGiftCategoryOptions } from '@/hooks/use-gift-formatter';
import type { GiftFormValues } from '@/schema/gift-form';
import type { Category, GiftDirection, GiftMethod } from '@/types/generated';
import { GiftMethodSchema } from '@/types/generated/schemas.gen';
import { joinDetails } from '@/utils/text';

import { AmountField } from './amount-field';
import { CounterpartFields } from './counterpart-fields';
import { CounterpartHint } from './counterpart-hint';
import { DetailFields } from './detail-fields';
import { GiftDateRow } from './gift-date-row';

interface GiftFieldsProps {
  direction: GiftDirection;
  editedGiftId?: string;
}

/**
 * The optional fields start collapsed unless the record has a note or is an expense. A short window
 * also collapses the prefilled rows, which keeps the save button in view.
 */
export function GiftFields({ direction, editedGiftId }: GiftFieldsProps) {
  const { t } = useTranslation('gifts');
  const { values } = useFormikContext<GiftFormValues>();
  const amountRef = useRef<TextInputHandle>(null);
  const isShortWindow = useIsShortWindow();
  const [isExpanded, setIsExpanded] = useState(values.note !== '' || values.isBusinessExpense);
  const expandFields = () => setIsExpanded(true);

  return (
    <>
      <CounterpartFields onNext={() => amountRef.current?.focus()} />
      <CounterpartHint editedGiftId={editedGiftId} />
      <AmountField inputRef={amountRef} />
      {isShortWindow && !isExpanded ? (
        <PrefilledSummary onPress={expandFields} />
      ) : (
        <PrefilledRows />
      )}
      {isExpanded && <DetailFields direction={direction} />}
      {!isExpanded && !isShortWindow && (
        <Button
          variant="text"
          size="small"
          icon="chevron-down"
          label={t('form.moreDetails')}
          onPress={expandFields}
        />
      )}
    </>
  );
}

function PrefilledSummary({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('gifts');
  const { formatDateWithYear } = useDateFormatter();
  const { category, date, method } = useFormikContext<GiftFormValues>().values;

  return (
    <RowGroup>
      <GroupRow
        label={joinDetails(
          t(`categories.${category}`),
          formatDateWithYear(date),
          t(`methods.${method}`),
        )}
        description={t('form.moreDetails')}
        trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
        onPress={onPress}
      />
    </RowGroup>
  );
}

function PrefilledRows() {
  const { t } = useTranslation('gifts');
  const categoryOptions = useGiftCategoryOptions();
  const category = useFormField<Category>('category');
  const date = useFormField<string>('date');
  const method = useFormField<GiftMethod>('method');

  return (
    <RowGroup>
      <PickerRow
        icon="heart-outline"
        label={t('fields.category')}
        options={categoryOptions}
        value={category.value}
        onChange={category.setValue}
      />
      <GiftDateRow value={date.value} onChange={date.setValue} />
      <PickerRow
        icon="cash-outline"
        label={t('fields.method')}
        options={GiftMethodSchema.enum.map((value) => ({ value, label: t(`methods.${value}`) }))}
        value={method.value}
        onChange={method.setValue}
      />
    </RowGroup>
  );
}
