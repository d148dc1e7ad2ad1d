import { AudiencePickerScreen } from '@/app/audience/audience-picker-screen';
import {
  initialVerificationScreen,
  signedOutScreens,
  verifyPhoneScreen,
} from '@/app/entry/entry-screens';
import { eventScreens } from '@/app/events/event-screens';
import { invitationScreens } from '@/app/invitations/invitation-screens';
import { giftScreens } from '@/app/gifts/gift-screens';
import { guestScreens } from '@/app/guests/guest-screens';
import { MainTabs } from '@/app/main-tabs';
import { notificationScreens } from '@/app/notifications/notification-screens';
import { passwordResetScreens } from '@/app/password-reset/password-reset-screens';
import { RootStack } from '@/app/root-stack';
import { safetyScreens } from '@/app/safety/safety-screens';
import { settingsScreens } from '@/app/settings/settings-screens';
import { useSessionStatus } from '@/hooks/use-session';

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
