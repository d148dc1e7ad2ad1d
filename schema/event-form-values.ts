import { isEqual, isFuture } from 'date-fns';

import type { Event, EventInput } from '@/types/generated';
import { createDefaultSchedule, resolveInstants } from '@/utils/event-schedule';
import { normalizeMeetingUrl } from '@/utils/meeting-url';
import { normalizeText } from '@/utils/text';

type NullableField = 'coverUrl' | 'funeral' | 'recurrence';

/** `EventInput` with every field present. Optional text is an empty string. */
export type EventFormValues = {
  [Field in Exclude<keyof EventInput, 'id' | 'version'>]:
    NonNullable<EventInput[Field]> | (Field extends NullableField ? null : never);
};

export function createEventFormValues(
  timeZone: string,
  reminderOffsetsMin: number[],
): EventFormValues {
  return {
    ...createDefaultSchedule(timeZone),
    title: '',
    category: 'meetup',
    place: '',
    meetingUrl: '',
    description: '',
    coverUrl: null,
    visibility: 'private',
    shareList: [],
    inviteList: [],
    reminderOffsetsMin,
    smsReminderEnabled: true,
    familyMembers: [],
    giftAccounts: [],
    photoUrls: [],
    funeral: null,
    recurrence: null,
  };
}

export function toEventFormValues(event: Event): EventFormValues {
  return {
    title: event.title,
    category: event.category,
    startAt: event.startAt,
    endAt: event.endAt,
    timeZone: event.timeZone,
    allDay: event.allDay,
    place: event.place ?? '',
    meetingUrl: event.meetingUrl ?? '',
    description: event.description,
    coverUrl: event.coverUrl ?? null,
    visibility: event.visibility,
    shareList: event.shareList ?? [],
    inviteList: event.inviteList ?? [],
    reminderOffsetsMin: event.reminderOffsetsMin,
    smsReminderEnabled: event.smsReminderEnabled,
    familyMembers: event.familyMembers,
    giftAccounts: event.giftAccounts,
    photoUrls: event.photos.map((photo) => photo.url),
    funeral: event.funeral ?? null,
    recurrence: event.recurrence ?? null,
  };
}

/**
 * Builds the request body. A list that is unchanged from `savedValues` is omitted, so that an edit
 * never removes people who were added elsewhere while the form was open.
 */
export function toEventInput(values: EventFormValues, savedValues?: EventFormValues): EventInput {
  const getChangedList = (name: 'shareList' | 'inviteList') =>
    values[name].join() === savedValues?.[name].join() ? undefined : values[name];

  return {
    ...values,
    ...resolveInstants(values),
    place: normalizeText(values.place) || null,
    meetingUrl: normalizeMeetingUrl(values.meetingUrl) || null,
    shareList: getChangedList('shareList'),
    inviteList: getChangedList('inviteList'),
  };
}

/** Whether anyone but the host can see the event, which requires a verified host. */
export function isSharedEvent(input: Pick<EventInput, 'visibility' | 'inviteList'>): boolean {
  return input.visibility !== 'private' || Boolean(input.inviteList?.length);
}

/** Whether `input` changes the time or place of an upcoming event that can have guests. */
export function mayNotifyGuests(event: Event, input: EventInput): boolean {
  const hasChanged =
    !isEqual(input.startAt, event.startAt) ||
    !isEqual(input.endAt, event.endAt) ||
    !isEqual(input.funeral?.departureAt ?? 0, event.funeral?.departureAt ?? 0) ||
    (input.funeral?.room || null) !== (event.funeral?.room ?? null) ||
    (input.place ?? null) !== event.place;
  return hasChanged && isFuture(input.endAt) && isSharedEvent(event);
}
