import { RootStack, slideUpOptions } from '@/app/root-stack';

import { AnnouncementScreen } from './announcement-screen';

export const notificationScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Announcement" component={AnnouncementScreen} options={slideUpOptions} />
  </RootStack.Group>
);
