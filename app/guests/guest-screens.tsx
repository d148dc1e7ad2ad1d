import { RootStack, slideUpOptions } from '@/app/root-stack';

import { GuestbookScreen } from './guestbook-screen';
import { InsightsScreen } from './insights-screen';
import { SignGuestbookScreen } from './sign-guestbook-screen';

export const guestScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Guestbook" component={GuestbookScreen} />
    <RootStack.Screen
      name="SignGuestbook"
      component={SignGuestbookScreen}
      options={slideUpOptions}
    />
    <RootStack.Screen name="Insights" component={InsightsScreen} />
  </RootStack.Group>
);
