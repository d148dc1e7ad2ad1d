import { GuestbookScreen } from '@/app/guests/guestbook-screen';
import { InsightsScreen } from '@/app/guests/insights-screen';
import { SignGuestbookScreen } from '@/app/guests/sign-guestbook-screen';
import { RootStack, slideUpOptions } from '@/app/root-stack';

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
