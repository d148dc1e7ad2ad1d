import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { DatePickerRow } from '@/components/common/date-picker-row';
import { FormTextRow } from '@/components/common/form-text-row';
import { PickerRow } from '@/components/ui/picker-row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCategoryOptions } from '@/hooks/use-category-options';
import { useViewerTimeZone } from '@/hooks/use-date-formatter';
import type { EventFormValues } from '@/schema/event-form-values';
import { changeCategory, changeStart } from '@/schema/funeral';
import { changeAllDay } from '@/utils/event-schedule';
import { formatTimeZone } from '@/utils/time-zones';

export function BasicsSection() {
  const { t } = useTranslation('eventForm');

  return (
    <RowGroup>
      <CategoryRow />
      <ScheduleRows />
      <FormTextRow
        name="place"
        icon="location-outline"
        label={t('place.label')}
        placeholder={t('place.placeholder')}
        textContentType="location"
      />
    </RowGroup>
  );
}

export function CategoryRow() {
  const { t } = useTranslation('eventForm');
  const { values, setValues } = useFormikContext<EventFormValues>();
  const categoryOptions = useCategoryOptions();

  return (
    <PickerRow
      icon="pricetag-outline"
      label={t('category')}
      options={categoryOptions}
      value={values.category}
      onChange={(category) => void setValues(changeCategory(values, category))}
    />
  );
}

export function ScheduleRows() {
  const { t, i18n } = useTranslation('eventForm');
  const { values, errors, setFieldValue, setValues } = useFormikContext<EventFormValues>();
  const { timeZone, allDay } = values;
  const isViewerTimeZone = useViewerTimeZone() === timeZone;
  const pickerProps = {
    mode: allDay ? 'date' : 'datetime',
    timeZone,
    description: isViewerTimeZone ? undefined : formatTimeZone(i18n, timeZone),
  } as const;

  return (
    <>
      <DatePickerRow
        {...pickerProps}
        icon="time-outline"
        label={t('startAt')}
        value={new Date(values.startAt)}
        error={errors.startAt}
        onChange={(start) => void setValues((currentValues) => changeStart(currentValues, start))}
      />
      <DatePickerRow
        {...pickerProps}
        icon="flag-outline"
        label={t('endAt')}
        value={new Date(values.endAt)}
        error={errors.endAt}
        onChange={(end) => void setFieldValue('endAt', end.toISOString())}
      />
      <SwitchRow
        icon="sunny-outline"
        label={t('allDay')}
        value={allDay}
        onChange={(isAllDay) => void setValues({ ...values, ...changeAllDay(values, isAllDay) })}
      />
    </>
  );
}
