import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { ReminderOffsetsRow } from '@/components/common/reminder-offsets-row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import type { EventFormValues } from '@/schema/event-form-values';
import type { Event } from '@/types/generated';

import { AudienceListRow } from './audience-list-row';
import { VisibilityRows } from './visibility-rows';

export function AudienceSection({ editedEvent }: { editedEvent?: Event }) {
  return (
    <RowGroup>
      <VisibilityRows editedEvent={editedEvent} />
      <AudienceListRow list="invite" eventId={editedEvent?.id} />
      <RemindersRow />
    </RowGroup>
  );
}

export function RemindersRow() {
  const { t } = useTranslation('eventForm', { keyPrefix: 'reminders' });
  const { values, setFieldValue } = useFormikContext<EventFormValues>();

  return (
    <ReminderOffsetsRow
      label={t('label')}
      offsetsMin={values.reminderOffsetsMin}
      onChange={(offsetsMin) => void setFieldValue('reminderOffsetsMin', offsetsMin)}
    >
      {values.allDay && (
        <Text variant="small" color="textMuted">
          {t('allDayNote')}
        </Text>
      )}
      <RowGroup>
        <SwitchRow
          label={t('smsLabel')}
          description={t('smsDescription')}
          value={values.smsReminderEnabled}
          onChange={(isEnabled) => void setFieldValue('smsReminderEnabled', isEnabled)}
        />
      </RowGroup>
    </ReminderOffsetsRow>
  );
}
