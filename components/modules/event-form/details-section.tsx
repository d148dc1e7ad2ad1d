import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/form';
import { FormTextRow } from '@/components/common/form-text-row';
import { PickerRow } from '@/components/ui/picker-row';
import { RowGroup } from '@/components/ui/row-group';
import { useViewerTimeZone } from '@/hooks/use-date-formatter';
import { eventLimits } from '@/schema/event';
import type { EventFormValues } from '@/schema/event-form-values';
import { changeDepartureTimeZone } from '@/schema/funeral';
import { changeTimeZone } from '@/utils/event-schedule';
import { formatTimeZone, listTimeZones } from '@/utils/time-zones';

export function DetailsSection() {
  const { t } = useTranslation('eventForm');

  return (
    <>
      <RowGroup>
        <FormTextRow
          name="meetingUrl"
          icon="videocam-outline"
          label={t('meetingUrl')}
          placeholder="https://"
          inputMode="url"
          autoComplete="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TimeZoneRow />
      </RowGroup>
      <FormTextField
        name="description"
        label={t('description.label')}
        placeholder={t('description.placeholder')}
        characterLimit={eventLimits.descriptionLength}
        multiline
      />
    </>
  );
}

function TimeZoneRow() {
  const { t, i18n } = useTranslation('eventForm');
  const { values, errors, initialValues, setValues } = useFormikContext<EventFormValues>();
  const timeZones = listTimeZones([useViewerTimeZone(), initialValues.timeZone]);

  function selectTimeZone(timeZone: string) {
    const funeral = changeDepartureTimeZone(values, timeZone);
    void setValues({ ...values, ...changeTimeZone(values, timeZone), funeral });
  }

  return (
    <PickerRow
      icon="globe-outline"
      label={t('timeZone')}
      options={timeZones.map((value) => ({ value, label: formatTimeZone(i18n, value) }))}
      value={values.timeZone}
      error={errors.timeZone}
      onChange={selectTimeZone}
    />
  );
}
