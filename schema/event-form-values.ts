import { isEqual, isFuture } from 'date-fns';

import type { Event, EventInput, RecurrenceInput } from '@/types/generated';
import { createDefaultSchedule, resolveInstants } from '@/utils/event-schedule';
import type { EventTime } from '@/utils/event-time-formatter';
import { applyListChanges, findListChanges } from '@/utils/list-changes';
import { normalizeMeetingUrl } from '@/utils/meeting-url';
import { normalizeText } from '@/utils/text';

type NullableField = 'coverUrl' | 'funeral' | 'recurrence';

/** `EventInput` with every field present. Optional text is an empty string. */
export type EventFormValues = {
  [Field in Exclude<keyof EventInput, 'id' | 'version'>]:
    NonNullable<EventInput[Field]> | (Field extends NullableField ? null : never);
} & {
  /** What the last change to or from the funeral category replaced. It is not saved. */
  replacedTiming?: EventTiming;
};

export interface EventTiming extends EventTime {
  recurrence: RecurrenceInput | null;
  reminderOffsetsMin: number[];
}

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

export function toEventInput({ replacedTiming, ...values }: EventFormValues): EventInput {
  return {
    ...values,
    ...resolveInstants(values),
    place: normalizeText(values.place) || null,
    meetingUrl: normalizeMeetingUrl(values.meetingUrl) || null,
  };
}

/**
 * Applies the list changes from `editedEvent` to `input` to the lists of `latestEvent`, so that an
 * edit never undoes what was added or removed elsewhere while the form was open.
 */
export function rebaseLists(input: EventInput, editedEvent: Event, latestEvent: Event): EventInput {
  function rebaseList(name: 'shareList' | 'inviteList'): string[] {
    const changes = findListChanges(editedEvent[name] ?? [], input[name] ?? []);
    return applyListChanges(latestEvent[name] ?? [], changes);
  }

  return { ...input, shareList: rebaseList('shareList'), inviteList: rebaseList('inviteList') };
}

/** Whether anyone but the host can see the event, which requires a verified host. */
export function isSharedEvent(input: Pick<EventInput, 'visibility' | 'inviteList'>): boolean {
  return input.visibility !== 'private' || Boolean(input.inviteList?.length);
}

/** Whether saving `input` over `event` makes the server send a notice to its guests. */
export function causesNotice(event: Event, input: EventInput): boolean {
  const hasChanged =
    !isEqual(input.startAt, event.startAt) ||
    !isEqual(input.endAt, event.endAt) ||
    !isEqual(input.funeral?.departureAt ?? 0, event.funeral?.departureAt ?? 0) ||
    (input.funeral?.room || null) !== (event.funeral?.room ?? null) ||
    (input.place ?? null) !== event.place;
  return hasChanged && event.status === 'active' && isFuture(input.endAt);
}
