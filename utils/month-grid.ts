import {
  addDays,
  addMonths,
  eachWeekOfInterval,
  endOfMonth,
  isSameMonth,
  lightFormat,
  parseISO,
  startOfMonth,
} from 'date-fns';

// Every string in this module is a calendar date such as 2027-01-23.

export const DAYS_PER_WEEK = 7;

/** Returns the weeks of the month of `date`, from Sunday. A day of another month is null. */
export function listMonthWeeks(date: string): (string | null)[][] {
  const start = startOfMonth(parseISO(date));
  return eachWeekOfInterval({ start, end: endOfMonth(start) }).map((sunday) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => {
      const day = addDays(sunday, dayOffset);
      return isSameMonth(day, start) ? toCalendarDate(day) : null;
    }),
  );
}

/** Returns the first day of the month `monthOffset` months from `date`, or `today` in its month. */
export function moveByMonths(date: string, monthOffset: number, today: string): string {
  const start = addMonths(startOfMonth(parseISO(date)), monthOffset);
  return isSameMonth(start, parseISO(today)) ? today : toCalendarDate(start);
}

/** `month` is 1 for January. */
export function getYearAndMonth(date: string): { year: number; month: number } {
  const day = parseISO(date);
  return { year: day.getFullYear(), month: day.getMonth() + 1 };
}

function toCalendarDate(day: Date): string {
  return lightFormat(day, 'yyyy-MM-dd');
}
