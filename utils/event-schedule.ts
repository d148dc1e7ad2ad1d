import { tz, TZDate } from '@date-fns/tz';
import {
  addDays,
  addHours,
  addMilliseconds,
  differenceInCalendarDays,
  differenceInMilliseconds,
  differenceInWeeks,
  endOfDay,
  isAfter,
  isEqual,
  isPast,
  lightFormat,
  parseISO,
  startOfDay,
  startOfHour,
  startOfSecond,
  subMinutes,
} from 'date-fns';

import type { EventTime } from './event-time-formatter';

/** Returns a one-hour schedule that starts at the next full hour. */
export function createDefaultSchedule(timeZone: string): EventTime {
  const start = addHours(startOfHour(Date.now(), { in: tz(timeZone) }), 1);
  return {
    startAt: toTimestamp(start),
    endAt: toTimestamp(addHours(start, 1)),
    timeZone,
    allDay: false,
  };
}

/** Sets the start. The end of a valid schedule moves with it. */
export function moveStart(schedule: EventTime, start: Date): EventTime {
  const { startAt, endAt, allDay, timeZone } = schedule;
  if (!isEndValid(schedule)) return { ...schedule, startAt: toTimestamp(start) };
  const inZone = { in: tz(timeZone) };
  const end = allDay
    ? addDays(endAt, differenceInCalendarDays(start, startAt, inZone), inZone)
    : addMilliseconds(endAt, differenceInMilliseconds(start, startAt));
  return { ...schedule, startAt: toTimestamp(start), endAt: toTimestamp(end) };
}

/** Moves a schedule to the calendar date `startDate` and keeps its wall time. */
export function moveToDate(schedule: EventTime, startDate: string): EventTime {
  const inZone = { in: tz(schedule.timeZone) };
  const dayCount = differenceInCalendarDays(parseISO(startDate, inZone), schedule.startAt, inZone);
  return moveStart(schedule, addDays(schedule.startAt, dayCount, inZone));
}

/** Moves a schedule that has started to the next date with the same weekday and wall time. */
export function moveToUpcomingWeek(schedule: EventTime): EventTime {
  if (!isPast(schedule.startAt)) return schedule;
  const inZone = { in: tz(schedule.timeZone) };
  const weekCount = differenceInWeeks(Date.now(), schedule.startAt, inZone) + 1;
  return moveStart(schedule, addDays(schedule.startAt, 7 * weekCount, inZone));
}

/** Sets `allDay`. A schedule that ends at midnight does not extend into the day that follows. */
export function changeAllDay(schedule: EventTime, allDay: boolean): EventTime {
  const { startAt, endAt, timeZone } = schedule;
  const midnight = startOfDay(endAt, { in: tz(timeZone) });
  if (allDay && isEqual(endAt, midnight) && isAfter(endAt, startAt)) {
    return { ...schedule, allDay, endAt: toTimestamp(subMinutes(midnight, 1)) };
  }
  return { ...schedule, allDay };
}

/** Sets the zone and keeps the wall times: 19:00 in Seoul becomes 19:00 in `timeZone`. */
export function changeTimeZone(schedule: EventTime, timeZone: string): EventTime {
  return {
    ...schedule,
    timeZone,
    startAt: transposeTimestamp(schedule.startAt, schedule.timeZone, timeZone),
    endAt: transposeTimestamp(schedule.endAt, schedule.timeZone, timeZone),
  };
}

/** Returns the instant whose wall time in `newTimeZone` is that of `timestamp` in `timeZone`. */
export function transposeTimestamp(
  timestamp: string,
  timeZone: string,
  newTimeZone: string,
): string {
  // date-fns's `transpose` can mistake the function from `tz` for a constructor on Hermes.
  const wallTime = lightFormat(new TZDate(timestamp, timeZone), 'yyyy-MM-dd HH:mm:ss');
  return toTimestamp(parseISO(wallTime, { in: tz(newTimeZone) }));
}

/**
 * Returns the instants to save. A form keeps its times of day while `allDay` is true, so that
 * turning it off restores them.
 */
export function resolveInstants({ startAt, endAt, timeZone, allDay }: EventTime) {
  const inZone = { in: tz(timeZone) };
  return {
    startAt: allDay ? toTimestamp(startOfDay(startAt, inZone)) : startAt,
    endAt: allDay ? toTimestamp(startOfSecond(endOfDay(endAt, inZone))) : endAt,
  };
}

export function isEndValid(schedule: EventTime): boolean {
  const { startAt, endAt } = resolveInstants(schedule);
  return differenceInMilliseconds(endAt, startAt) >= 0;
}

/** `TZDate` writes its own offset, so this converts to a plain `Date` to get UTC. */
export function toTimestamp(date: Date): string {
  return new Date(date.getTime()).toISOString();
}
