import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/form';
import { PickerRow } from '@/components/ui/picker-row';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCalendarMonth } from '@/hooks/use-calendar';
import { useFormField } from '@/hooks/use-form-field';
import { type GiftFormValues, MAX_MEAL_TICKET_COUNT, MAX_NOTE_LENGTH } from '@/schema/gift-form';
import type { GiftDirection } from '@/types/generated';

/** The optional fields of the gift form. */
export function DetailFields({ direction }: { direction: GiftDirection }) {
  const { t } = useTranslation('gifts');
  const businessExpense = useFormField<boolean>('isBusinessExpense');

  return (
    <>
      <RowGroup>
        <EventLinkRow />
        {direction === 'given' && (
          <SwitchRow
            icon="briefcase-outline"
            label={t('fields.isBusinessExpense')}
            description={t('form.businessDescription')}
            value={businessExpense.value}
            onChange={businessExpense.setValue}
          />
        )}
      </RowGroup>
      <FormTextField
        name="eventTitle"
        label={t('fields.eventTitle')}
        placeholder={t('form.eventTitlePlaceholder')}
        returnKeyType="next"
      />
      <FormTextField
        name="note"
        label={t('fields.note')}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      {direction === 'received' && (
        <>
          <FormTextField
            name="envelopeNumber"
            label={t('fields.envelopeNumber')}
            keyboardType="number-pad"
            returnKeyType="done"
          />
          <MealTicketStepper />
        </>
      )}
    </>
  );
}

export function MealTicketStepper() {
  const { t } = useTranslation('gifts');
  const { value, setValue } = useFormField<number>('mealTicketCount');
  return (
    <Stepper
      label={t('fields.mealTicketCount')}
      value={value}
      valueText={t('reception.ticketCount', { ticketCount: value })}
      max={MAX_MEAL_TICKET_COUNT}
      onChange={setValue}
    />
  );
}

/** Offers the events in the month of the gift's date. */
function EventLinkRow() {
  const { t } = useTranslation('gifts');
  const { values, setValues } = useFormikContext<GiftFormValues>();
  const events =
    useCalendarMonth(values.date).query.data?.pages.flatMap((page) => page.items) ?? [];
  const labelsById = new Map([
    [values.eventId, values.eventTitle || t('fields.eventId')],
    ['', t('form.noEvent')],
    ...events.map(({ id, title }) => [id, title] as const),
  ]);

  function linkEvent(eventId: string) {
    const event = events.find(({ id }) => id === eventId);
    void setValues({
      ...values,
      eventId,
      ...(event && { eventTitle: event.title, category: event.category }),
    });
  }

  return (
    <PickerRow
      icon="link-outline"
      label={t('fields.eventId')}
      options={[...labelsById].map(([value, label]) => ({ value, label }))}
      value={values.eventId}
      onChange={linkEvent}
    />
  );
}
