import { isPast } from 'date-fns/isPast';
import type { i18n as I18n } from 'i18next';
import { object } from 'yup';

import type { Event, NewAnnouncement } from '@/types/generated';
import { AnnouncementAudienceSchema, NewAnnouncementSchema } from '@/types/generated/schemas.gen';

import { createTextRule } from './text';

export const ANNOUNCEMENT_AUDIENCES = AnnouncementAudienceSchema.enum;
export const MAX_ANNOUNCEMENT_LENGTH = NewAnnouncementSchema.properties.message.maxLength;

export type AnnouncementValues = Omit<NewAnnouncement, 'id'>;
type AnnouncedEvent = Pick<Event, 'category' | 'endAt' | 'status'>;

export function createAnnouncementSchema(i18n: I18n) {
  return object({
    message: createTextRule(i18n, {
      maxLength: MAX_ANNOUNCEMENT_LENGTH,
      requiredMessage: i18n.t('announcements:required'),
    }),
  });
}

/** Once the event has taken place, the draft is a thank-you message to those who came. */
export function createAnnouncementDraft(i18n: I18n, event: AnnouncedEvent): AnnouncementValues {
  if (!hasTakenPlace(event)) return { audience: 'everyone', message: '' };
  const message = i18n.t('announcements:thanksDraft', { context: event.category });
  return { audience: 'going', message };
}

export function getAnnouncementTitle(i18n: I18n, event: AnnouncedEvent): string {
  if (hasTakenPlace(event)) return i18n.t('announcements:thanksTitle');
  return i18n.t('announcements:title', { context: event.category });
}

function hasTakenPlace({ status, endAt }: AnnouncedEvent): boolean {
  return status === 'active' && isPast(endAt);
}
