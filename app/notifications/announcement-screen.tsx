import { EventLoader } from '@/components/common/event-loader';
import { AnnouncementForm } from '@/components/modules/notifications/announcement-form';
import type { RootScreenProps } from '@/types/navigation';

export function AnnouncementScreen({ route, navigation }: RootScreenProps<'Announcement'>) {
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => <AnnouncementForm event={event} onSent={closeScreen} />}
    </EventLoader>
  );
}
