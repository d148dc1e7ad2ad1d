import { differenceInCalendarISOWeeks, isPast, isSameMonth, parseISO } from 'date-fns';
import type { i18n as I18n } from 'i18next';

import type { Event } from '@/types/generated';

import { createDateFormatter, type DateFormatter } from './date-formatter';
import { joinDetails } from './text';
import { formatTimeZone } from './time-zones';

export type EventTime = Pick<Event, 'startAt' | 'endAt' | 'timeZone' | 'allDay'>;

export type EventTimeFormatter = ReturnType<typeof createEventTimeFormatter>;

/** Formats times in `viewerTimeZone`. An all-day event shows the dates of its own zone. */
export function createEventTimeFormatter(i18n: I18n, viewerTimeZone: string) {
  const t = i18n.getFixedT(null, 'dates');
  const viewerFormatter = createDateFormatter(i18n, viewerTimeZone);

  function selectFormatter(event: Pick<EventTime, 'allDay' | 'timeZone'>): DateFormatter {
    return event.allDay ? createDateFormatter(i18n, event.timeZone) : viewerFormatter;
  }

  /** Returns the first and the last calendar date on which the viewer sees `event`. */
  function getCalendarDates(event: EventTime): { startDate: string; endDate: string } {
    const { formatCalendarDate } = selectFormatter(event);
    return {
      startDate: formatCalendarDate(event.startAt),
      endDate: formatCalendarDate(event.endAt),
    };
  }

  function isSingleDay(event: EventTime): boolean {
    const { startDate, endDate } = getCalendarDates(event);
    return startDate === endDate;
  }

  /** Saturday, January 23, or Sat, Jan 23 – Mon, Jan 25 */
  function formatDates(event: EventTime): string {
    const { formatDate, formatLongDate } = selectFormatter(event);
    return isSingleDay(event)
      ? formatLongDate(event.startAt)
      : `${formatDate(event.startAt)} – ${formatDate(event.endAt)}`;
  }

  return {
    getCalendarDates,
    formatDates,

    /** Sat, Jan 23 · 12:30 PM. An all-day event shows "All day", or its dates if it has several. */
    formatStart: (event: Omit<EventTime, 'endAt'> & Partial<EventTime>) => {
      const { startAt, endAt = startAt } = event;
      if (!event.allDay) return viewerFormatter.formatDateTime(startAt);
      return isSingleDay({ ...event, endAt })
        ? joinDetails(selectFormatter(event).formatDate(startAt), t('allDay'))
        : formatDates({ ...event, endAt });
    },

    /** 12:30 – 2:30 PM, or All day */
    formatTimes: (event: EventTime) => {
      const { formatShortDate, formatTime, formatTimeRange } = viewerFormatter;
      const { startAt, endAt } = event;
      if (event.allDay) return t('allDay');
      if (!isSingleDay(event)) {
        return [startAt, endAt]
          .map((time) => `${formatShortDate(time)} ${formatTime(time)}`)
          .join(' – ');
      }
      return startAt === endAt ? formatTime(startAt) : formatTimeRange(startAt, endAt);
    },

    /** Fri, Jan 22 · 10:30 PM in New York. Null when the viewer's clock shows the same time. */
    formatStartInEventZone: (event: Omit<EventTime, 'endAt'>) => {
      const time = createDateFormatter(i18n, event.timeZone).formatDateTime(event.startAt);
      return event.allDay || time === viewerFormatter.formatDateTime(event.startAt)
        ? null
        : t('inEventZone', { time, city: formatTimeZone(i18n, event.timeZone) });
    },

    /** In 15 days, Tomorrow, Today, Happening now or Ended */
    formatCountdown: (event: EventTime) => {
      if (isPast(event.startAt)) return t(isPast(event.endAt) ? 'ended' : 'inProgress');
      const dayCount = viewerFormatter.countDaysFromToday(getCalendarDates(event).startDate);
      if (dayCount > 1) return t('countdown', { dayCount });
      return t(dayCount === 1 ? 'tomorrow' : 'today');
    },

    /** Today, Tomorrow, This week, Next week, Later this month or February */
    formatUpcomingPeriod: (event: EventTime) => {
      const { startDate } = getCalendarDates(event);
      const dayCount = viewerFormatter.countDaysFromToday(startDate);
      if (dayCount <= 1) return t(dayCount === 1 ? 'tomorrow' : 'today');
      const startDay = parseISO(startDate);
      const today = parseISO(viewerFormatter.formatCalendarDate(Date.now()));
      const weekCount = differenceInCalendarISOWeeks(startDay, today);
      if (weekCount <= 1) return t(weekCount === 1 ? 'nextWeek' : 'thisWeek');
      return isSameMonth(startDay, today)
        ? t('laterThisMonth')
        : viewerFormatter.formatMonth(startDate);
    },
  };
}

export function hasCountdown(event: Pick<Event, 'category' | 'status'>): boolean {
  return event.status === 'active' && event.category !== 'funeral';
}
