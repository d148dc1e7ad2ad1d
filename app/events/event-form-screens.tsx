import { EventLoader } from '@/components/common/event-loader';
import { EventForm } from '@/components/modules/event-form/event-form';
import { useViewerTimeZone } from '@/hooks/use-date-formatter';
import { useCurrentUser } from '@/hooks/use-session';
import { createEventFormValues, toEventFormValues } from '@/schema/event-form-values';
import type { RootScreenProps } from '@/types/navigation';
import { moveToUpcomingWeek } from '@/utils/event-schedule';

export function CreateEventScreen() {
  const { defaultReminderOffsetsMin } = useCurrentUser();
  const timeZone = useViewerTimeZone();
  return <EventForm defaultValues={createEventFormValues(timeZone, defaultReminderOffsetsMin)} />;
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
