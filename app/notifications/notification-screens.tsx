import { AnnouncementScreen } from '@/app/notifications/announcement-screen';
import { RootStack, slideUpOptions } from '@/app/root-stack';

export const notificationScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Announcement" component={AnnouncementScreen} options={slideUpOptions} />
  </RootStack.Group>
);
