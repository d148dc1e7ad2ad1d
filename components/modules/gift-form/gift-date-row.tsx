import { useTranslation } from 'react-i18next';

import { DatePickerRow } from '@/components/common/date-picker-row';
import { useDateFormatter, useToday } from '@/hooks/use-date-formatter';

interface GiftDateRowProps {
  /** A calendar date such as `2027-01-23`. */
  value: string | undefined;
  onChange: (date: string) => void;
}

/** Edits a calendar date in UTC, where no offset or clock change can move it to another day. */
export function GiftDateRow({ value, onChange }: GiftDateRowProps) {
  const { t } = useTranslation('gifts');
  const { formatCalendarDate } = useDateFormatter('UTC');
  const today = useToday();

  return (
    <DatePickerRow
      mode="date"
      icon="calendar-outline"
      label={t('fields.date')}
      placeholder={t('import.choose')}
      timeZone="UTC"
      value={value ? toUtcNoon(value) : null}
      defaultValue={toUtcNoon(today)}
      onChange={(date) => onChange(formatCalendarDate(date))}
    />
  );
}

function toUtcNoon(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}
