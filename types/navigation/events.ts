import type { Reach, ShareRecipient } from '@/types/generated';

import type { HomeTab } from './main';

export type EventsParamList = {
  /** `reach` is the result of the save that opened the screen. */
  EventDetail: { eventId: string; reach?: Reach };
  CreateEvent: undefined;
  DuplicateEvent: { eventId: string };
  EditEvent: { eventId: string };
  ShareResults: { recipients: ShareRecipient[] };
  PastEvents: { tab: HomeTab };
};
