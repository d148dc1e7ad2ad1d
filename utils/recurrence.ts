import { getDaysInMonth } from 'date-fns';
import type { i18n as I18n } from 'i18next';

import type { Recurrence, RecurrenceInput } from '@/types/generated';

export const MONTHS_PER_YEAR = 12;
const MAX_LUNAR_MONTH_DAYS = 30;
const LEAP_YEAR = 2000;

export function hasMonthAndDay(recurrence: RecurrenceInput | null): recurrence is Recurrence {
  return Boolean(recurrence?.month && recurrence.day);
}

/** Returns the most days that the month of `recurrence` has in any year. */
export function countMonthDays({ calendar, month }: Recurrence): number {
  return calendar === 'lunar'
    ? MAX_LUNAR_MONTH_DAYS
    : getDaysInMonth(new Date(LEAP_YEAR, month - 1));
}

export function clampDay(recurrence: Recurrence): Recurrence {
  return { ...recurrence, day: Math.min(recurrence.day, countMonthDays(recurrence)) };
}

/** Returns "Every year on lunar 3/15", or only the calendar while the date is unknown. */
export function formatRecurrence(i18n: I18n, recurrence: RecurrenceInput): string {
  const t = i18n.getFixedT(null, 'occasions', 'yearly');
  const { calendar, month, day } = recurrence;
  return month && day ? t(`${calendar}.summary`, { month, day }) : t(`${calendar}.label`);
}
