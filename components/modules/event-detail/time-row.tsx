import { useTranslation } from 'react-i18next';

import { AddToCalendarButton } from '@/components/modules/calendar/add-to-calendar-button';
import { ListRow } from '@/components/ui/list-row';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import type { Event } from '@/types/generated';
import { formatRecurrence } from '@/utils/recurrence';

import { DateTile } from './date-tile';

export function TimeRow({ event }: { event: Event }) {
  const { i18n } = useTranslation();
  const { formatDates, formatTimes, formatStartInEventZone, getCalendarDates } =
    useEventTimeFormatter();
  const subtitleLines = [
    formatTimes(event),
    formatStartInEventZone(event),
    event.recurrence && event.status === 'active' && formatRecurrence(i18n, event.recurrence),
  ];

  return (
    <ListRow
      leading={<DateTile date={getCalendarDates(event).startDate} />}
      title={formatDates(event)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      action={<AddToCalendarButton event={event} />}
    />
  );
}
