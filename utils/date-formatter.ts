import { tz, tzOffset } from '@date-fns/tz';
import {
  addMinutes,
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  formatDistanceStrict,
  isSameYear,
  parseISO,
} from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import type { i18n as I18n } from 'i18next';

/** A `Date`, epoch milliseconds, an RFC 3339 timestamp or a calendar date such as `2027-01-23`. */
export type DateInput = Date | number | string;

export type DateFormatter = ReturnType<typeof createDateFormatter>;

type DatePatternName = 'shortDate' | 'date' | 'longDate' | 'dateTime' | 'month';

const CALENDAR_DATE_LENGTH = 'yyyy-MM-dd'.length;

function isCalendarDate(value: DateInput): boolean {
  return typeof value === 'string' && value.length === CALENDAR_DATE_LENGTH;
}

/** Formats in the language of `i18n` and in `timeZone`. The current year is left out. */
export function createDateFormatter(i18n: I18n, timeZone: string) {
  const t = i18n.getFixedT(null, 'dates');
  const locale = i18n.language === 'ko' ? ko : enUS;
  const inZone = tz(timeZone);

  // A phone reads each offset through a slow polyfill, and `TZDate` arithmetic reads dozens.
  // Comparing calendar dates takes one per value.
  function formatCalendarDate(value: DateInput): string {
    const date = new Date(value);
    const offsetMin = isCalendarDate(value) ? 0 : tzOffset(timeZone, date);
    return addMinutes(date, offsetMin).toISOString().slice(0, CALENDAR_DATE_LENGTH);
  }

  function toCalendarDay(value: DateInput): Date {
    return parseISO(formatCalendarDate(value));
  }

  function formatPattern(value: DateInput, pattern: string): string {
    const date = isCalendarDate(value) ? toCalendarDay(value) : inZone(value);
    return format(date, pattern, { locale });
  }

  function formatWithOptionalYear(value: DateInput, name: DatePatternName): string {
    const isCurrentYear = isSameYear(toCalendarDay(value), toCalendarDay(Date.now()));
    return formatPattern(value, t(isCurrentYear ? `patterns.${name}` : `patterns.${name}WithYear`));
  }

  function countDaysFromToday(value: DateInput): number {
    return differenceInCalendarDays(toCalendarDay(value), toCalendarDay(Date.now()));
  }

  return {
    countDaysFromToday,
    /** 2027-01-23 */
    formatCalendarDate,
    /** 12:30 PM */
    formatTime: (value: DateInput) => formatPattern(value, t('patterns.time')),
    /** Jan 23 */
    formatShortDate: (value: DateInput) => formatWithOptionalYear(value, 'shortDate'),
    /** Jan 23, 2027 */
    formatDateWithYear: (value: DateInput) => formatPattern(value, t('patterns.shortDateWithYear')),
    /** Sat, Jan 23 */
    formatDate: (value: DateInput) => formatWithOptionalYear(value, 'date'),
    /** Saturday, January 23 */
    formatLongDate: (value: DateInput) => formatWithOptionalYear(value, 'longDate'),
    /** Sat, Jan 23 · 12:30 PM */
    formatDateTime: (value: DateInput) => formatWithOptionalYear(value, 'dateTime'),
    /** January */
    formatMonth: (value: DateInput) => formatWithOptionalYear(value, 'month'),
    /** January 2027 */
    formatMonthWithYear: (value: DateInput) => formatPattern(value, t('patterns.monthWithYear')),

    /** 12:30 – 2:30 PM */
    formatTimeRange: (start: DateInput, end: DateInput) => {
      const isSamePeriod = formatPattern(start, 'a') === formatPattern(end, 'a');
      const startPattern = t(isSamePeriod ? 'patterns.samePeriodStart' : 'patterns.time');
      const endPattern = t(isSamePeriod ? 'patterns.samePeriodEnd' : 'patterns.time');
      return `${formatPattern(start, startPattern)} – ${formatPattern(end, endPattern)}`;
    },

    /** Yesterday, Today, Tomorrow or Jan 23 */
    formatRelativeDay: (value: DateInput) => {
      const dayName = (['yesterday', 'today', 'tomorrow'] as const)[countDaysFromToday(value) + 1];
      return dayName ? t(dayName) : formatWithOptionalYear(value, 'shortDate');
    },

    /** just now, or 5 minutes ago */
    formatTimeAgo: (value: DateInput) => {
      const date = new Date(value);
      return differenceInMinutes(Date.now(), date) < 1
        ? t('justNow')
        : formatDistanceStrict(date, Date.now(), { locale, addSuffix: true });
    },

    /** 15 minutes, rounded up in the largest unit */
    formatDuration: (durationSeconds: number) =>
      formatDistanceStrict(durationSeconds * 1000, 0, { locale, roundingMethod: 'ceil' }),
  };
}
