import { addHours, addMinutes, isFuture } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { i18n as I18n } from 'i18next';

import type { Event } from '@/types/generated';

/** The offsets of an all-day event count from this hour. */
const ALL_DAY_BASE_HOUR = 9;
const MINUTES_IN_WEEK = 7 * minutesInDay;

const PRESET_OFFSETS_MIN = [
  10,
  30,
  minutesInHour,
  3 * minutesInHour,
  minutesInDay,
  3 * minutesInDay,
  MINUTES_IN_WEEK,
];

const UNITS = [
  { name: 'weeks', minuteCount: MINUTES_IN_WEEK },
  { name: 'days', minuteCount: minutesInDay },
  { name: 'hours', minuteCount: minutesInHour },
] as const;

/** Returns the presets together with `selectedOffsetsMin`, shortest first. */
export function listReminderOffsets(selectedOffsetsMin: number[]): number[] {
  const offsetsMin = new Set([...PRESET_OFFSETS_MIN, ...selectedOffsetsMin]);
  return [...offsetsMin].sort((first, second) => first - second);
}

/** Adds or removes `offsetMin`. The result is in the order in which the reminders fire. */
export function toggleReminderOffset(offsetsMin: number[], offsetMin: number): number[] {
  return offsetsMin.includes(offsetMin)
    ? offsetsMin.filter((selectedOffsetMin) => selectedOffsetMin !== offsetMin)
    : [...offsetsMin, offsetMin].sort((first, second) => second - first);
}

/** Formats `offsetMin` in the largest unit that divides it: 1 day, 90 minutes. */
export function formatReminderOffset(i18n: I18n, offsetMin: number): string {
  const unit = UNITS.find(({ minuteCount }) => offsetMin > 0 && offsetMin % minuteCount === 0);
  return i18n.t(`dates:units.${unit?.name ?? 'minutes'}`, {
    count: offsetMin / (unit?.minuteCount ?? 1),
  });
}

/** Whether a non-member who is invited now also gets a reminder by SMS. */
export function hasPendingSmsReminder(event: Event): boolean {
  const baseTime = addHours(event.startAt, event.allDay ? ALL_DAY_BASE_HOUR : 0);
  const isPending = (offsetMin: number) => isFuture(addMinutes(baseTime, -offsetMin));
  return event.smsReminderEnabled && event.reminderOffsetsMin.some(isPending);
}
