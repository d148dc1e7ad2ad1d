import { RootStack, slideUpOptions } from '@/app/root-stack';

import { EventDetailScreen } from './event-detail-screen';
import { CreateEventScreen, DuplicateEventScreen, EditEventScreen } from './event-form-screens';
import { EventSearchScreen } from './event-search-screen';
import { PastEventsScreen } from './past-events-screen';
import { PhotoViewerScreen } from './photo-viewer-screen';
import { ShareResultsScreen } from './share-results-screen';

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
