import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/error-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { PickerRow } from '@/components/ui/picker-row';
import { RadioOption } from '@/components/ui/radio-option';
import { RowGroup } from '@/components/ui/row-group';
import { VStack } from '@/components/ui/stack';
import { useAnniversaryQuery } from '@/hooks/use-calendar';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { CalendarSystem, Recurrence, RecurrenceInput } from '@/types/generated';
import { CalendarSystemSchema } from '@/types/generated/schemas.gen';
import type { EventTime } from '@/utils/event-time-formatter';
import { clampDay, countMonthDays, hasMonthAndDay, MONTHS_PER_YEAR } from '@/utils/recurrence';

interface YearlyEditorProps {
  schedule: EventTime;
  initialRecurrence: RecurrenceInput | null;
  /** `startDate` is the next anniversary, and is passed when the user picked a month or day. */
  onDone: (recurrence: RecurrenceInput | null, startDate?: string) => void;
}

/** Until a month or day is picked, the recurrence follows the start date of the event. */
export function YearlyEditor({ schedule, initialRecurrence, onDone }: YearlyEditorProps) {
  const { t } = useTranslation(['occasions', 'common']);
  const { formatLongDate } = useDateFormatter();
  const [recurrence, setRecurrence] = useState(initialRecurrence);
  const { data: anniversary, error, refetch } = useAnniversaryQuery(recurrence, schedule);
  const shownRecurrence = hasMonthAndDay(recurrence) ? recurrence : anniversary?.recurrence;
  const isDatePicked = hasMonthAndDay(recurrence) && recurrence !== initialRecurrence;

  function selectCalendar(calendar: CalendarSystem) {
    if (isDatePicked) {
      setRecurrence(clampDay({ ...recurrence, calendar }));
    } else {
      setRecurrence(calendar === initialRecurrence?.calendar ? initialRecurrence : { calendar });
    }
  }

  return (
    <>
      <VStack role="radiogroup" gap="sm">
        <RadioOption
          icon="remove-circle-outline"
          label={t('yearly.never')}
          isSelected={!recurrence}
          onPress={() => setRecurrence(null)}
        />
        {CalendarSystemSchema.enum.map((calendar) => (
          <RadioOption
            key={calendar}
            icon={calendar === 'solar' ? 'sunny-outline' : 'moon-outline'}
            label={t(`yearly.${calendar}.label`)}
            description={t(`yearly.${calendar}.description`)}
            isSelected={recurrence?.calendar === calendar}
            onPress={() => selectCalendar(calendar)}
          />
        ))}
      </VStack>
      {shownRecurrence && <MonthDayRows recurrence={shownRecurrence} onChange={setRecurrence} />}
      {recurrence && !error && (
        <Banner
          tone="primary"
          icon="calendar-outline"
          message={t('yearly.nextDate', {
            date: anniversary ? formatLongDate(anniversary.nextDate) : '…',
          })}
        />
      )}
      <ErrorBanner error={error} action={{ label: t('common:actions.retry'), onPress: refetch }} />
      <Button
        label={t('common:actions.done')}
        isDisabled={isDatePicked && !anniversary}
        onPress={() => onDone(recurrence, isDatePicked ? anniversary?.nextDate : undefined)}
      />
    </>
  );
}

interface MonthDayRowsProps {
  recurrence: Recurrence;
  onChange: (recurrence: Recurrence) => void;
}

function MonthDayRows({ recurrence, onChange }: MonthDayRowsProps) {
  const { t } = useTranslation('occasions', { keyPrefix: 'yearly' });
  const optionCounts = { month: MONTHS_PER_YEAR, day: countMonthDays(recurrence) };

  return (
    <RowGroup>
      {(['month', 'day'] as const).map((field) => (
        <PickerRow
          key={field}
          label={t(field)}
          options={Array.from({ length: optionCounts[field] }, (_, index) => ({
            value: index + 1,
            label: t(`${field}Option`, { value: index + 1 }),
          }))}
          value={recurrence[field]}
          onChange={(value) => onChange(clampDay({ ...recurrence, [field]: value }))}
        />
      ))}
    </RowGroup>
  );
}
