import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/ui/picker-row';
import { RowGroup } from '@/components/ui/row-group';
import type { TextInputHandle } from '@/components/ui/text-input';
import { useFormField } from '@/hooks/use-form-field';
import { useGiftCategoryOptions } from '@/hooks/use-gift-formatter';
import type { Category, GiftDirection, GiftMethod } from '@/types/generated';
import { GiftMethodSchema } from '@/types/generated/schemas.gen';

import { AmountField } from './amount-field';
import { CounterpartFields } from './counterpart-fields';
import { CounterpartHint } from './counterpart-hint';
import { DetailFields } from './detail-fields';
import { GiftDateRow } from './gift-date-row';

export function GiftFields({
  direction,
  editedGiftId,
}: {
  direction: GiftDirection;
  editedGiftId?: string;
}) {
  const { t } = useTranslation('gifts');
  const amountRef = useRef<TextInputHandle>(null);
  const categoryOptions = useGiftCategoryOptions();
  const category = useFormField<Category>('category');
  const date = useFormField<string>('date');
  const method = useFormField<GiftMethod>('method');

  return (
    <>
      <CounterpartFields onNext={() => amountRef.current?.focus()} />
      <CounterpartHint editedGiftId={editedGiftId} />
      <AmountField inputRef={amountRef} />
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
      <DetailFields direction={direction} />
    </>
  );
}
