import type { Image, Reach, ShareRecipient } from '@/types/generated';

import type { HomeTab } from './main';

export type EventsParamList = {
  /** `reach` is the result of the save that opened the screen. */
  EventDetail: { eventId: string; reach?: Reach };
  /** `date` is the calendar date on which the new event starts. */
  CreateEvent: { date: string } | undefined;
  DuplicateEvent: { eventId: string };
  EditEvent: { eventId: string };
  ShareResults: { recipients: ShareRecipient[] };
  EventSearch: undefined;
  PhotoViewer: { photos: Image[]; initialIndex: number };
  PastEvents: { tab: HomeTab };
};
