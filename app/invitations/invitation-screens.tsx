import { RootStack } from '@/app/root-stack';

import { IncomingLinkScreen } from './incoming-link-screen';
import { InvitationSendScreen } from './invitation-send-screen';
import { InvitationsScreen } from './invitations-screen';

export const invitationScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Invitations" component={InvitationsScreen} />
    <RootStack.Screen name="InvitationSend" component={InvitationSendScreen} />
    <RootStack.Screen name="IncomingLink" component={IncomingLinkScreen} />
  </RootStack.Group>
);
