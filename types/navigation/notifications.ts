export type NotificationsParamList = {
  Announcement: { eventId: string };
};
