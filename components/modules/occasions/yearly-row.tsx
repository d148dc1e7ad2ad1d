import { isPast } from 'date-fns';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useAnniversaryQuery } from '@/hooks/use-calendar';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { EventFormValues } from '@/schema/event-form-values';
import type { RecurrenceInput } from '@/types/generated';
import { moveToDate } from '@/utils/event-schedule';
import { formatRecurrence } from '@/utils/recurrence';

import { YearlyEditor } from './yearly-editor';

export function YearlyRow() {
  const { t, i18n } = useTranslation('occasions', { keyPrefix: 'yearly' });
  const { values, setValues } = useFormikContext<EventFormValues>();
  const { formatDate } = useDateFormatter();
  const sheet = useDisclosure();
  const anniversary = useAnniversaryQuery(values.recurrence, values).data;
  const recurrence = anniversary?.recurrence ?? values.recurrence;

  function applyRecurrence(newRecurrence: RecurrenceInput | null, startDate?: string) {
    const schedule = startDate ? moveToDate(values, startDate) : values;
    void setValues({ ...values, ...schedule, recurrence: newRecurrence });
    sheet.close();
  }

  return (
    <GroupRow
      icon="repeat-outline"
      label={t('label')}
      description={
        anniversary && isPast(values.endAt)
          ? t('nextDate', { date: formatDate(anniversary.nextDate) })
          : undefined
      }
      value={recurrence && formatRecurrence(i18n, recurrence)}
      placeholder={t('never')}
      onPress={sheet.open}
    >
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('question')}>
        <YearlyEditor
          schedule={values}
          initialRecurrence={values.recurrence}
          onDone={applyRecurrence}
        />
      </Sheet>
    </GroupRow>
  );
}
