export type EventsParamList = {
  EventDetail: { eventId: string };
  CreateEvent: undefined;
  DuplicateEvent: { eventId: string };
  EditEvent: { eventId: string };
};
