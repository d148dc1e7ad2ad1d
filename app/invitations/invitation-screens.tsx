import { IncomingLinkScreen } from '@/app/invitations/incoming-link-screen';
import { InvitationSendScreen } from '@/app/invitations/invitation-send-screen';
import { InvitationsScreen } from '@/app/invitations/invitations-screen';
import { RootStack } from '@/app/root-stack';

export const invitationScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Invitations" component={InvitationsScreen} />
    <RootStack.Screen name="InvitationSend" component={InvitationSendScreen} />
    <RootStack.Screen name="IncomingLink" component={IncomingLinkScreen} />
  </RootStack.Group>
);
