import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import type { i18n as I18n } from 'i18next';

import type { PushLabels, PushMessage, ScheduledReminder } from '@/types/gateways';
import type { Notification, NotificationEvent, Reminder } from '@/types/generated';

import { createDateFormatter, type DateInput } from './date-formatter';
import { createEventTimeFormatter } from './event-time-formatter';
import { joinDetails } from './text';

/** The nil UUID, which no notification has. A new summary replaces the previous one. */
const SUMMARY_ID = '00000000-0000-0000-0000-000000000000';
const MINUTES_PER_HOUR = 60;
/** A start after midnight that is nearer than this reads in hours and not as "tomorrow". */
const MIN_MINUTES_FOR_DAYS = 12 * MINUTES_PER_HOUR;

type EventSummary = Pick<
  NotificationEvent,
  'title' | 'category' | 'startAt' | 'timeZone' | 'allDay'
>;
type MessageText = Pick<PushMessage, 'title' | 'body'>;

export type NotificationFormatter = ReturnType<typeof createNotificationFormatter>;

/** Words notifications, for both the inbox and the system's notification center. */
export function createNotificationFormatter(
  i18n: I18n,
  viewerTimeZone: string,
  resolveName: (phoneHash: string | null, displayName: string) => string,
) {
  const t = i18n.getFixedT(null, 'notifications');
  const { formatTime } = createDateFormatter(i18n, viewerTimeZone);
  const { formatStart } = createEventTimeFormatter(i18n, viewerTimeZone);

  function formatTimeUntilStart(minuteCount: number): string {
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    if (minuteCount <= 0) return t('reminder.now');
    if (hours === 0) return t('reminder.inMinutes', { count: minutes });
    if (minutes === 0) return t('reminder.inHours', { count: hours });
    return t('reminder.inHoursAndMinutes', { hours, minutes });
  }

  function formatReminderText(event: EventSummary, shownAt: DateInput): MessageText {
    const zone = tz(event.allDay ? event.timeZone : viewerTimeZone);
    const dayCount = differenceInCalendarDays(event.startAt, shownAt, { in: zone });
    const minuteCount = differenceInMinutes(event.startAt, shownAt, { roundingMethod: 'round' });
    const bodyWithDate = joinDetails(event.title, formatStart(event));
    const body = event.allDay ? bodyWithDate : joinDetails(event.title, formatTime(event.startAt));

    if (event.category === 'funeral') return { title: t('reminder.funeral'), body: bodyWithDate };
    if (dayCount > 1) return { title: t('reminder.inDays', { dayCount }), body: bodyWithDate };
    if (dayCount === 1 && (event.allDay || minuteCount >= MIN_MINUTES_FOR_DAYS)) {
      return { title: t('reminder.tomorrow'), body };
    }
    return { title: event.allDay ? t('reminder.today') : formatTimeUntilStart(minuteCount), body };
  }

  function formatText(notification: Notification, shownAt: DateInput): MessageText {
    const { kind, event, host, message, activityCount } = notification;
    if (kind === 'phone_number_moved' || !event) {
      return { title: t('phoneNumberMoved.title'), body: t('phoneNumberMoved.body') };
    }
    if (kind === 'reminder') return formatReminderText(event, shownAt);
    if (kind === 'rsvps' || kind === 'guestbook_entries') {
      const title = t(`activity.${kind}`, { count: activityCount ?? 1, context: event.category });
      return { title, body: event.title ?? '' };
    }

    const name = host ? resolveName(host.phoneHash, host.displayName) : null;
    const context = event.category;
    const title = name ? t(`fromHost.${kind}`, { name, context }) : t('withoutHost');
    if (kind === 'announcement' || kind === 'thank_you') {
      return { title, body: `${event.title}\n${message}` };
    }
    const start = kind !== 'place_changed' && formatStart(event);
    return { title, body: joinDetails(event.title, start, message) };
  }

  return {
    labels: {
      joinMeeting: t('joinMeeting'),
      remindersChannel: t('channels.reminders'),
      updatesChannel: t('channels.updates'),
    } satisfies PushLabels,

    /** A reminder counts down from `shownAt`, which defaults to its creation. */
    formatNotification: (notification: Notification, shownAt: DateInput = 0): PushMessage => ({
      id: notification.id,
      eventId: notification.eventId,
      meetingUrl:
        notification.kind === 'reminder' ? (notification.event?.meetingUrl ?? null) : null,
      ...formatText(notification, max([notification.createdAt, shownAt])),
    }),

    formatReminder: (reminder: Reminder): ScheduledReminder => {
      const { id, eventId, fireAt, meetingUrl, place } = reminder;
      const { title, body } = formatReminderText(reminder, fireAt);
      return { id, eventId, fireAt, meetingUrl, title, body: joinDetails(body, place) };
    },

    formatSummary: (count: number): PushMessage => ({
      id: SUMMARY_ID,
      eventId: null,
      meetingUrl: null,
      title: t('summary.title', { count }),
      body: t('summary.body'),
    }),
  };
}
