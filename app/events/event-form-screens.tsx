import { EventLoader } from '@/components/common/event-loader';
import { EventForm } from '@/components/modules/event-form/event-form';
import { useViewerTimeZone } from '@/hooks/use-date-formatter';
import { useCurrentUser } from '@/hooks/use-session';
import { createEventFormValues, toEventFormValues } from '@/schema/event-form-values';
import type { RootScreenProps } from '@/types/navigation';
import { moveToDate, moveToUpcomingWeek } from '@/utils/event-schedule';

export function CreateEventScreen({ route }: RootScreenProps<'CreateEvent'>) {
  const { defaultReminderOffsetsMin } = useCurrentUser();
  const timeZone = useViewerTimeZone();
  const values = createEventFormValues(timeZone, defaultReminderOffsetsMin);
  const schedule = route.params && moveToDate(values, route.params.date);
  return <EventForm defaultValues={{ ...values, ...schedule }} />;
}

export function DuplicateEventScreen({ route }: RootScreenProps<'DuplicateEvent'>) {
  return (
    <EventLoader eventId={route.params.eventId} requiresAudienceLists>
      {(event) => (
        <EventForm defaultValues={toEventFormValues({ ...event, ...moveToUpcomingWeek(event) })} />
      )}
    </EventLoader>
  );
}

export function EditEventScreen({ route }: RootScreenProps<'EditEvent'>) {
  return (
    <EventLoader eventId={route.params.eventId} requiresAudienceLists>
      {(event) => <EventForm defaultValues={toEventFormValues(event)} editedEvent={event} />}
    </EventLoader>
  );
}
