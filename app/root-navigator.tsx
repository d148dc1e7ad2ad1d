import { useSessionStatus } from '@/hooks/use-session';

import { AudiencePickerScreen } from './audience/audience-picker-screen';
import {
  initialVerificationScreen,
  signedOutScreens,
  verifyPhoneScreen,
} from './entry/entry-screens';
import { eventScreens } from './events/event-screens';
import { giftScreens } from './gifts/gift-screens';
import { guestScreens } from './guests/guest-screens';
import { invitationScreens } from './invitations/invitation-screens';
import { MainTabs } from './main-tabs';
import { notificationScreens } from './notifications/notification-screens';
import { passwordResetScreens } from './password-reset/password-reset-screens';
import { RootStack } from './root-stack';
import { safetyScreens } from './safety/safety-screens';
import { settingsScreens } from './settings/settings-screens';

export function RootNavigator() {
  const sessionStatus = useSessionStatus();

  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {sessionStatus === 'signedOut' && signedOutScreens}
      {sessionStatus === 'signedOut' && passwordResetScreens}
      {sessionStatus === 'verifying' && initialVerificationScreen}
      {sessionStatus === 'signedIn' && (
        <>
          <RootStack.Screen name="Main" component={MainTabs} />
          {eventScreens}
          {guestScreens}
          {notificationScreens}
          {giftScreens}
          {invitationScreens}
          {safetyScreens}
          {settingsScreens}
          {verifyPhoneScreen}
          <RootStack.Screen name="AudiencePicker" component={AudiencePickerScreen} />
        </>
      )}
    </RootStack.Navigator>
  );
}
