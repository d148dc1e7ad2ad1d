import { parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import type { Event } from '@/types/generated';

/** Opens the event form of the phone's calendar. */
export function AddToCalendarButton({ event }: { event: Event }) {
  const { t } = useTranslation(['calendar', 'common']);
  const { calendar, links } = useServices().gateways;
  const { showToast, showErrorToast } = useToast();
  const { getCalendarDates } = useEventTimeFormatter();

  async function addEvent() {
    // An all-day event has the dates of its own zone, whatever the zone of the device.
    const { startDate, endDate } = getCalendarDates(event);
    const result = await calendar.addEvent({
      title: event.title,
      startAt: parseISO(event.allDay ? `${startDate}T12:00` : event.startAt),
      endAt: parseISO(event.allDay ? `${endDate}T12:00` : event.endAt),
      allDay: event.allDay,
      location: event.place ?? undefined,
      // Android has no URL field, so the notes repeat the link.
      notes: [event.description, event.meetingUrl].filter(Boolean).join('\n\n'),
      url: event.meetingUrl ?? undefined,
    });
    if (result === 'saved') {
      showToast(t('deviceCalendar.saved'));
    } else if (result === 'denied') {
      const action = { label: t('common:actions.openSettings'), onPress: links.openSettings };
      showToast(t('deviceCalendar.denied'), { isError: true, action });
    }
  }

  if (event.status === 'cancelled') return null;
  return (
    <Button
      variant="text"
      size="small"
      label={t('common:actions.add')}
      accessibilityLabel={t('deviceCalendar.add')}
      onPress={() => addEvent().catch(showErrorToast)}
    />
  );
}
