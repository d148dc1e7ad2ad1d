export type GuestsParamList = {
  Guestbook: { eventId: string };
  SignGuestbook: { eventId: string };
  Insights: { eventId: string };
};
