export type InvitationsParamList = {
  Invitations: { eventId: string };
  InvitationSend: { eventId: string };
  IncomingLink: { token: string };
};
