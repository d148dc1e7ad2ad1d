import { EventDetailScreen } from '@/app/events/event-detail-screen';
import {
  CreateEventScreen,
  DuplicateEventScreen,
  EditEventScreen,
} from '@/app/events/event-form-screens';
import { EventSearchScreen } from '@/app/events/event-search-screen';
import { PastEventsScreen } from '@/app/events/past-events-screen';
import { PhotoViewerScreen } from '@/app/events/photo-viewer-screen';
import { ShareResultsScreen } from '@/app/events/share-results-screen';
import { RootStack, slideUpOptions } from '@/app/root-stack';

export const eventScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EventDetail" component={EventDetailScreen} />
    <RootStack.Screen name="EventSearch" component={EventSearchScreen} />
    <RootStack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <RootStack.Screen name="PastEvents" component={PastEventsScreen} />
    <RootStack.Screen name="ShareResults" component={ShareResultsScreen} />
    <RootStack.Group screenOptions={slideUpOptions}>
      <RootStack.Screen name="CreateEvent" component={CreateEventScreen} />
      <RootStack.Screen name="DuplicateEvent" component={DuplicateEventScreen} />
      <RootStack.Screen name="EditEvent" component={EditEventScreen} />
    </RootStack.Group>
  </RootStack.Group>
);
