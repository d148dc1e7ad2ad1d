import type { Image, SavedEvent, ShareRecipient } from '@/types/generated';

import type { HomeTab } from './main';

export type SaveResult = Pick<SavedEvent, 'reach' | 'version'>;

export type EventsParamList = {
  /** `saveResult` comes from the save that opened the screen, and shows until the next version. */
  EventDetail: { eventId: string; saveResult?: SaveResult };
  /** `date` is the calendar date on which the new event starts. */
  CreateEvent: { date: string } | undefined;
  DuplicateEvent: { eventId: string };
  EditEvent: { eventId: string };
  ShareResults: { recipients: ShareRecipient[] };
  EventSearch: undefined;
  PhotoViewer: { photos: Image[]; initialIndex: number };
  PastEvents: { tab: HomeTab };
};
