import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '@/providers/services-provider';
import { CURSOR_PAGING } from '@/services/query-client';
import {
  type Event,
  getAnniversary,
  getCalendarMonth,
  type LunarDate,
  type RecurrenceInput,
  searchEvents,
} from '@/types/generated';
import type { EventTime } from '@/utils/event-time-formatter';
import { getYearAndMonth } from '@/utils/month-grid';

import { useDateFormatter, useEventTimeFormatter } from './use-date-formatter';
import { eventKeys } from './use-events';

const MONTH_PAGE_SIZE = 200;
/** Only months this close to today are kept for offline use. */
const MAX_PERSISTED_DISTANCE_DAYS = 62;

export interface CalendarDayDetails {
  lunarDate: LunarDate;
  events: Event[];
}

/** Loads every page of the month of `date`. `daysByDate` is empty until the first has arrived. */
export function useCalendarMonth(date: string) {
  const { apiClient } = useServices();
  const { countDaysFromToday } = useDateFormatter();
  const { getCalendarDates } = useEventTimeFormatter();
  const month = getYearAndMonth(date);

  const query = useInfiniteQuery({
    queryKey: [...eventKeys.feeds, 'calendar', month],
    queryFn: async ({ pageParam: cursor }) => {
      const { data } = await getCalendarMonth({
        client: apiClient,
        query: { ...month, cursor, limit: MONTH_PAGE_SIZE },
      });
      return { days: data.days, ...data.events };
    },
    ...CURSOR_PAGING,
    meta: { persist: Math.abs(countDaysFromToday(date)) <= MAX_PERSISTED_DISTANCE_DAYS },
  });

  const { data, fetchNextPage } = query;
  const needsNextPage = query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage, data]);

  const daysByDate = useMemo(() => {
    const pages = data?.pages ?? [];
    const spans = pages
      .flatMap((page) => page.items)
      .map((event) => ({ event, ...getCalendarDates(event) }));
    const listEvents = (day: string) =>
      spans
        .filter((span) => span.startDate <= day && day <= span.endDate)
        .map(({ event }) => event);

    return new Map<string, CalendarDayDetails>(
      pages[0]?.days.map((day) => [
        day.date,
        { lunarDate: day.lunarDate, events: listEvents(day.date) },
      ]),
    );
  }, [data, getCalendarDates]);

  return { query, daysByDate };
}

export function useEventSearchQuery(text: string) {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: [...eventKeys.feeds, 'search', text],
    queryFn: async ({ pageParam: cursor }) =>
      (await searchEvents({ client: apiClient, query: { text, cursor } })).data,
    ...CURSOR_PAGING,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Resolves the month, the day and the next date of a yearly event. The server converts dates. */
export function useAnniversaryQuery(recurrence: RecurrenceInput | null, schedule: EventTime) {
  const { apiClient } = useServices();
  const { timeZone } = schedule;
  const startDate = useDateFormatter(timeZone).formatCalendarDate(schedule.startAt);
  const query = recurrence && {
    calendar: recurrence.calendar,
    month: recurrence.month ?? undefined,
    day: recurrence.day ?? undefined,
    startDate,
    timeZone,
  };

  return useQuery({
    queryKey: ['anniversary', query],
    queryFn: query
      ? async () => (await getAnniversary({ client: apiClient, query })).data
      : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
}
